import type { LessonDefinition } from '../definition';

export const tipsAndTaxLesson: LessonDefinition = {
  title: 'More than the price tag',
  summary: 'Tips, tax and fees',
  amountLabel: 'Added later',
  exampleFigures: { amountCents: 200, subject: 'Luna Pizza' },
  textByAgeBand: {
    '6-9': ({ amount, subject }) => ({
      paragraphs: [
        `Sometimes you pay more than the first price you see, like ${amount} more at ${subject}.`,
        'It may be a tip. A tip is extra money to thank someone, like the person who brings your food.',
        'Many stores add tax too. Tax helps pay for things we share, like schools and parks. So bring a little extra when you shop.',
      ],
      question: "A toy's tag says $5. The store adds tax. How much will you need?",
      correctChoice: 'A little more than $5',
      wrongChoices: ['A little less than $5', 'Exactly $5'],
      explanation: 'Tax goes on top of the price on the tag. With $6, you would have enough.',
    }),
    '10-13': ({ amount, subject }) => ({
      paragraphs: [
        `How can a purchase at ${subject} go up by ${amount} after you leave? Often it is a tip. The card is checked for the bill first, and the tip is added later.`,
        'At restaurants with servers, people in the US usually tip 15% to 20%. Here is a shortcut: divide the bill by ten to get 10%, then double that for 20%.',
        'Most states add sales tax at the register too, and online stores may add shipping. Leave some room for the extras.',
      ],
      question: 'Your lunch costs $10 and you add a 20% tip. What do you pay in all?',
      correctChoice: '$12',
      wrongChoices: ['$10.20', '$30'],
      explanation: '10% of $10 is $1. Double it for a $2 tip, and the total is $12.',
    }),
    '14-17': ({ amount, subject }) => ({
      paragraphs: [
        `A charge at ${subject} can settle ${amount} higher than it first appeared. The usual reason is a tip: the card is approved for the bill, and the final total follows later.`,
        'Sticker prices leave a lot out. Most states add sales tax, table service usually means a 15% to 20% tip, and delivery and ticket apps add fees. Compare the totals at checkout, not the advertised prices.',
        'Keep the receipt until a charge settles. If the final amount is more than you agreed to, tell a parent and contact the business.',
      ],
      question: 'The same shirt is sold in three places, with the same tax. Which costs the least?',
      correctChoice: '$22 with free shipping',
      wrongChoices: ['$17 plus $7 shipping', '$19 plus a $4 service fee'],
      explanation:
        'The totals are $24, $23 and $22. The highest sticker price turns out to be the best deal.',
    }),
  },
};
