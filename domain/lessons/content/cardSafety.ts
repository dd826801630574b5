import type { LessonDefinition } from '../definition';

export const cardSafetyLesson: LessonDefinition = {
  title: 'Keep your money safe',
  summary: 'Locks, secrets and scams',
  amountLabel: 'Worth protecting',
  exampleFigures: { amountCents: 2000, subject: 'Spending money' },
  textByAgeBand: {
    '6-9': ({ amount }) => ({
      paragraphs: [
        `Your card is like a key. With ${amount} inside, you want to keep that key safe!`,
        'Your PIN and the numbers on your card are secrets. Only you and your parents should know them. Not even a best friend.',
        'Cannot find your card? Tell a parent right away. A card can be locked, so no one can shop with it. Your money stays yours.',
      ],
      question: 'A game says, “Type your card number to win a prize!” What do you do?',
      correctChoice: 'Stop and tell a parent',
      wrongChoices: ['Ask a friend to type it', 'Type it in fast'],
      explanation:
        'A real prize does not need your card number. It is a trick to take your money. Telling a parent is always a good move.',
    }),
    '10-13': ({ amount }) => ({
      paragraphs: [
        `With ${amount} on a card, anyone who has its numbers could try to spend it. So never share them in a chat or a photo, and keep your PIN to yourself.`,
        'Scammers promise free game coins, or pretend to be someone you trust. They want you to hurry and to keep it secret. Both are signs to stop and tell a parent.',
        'If your card goes missing, lock it on the Card tab first, and then look for it. A parent can unlock it when it turns up.',
      ],
      question: 'You think you left your card on the bus. What do you do first?',
      correctChoice: 'Lock it and tell a parent',
      wrongChoices: ['Post its number to ask who found it', 'Wait a week to see if it turns up'],
      explanation:
        'Locking stops new purchases right away and costs nothing. If the card was in your backpack all along, no harm is done.',
    }),
    '14-17': ({ amount }) => ({
      paragraphs: [
        `Even ${amount} is worth a scammer's time, because one message can go to thousands of people. Most scams do not break in. They talk you into opening the door.`,
        'The signs repeat: a rush, a secret, a deal that is too good, or a request to pay with gift cards or crypto. Names and caller ID can be faked, so reach a company through its own app or website.',
        'Never give a PIN or sign-in code to someone who contacts you. If you slip up, lock your card and tell a parent. It happens to smart people, and acting fast limits the damage.',
      ],
      question:
        'A text from “Fraud Team” asks for the code you were just sent, to protect your account. What do you do?',
      correctChoice: 'Ignore it and check the app myself',
      wrongChoices: ['Call the number in the text', 'Send the code before it expires'],
      explanation:
        'That code is what lets someone sign in as you, and the number in the text leads back to the scammer. Use a way in that you already trust.',
    }),
  },
};
