import { formatCompactCents } from '../../money/cents';
import type { LessonDefinition } from '../definition';

export const earningLesson: LessonDefinition = {
  title: 'Where money comes from',
  summary: 'What your work is worth',
  amountLabel: 'Earned',
  exampleFigures: { amountCents: 200, subject: 'Wash the dishes' },
  textByAgeBand: {
    '6-9': ({ amount, amountCents, subject }) => ({
      paragraphs: [
        `The job “${subject}” pays ${amount}. When you work and get money for it, that is called earning.`,
        'Grown-ups earn money too. Bakers bake. Nurses help sick people. Then they get paid.',
        'One job may not pay a lot. But do it again and again, and the money adds up!',
      ],
      question: `You do a ${amount} job two times. How much do you earn?`,
      correctChoice: formatCompactCents(amountCents * 2),
      wrongChoices: [amount, formatCompactCents(amountCents * 3)],
      explanation: `You get paid each time. ${amount} and ${amount} make ${formatCompactCents(amountCents * 2)}.`,
    }),
    '10-13': ({ amount, amountCents, subject }) => ({
      paragraphs: [
        `“${subject}” pays ${amount}. That is a trade: your time and effort for someone else's money. Money you get from work is called income.`,
        `It gives you a new way to read a price tag. Something that costs ${formatCompactCents(amountCents * 3)} really costs doing that chore three times.`,
        'Next time you want something, count it in chores. If it still feels worth the work, it is probably a good buy.',
      ],
      question: `Something costs ${formatCompactCents(amountCents * 6)}. How many ${amount} chores is that?`,
      correctChoice: '6 chores',
      wrongChoices: ['3 chores', '4 chores'],
      explanation: `Divide the price by the pay: ${formatCompactCents(amountCents * 6)} ÷ ${amount} = 6. That is the price in work.`,
    }),
    '14-17': ({ amount, subject }) => ({
      paragraphs: [
        `“${subject}” pays ${amount}, and every cent of it is yours. A paycheck from an employer works a little differently.`,
        'Your hours times your hourly rate is your gross pay. Before you get it, most employers take out Social Security and Medicare taxes, and often income tax. What reaches your account is your net pay, or take-home pay.',
        'A pay stub lists each of those amounts. Check the hours on yours, and make your plans with the net number.',
      ],
      question:
        'You work 10 hours at $15 an hour, and $18 is taken out for taxes. What is your net pay?',
      correctChoice: '$132',
      wrongChoices: ['$150', '$168'],
      explanation: 'Gross pay is 10 × $15 = $150. Take away $18 and $132 is left to spend or save.',
    }),
  },
};
