import type { LessonDefinition } from '../definition';

export const declineLesson: LessonDefinition = {
  title: 'When your card says no',
  summary: 'Why it happens and what to do',
  amountLabel: 'Declined',
  exampleFigures: { amountCents: 1200, subject: 'Book Nook' },
  textByAgeBand: {
    '6-9': ({ amount, subject }) => ({
      paragraphs: [
        `You try to pay ${amount} at ${subject}, and the card says no. That is called a decline.`,
        'It is okay! It happens to grown-ups too. Maybe there is not enough money. Maybe the card is locked, or has a rule to keep your money safe.',
        'You can say, “I will put it back, thanks.” Then open this app with a parent to see why.',
      ],
      question: `Your card says no to ${amount}. How much money do you lose?`,
      correctChoice: 'None of it',
      wrongChoices: ['All of it', 'Half of it'],
      explanation: 'When the card says no, no money moves. It is all still yours.',
    }),
    '10-13': ({ amount, subject }) => ({
      paragraphs: [
        `Having ${amount} declined at ${subject} can feel awkward, but cashiers see it every day. No money leaves your card.`,
        'There is always a reason: not enough spending money, a limit, a blocked store, or a locked card. Tap the purchase in Activity to see which one, and what would fix it.',
        'To skip the surprise next time, check your balance and limits before you get in line. Remember that tax can push the price a little higher.',
      ],
      question: 'Your card is declined at the register. What is the best first step?',
      correctChoice: 'Look up the reason in the app',
      wrongChoices: ['Keep tapping until it works', 'Throw the card away'],
      explanation:
        'Trying again gets the same answer until something changes. Once you know the reason, you can move money, pick something cheaper or ask a parent.',
    }),
    '14-17': ({ amount, subject }) => ({
      paragraphs: [
        `A decline of ${amount} at ${subject} is annoying, but here it costs nothing, and it has no effect on a credit score. Activity shows the exact reason and the fix.`,
        'When you open a checking account, the bank may offer overdraft coverage for your debit card. It lets a purchase go through without enough money. You owe the difference, and some banks add a fee of as much as $35 each time.',
        'For everyday debit card purchases, a US bank can only charge that fee if you opt in. Saying no means a simple decline instead.',
      ],
      question:
        'You have $3 and buy a $5 drink. Your bank allows it and charges a $35 overdraft fee. What did the drink cost?',
      correctChoice: '$40',
      wrongChoices: ['$5', '$35'],
      explanation:
        '$5 for the drink plus the $35 fee is $40, all to borrow $2. A decline would have been the better deal.',
    }),
  },
};
