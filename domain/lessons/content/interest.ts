import { formatCompactCents } from '../../money/cents';
import type { LessonDefinition } from '../definition';

export const interestLesson: LessonDefinition = {
  title: 'Money that grows',
  summary: 'How interest works',
  amountLabel: 'Interest',
  exampleFigures: { amountCents: 50, subject: 'Paid into the vault' },
  textByAgeBand: {
    '6-9': ({ amount }) => ({
      paragraphs: [
        `An extra ${amount}, with no chores at all! Extra money you get for saving is called interest.`,
        'It is like a thank-you for waiting. Banks pay it to people who save. Here, a parent can pay it into your vault each month.',
        'Think of your savings as a little plant. Leave it in the pot, and it keeps growing.',
      ],
      question: 'How can you get more interest?',
      correctChoice: 'Keep more money in my vault',
      wrongChoices: ['Spend my money fast', 'Take it all out of my vault'],
      explanation:
        'Interest comes from the money that stays saved. The more you keep, and the longer you wait, the more you get.',
    }),
    '10-13': ({ amount, amountCents }) => ({
      paragraphs: [
        `Interest is money you are paid for keeping money saved. Get ${amount} every month and that is ${formatCompactCents(amountCents * 12)} in a year, with no extra work.`,
        'It gets better. Interest goes into your vault, so next time it earns interest too. That is called compounding. Like a rolling snowball, it starts slowly and picks up more as it grows.',
        'Here, a parent chooses the rate and pays it. Every day that your money stays in the vault counts.',
      ],
      question:
        'You save $100 and get 10% interest once a year. You leave it all there. How much do you have after two years?',
      correctChoice: '$121',
      wrongChoices: ['$110', '$120'],
      explanation:
        'The first year adds $10, which makes $110. The second adds 10% of $110, which is $11. That extra dollar is interest on your interest.',
    }),
    '14-17': ({ amount }) => ({
      paragraphs: [
        `Here is where ${amount} of interest comes from: the vault's average balance for the month, times a twelfth of the yearly rate. A parent sets that rate, and it may be far more generous than a bank's.`,
        'Interest joins your balance and then earns interest itself. That is compounding, and time is what powers it. To estimate the years it takes money to double, divide 72 by the yearly rate.',
        'It works against borrowers the same way. Left unpaid, a credit card balance at 24% doubles in about three years.',
      ],
      question: 'Savings compound at 6% a year. About how long do they take to double?',
      correctChoice: '12 years',
      wrongChoices: ['6 years', '17 years'],
      explanation:
        '72 ÷ 6 = 12 years. Without compounding it would take almost 17, which is why starting early matters so much.',
    }),
  },
};
