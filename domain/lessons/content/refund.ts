import type { LessonDefinition } from '../definition';

export const refundLesson: LessonDefinition = {
  title: 'Getting money back',
  summary: 'Returns, refunds and receipts',
  amountLabel: 'Refunded',
  exampleFigures: { amountCents: 900, subject: 'Main Street Shoes' },
  textByAgeBand: {
    '6-9': ({ amount, subject }) => ({
      paragraphs: [
        `When ${subject} gives ${amount} back, it is called a refund. It is your own money coming home.`,
        'You might get a refund if something is broken or does not fit. You give the thing back, and the store gives the money back.',
        'The store may ask for your receipt. That is the little paper that shows what you paid. Keep it somewhere safe!',
      ],
      question: 'Your new toy is broken in the box. What do you take back to the store?',
      correctChoice: 'The toy and the receipt',
      wrongChoices: ['A different toy', 'Just the empty box'],
      explanation:
        'The receipt shows that you bought it there. The toy shows what is wrong. Bring a grown-up to help, too.',
    }),
    '10-13': ({ amount, subject }) => ({
      paragraphs: [
        `A refund of ${amount} from ${subject} can feel like a bonus. Really, it is money you already had, so it deserves the same care as the rest.`,
        'Each store makes its own return rules. Many give you about 30 days and want the receipt and the tags. Things marked “final sale,” and coins in games, often cannot be returned at all.',
        'A refund usually goes back to the card that paid, and it can take several days to show up.',
      ],
      question: 'You are not sure a hoodie will fit. When should you check the return rules?',
      correctChoice: 'Before I pay',
      wrongChoices: ['After I take off the tags', 'When I have worn it for a month'],
      explanation:
        'Before you pay, you can still walk away. Afterward, you are stuck with whatever the rules say.',
    }),
    '14-17': ({ amount, subject }) => ({
      paragraphs: [
        `A refund, like ${amount} from ${subject}, is a merchant sending your money back. It can take a week or more, so do not count on it until it arrives.`,
        'Read the return policy first. Look for the deadline, who pays for return shipping, and whether you get money or only store credit.',
        'A dispute is different: you ask the card issuer to investigate. It is for charges you did not make, or real errors that the merchant will not fix. It is not for changing your mind.',
      ],
      question:
        'Headphones arrive just as described, but you no longer want them. What is the right move?',
      correctChoice: 'Ask the store about a return',
      wrongChoices: ['Dispute the charge', 'Lock my card to undo the payment'],
      explanation:
        "You made the purchase and got what you ordered, so the store's return policy applies. Locking a card only stops new purchases.",
    }),
  },
};
