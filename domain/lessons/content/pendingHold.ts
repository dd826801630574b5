import type { LessonDefinition } from '../definition';

export const pendingHoldLesson: LessonDefinition = {
  title: 'What “pending” means',
  summary: 'Money that is on hold',
  amountLabel: 'On hold',
  exampleFigures: { amountCents: 800, subject: 'Starlight Cinema' },
  textByAgeBand: {
    '6-9': ({ amount, subject }) => ({
      paragraphs: [
        `When you pay ${amount} at ${subject}, you see the word “Pending.” Pending means not finished yet.`,
        'The money is set aside for the store. It is like saving a seat for a friend. No one else can use it.',
        'In a few days, the store picks up its money and the word goes away. You do not have to do a thing.',
      ],
      question: 'Something you bought says “Pending.” Do you need to pay again?',
      correctChoice: 'No, the money is already set aside',
      wrongChoices: ['Yes, the next day', 'No, it was free'],
      explanation:
        'You only pay one time. The money has left your spending money and is waiting for the store.',
    }),
    '10-13': ({ amount, subject }) => ({
      paragraphs: [
        `A card payment has two steps. First, ${subject} asks for ${amount}, and that money is put on hold. That is what “Pending” means.`,
        'Then, usually in a few days, the store sends the final amount. Most of the time it is the same. If it is lower, or the order is canceled, the difference comes back to you.',
        'Your balance already leaves out money on hold, so there is no math to do and you are not charged twice.',
      ],
      question:
        'You have $20, then buy a $6 book. While it is pending, your balance is $14. What is it once the $6 is final?',
      correctChoice: '$14',
      wrongChoices: ['$8', '$20'],
      explanation:
        'The $6 came out when the hold began. Finishing the purchase just hands that same $6 to the store.',
    }),
    '14-17': ({ amount, subject }) => ({
      paragraphs: [
        `A pending ${amount} at ${subject} is an authorization hold. The money is reserved and out of your balance, but the merchant has not collected it yet. That step, called clearing, usually takes a few days.`,
        'Some businesses do not know the total up front, so they hold extra. A gas pump may hold $100 or more for a $20 fill-up, and hotels do something similar.',
        'The unused part comes back, but you cannot spend it in the meantime. At a gas station, prepaying an exact amount inside avoids the big hold.',
      ],
      question:
        'You have $80. A pump holds $75, and you buy $20 of gas. What can you spend while the hold lasts?',
      correctChoice: '$5',
      wrongChoices: ['$60', '$80'],
      explanation:
        'The whole $75 is reserved, which leaves $5. When the charge clears at $20, the other $55 is released and you have $60.',
    }),
  },
};
