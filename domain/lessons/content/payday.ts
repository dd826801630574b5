import { formatCompactCents } from '../../money/cents';
import type { LessonDefinition } from '../definition';

export const paydayLesson: LessonDefinition = {
  title: 'Make a payday last',
  summary: 'Plan first, then spend',
  amountLabel: 'Payday',
  exampleFigures: { amountCents: 1000, subject: 'Allowance' },
  textByAgeBand: {
    '6-9': ({ amount }) => ({
      paragraphs: [
        `Payday is the day your allowance comes. Getting ${amount} feels great!`,
        'Then you have to wait for the next one. It is like a box of cookies. Eat them all today, and there are none for tomorrow.',
        'So make a little plan. Some money for now. Some for later. Some for your vault.',
      ],
      question: `You get ${amount} and spend all of it on the first day. What happens next?`,
      correctChoice: 'I wait for the next payday',
      wrongChoices: ['My card makes more money', 'The store gives it back'],
      explanation:
        'Money can only be spent one time. Keep a little, and you can still say yes to something fun later.',
    }),
    '10-13': ({ amount }) => ({
      paragraphs: [
        `${amount} feels like plenty on payday. The tricky part is the last few days before the next one.`,
        'A budget is a plan you make before you spend. First, put some in your vault. Next, set aside money for things you know are coming, like a gift for a friend. The rest is yours to enjoy.',
        'You can set a weekly budget on your Vault tab. It never blocks your card. It just shows how your plan is going.',
      ],
      question: `You want to save part of ${amount}. When is the best time to move it to your vault?`,
      correctChoice: 'On payday, before I spend any',
      wrongChoices: ['After shopping, if any is left', 'Just before the next payday'],
      explanation:
        'Money that is easy to reach tends to get spent. Saving first means it happens every time. People call this paying yourself first.',
    }),
    '14-17': ({ amount, amountCents }) => ({
      paragraphs: [
        `One payday of ${amount} may not look like much, but five of them are ${formatCompactCents(amountCents * 5)}. Income that arrives on a schedule is income you can plan.`,
        'One popular starting point is 50/30/20: half for needs, 30% for wants and 20% for savings. If someone else covers most of your needs, you can save a bigger share now than most adults can.',
        'Whatever split you pick, save first and make it automatic. A parent can send part of each payday straight to your vault, so it takes no willpower.',
      ],
      question: `You save 20% of every ${amount} payday. About how much have you saved after ten paydays?`,
      correctChoice: formatCompactCents(amountCents * 2),
      wrongChoices: [amount, formatCompactCents(amountCents * 5)],
      explanation: `Ten paydays are ${formatCompactCents(amountCents * 10)}, and 20% of that is ${formatCompactCents(amountCents * 2)}. At that rate you save one whole payday out of every five.`,
    }),
  },
};
