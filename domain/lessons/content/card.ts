import type { LessonDefinition } from '../definition';

export const cardLesson: LessonDefinition = {
  title: 'Your card is real money',
  summary: 'What happens when you pay',
  amountLabel: 'Paid by card',
  exampleFigures: { amountCents: 400, subject: 'Corner Market' },
  textByAgeBand: {
    '6-9': ({ amount, subject }) => ({
      paragraphs: [
        `Beep! When you pay ${amount} at ${subject}, you get your card back. It looks just the same.`,
        `But something did change. ${amount} left your spending money and went to the store. It is just like handing over coins.`,
        'Your card can only use the money you have. Look at the big number on Home before you shop.',
      ],
      question: 'You have $5. You buy a $2 snack with your card. How much is left?',
      correctChoice: '$3',
      wrongChoices: ['$5', '$7'],
      explanation: 'The card sends $2 of your money to the store. $5 take away $2 is $3.',
    }),
    '10-13': ({ amount, subject }) => ({
      paragraphs: [
        `When you pay ${amount} at ${subject}, the store sends a question: can this card pay? In a second or two, your balance and limits are checked and the answer goes back.`,
        'Yours is a prepaid card. It only spends money that is already there, and it never reaches into your vault.',
        'Tapping is so easy that it hardly feels like spending. You never see a wallet getting thinner. A quick look at your balance does that job instead.',
      ],
      question:
        'You have $8 to spend and $30 in your vault. What is the most your card can pay right now?',
      correctChoice: '$8',
      wrongChoices: ['$30', '$38'],
      explanation:
        'The card only uses spending money. Your vault stays safe unless money is moved out of it first.',
    }),
    '14-17': ({ amount, subject }) => ({
      paragraphs: [
        `Paying ${amount} at ${subject} looks the same with any card. What differs is whose money moves.`,
        'A prepaid card like yours spends money that was loaded ahead of time. A debit card draws on a checking account, and some banks charge a fee if you overdraw it. A credit card borrows the money and bills you later.',
        "Pay a credit card's whole statement on time, and purchases usually cost no interest. Pay only the minimum, and the rest is charged interest, often at more than 20% a year.",
      ],
      question:
        'A credit card statement shows $200, with a $25 minimum. What do you pay to avoid interest?',
      correctChoice: '$200',
      wrongChoices: ['$25', '$100'],
      explanation:
        'Only the full statement balance, paid by the due date, avoids interest. The minimum just keeps the payment from being late.',
    }),
  },
};
