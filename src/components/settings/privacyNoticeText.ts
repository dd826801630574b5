import { TEEN_AGE } from '../../../domain/family/kid';
import { CLOSURE_RETENTION_DAYS } from '../../../domain/family/leaving';

// Keep this text in sync with the schemas in domain/ and the erasure in functions/src/leaving/.

export const KID_PRIVACY_SUMMARY =
  "We keep your name, your birthday and what you earn, save and spend. Your parent can see it. Your brothers and sisters can't. We never show you ads.";

export const PRIVACY_SECTIONS: readonly { title: string; paragraphs: readonly string[] }[] = [
  {
    title: 'What we keep about parents',
    paragraphs: [
      'Your e-mail address, legal name, date of birth, home address and time zone, and your mobile number if you add one for texts. We use them to confirm who you are, run your account and reach you.',
      "Each linked bank account's nickname and last four digits, a reference that lets us move money, and your transfers, automatic top-up settings, alerts and weekly recaps. We never see your bank password.",
      'The last four digits of your ID go to the card issuer. We do not store them.',
      'If you invite a second parent, we keep their e-mail address with the invitation until it is answered or canceled, or for 30 days.',
    ],
  },
  {
    title: 'What we keep about kids',
    paragraphs: [
      `Only a verified parent can add a kid. For a kid under ${TEEN_AGE}, we ask for that parent's consent first and record when it was given.`,
      "First name, date of birth, avatar color and the card's mailing address. Then, as they use the app: chores and notes, away days, streaks and badges, allowance, savings boosts, limits, goals, budget, lesson progress, balances, alerts, requests to a parent and card purchases, including declined ones. We use recent purchases to find repeating charges.",
      "Chore photos are stored on the device that took them. We never upload them, though an iPhone's own backup can include them. We do not ask kids for an e-mail address, phone number, contacts or location.",
    ],
  },
  {
    title: 'Keeping it safe',
    paragraphs: [
      'PINs and sign-in codes are stored only in scrambled form. Full card numbers are never stored.',
      "We keep each signed-in device's name and when it signed in. To stop guessing, we briefly count sign-in attempts against a scrambled form of the network address.",
      'Each device keeps a copy of its profile and latest balances for offline use. Signing out erases it. An unlinked device erases it when it next connects.',
      "A shared device keeps no copy. While locked, it shows only first names and avatars, and holds only the kids' chore photos.",
    ],
  },
  {
    title: 'Who else sees it',
    paragraphs: [
      "Parents see their whole family's records, including each other's profile. A kid sees only their own.",
      "The card issuer gets a parent's identity details, and each kid's first name and mailing address. The bank-linking provider gets what it needs to move money.",
      'Google Firebase hosts our data. The services that deliver our e-mails, texts and notifications handle those messages. If the app crashes, we may receive a technical error report.',
      'We do not sell data, show ads or track anyone across other apps.',
    ],
  },
  {
    title: 'Your choices',
    paragraphs: [
      "A parent can review and export the family's data in Settings, and withdraw consent by removing a kid.",
      "Removing a kid cancels their cards, signs out their devices, and erases their PIN, date of birth, mailing address, goals, budget and lesson progress. Their first name and history stay in the family's records until the account is closed.",
      'When a second parent leaves or is removed, we erase their profile, PIN, devices and alerts. What they did stays in Activity, without their name.',
      'Closing the account erases names, dates of birth, addresses, chores, goals and alerts. Money records stay without your names: amounts, dates, stores and the last four digits of each card.',
      `We keep your e-mail address and one bank reference for ${CLOSURE_RETENTION_DAYS} days after closing, for late refunds and returned transfers.`,
    ],
  },
];
