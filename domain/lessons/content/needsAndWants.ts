import { formatCompactCents } from '../../money/cents';
import type { LessonDefinition } from '../definition';

export const needsAndWantsLesson: LessonDefinition = {
  title: 'Needs and wants',
  summary: 'Choose what matters most',
  amountLabel: 'Spent',
  exampleFigures: { amountCents: 500, subject: 'Sunny Scoops' },
  textByAgeBand: {
    '6-9': ({ amount, subject }) => ({
      paragraphs: [
        'A need is something you must have, like dinner or a home. A want is something nice to have, like candy or a toy.',
        `Think about spending ${amount} at ${subject}. Is that a need or a want?`,
        'Wants are okay! But needs come first. After that, pick the want you love the most.',
      ],
      question: 'Which one is a need?',
      correctChoice: 'A warm coat in winter',
      wrongChoices: ['A new video game', 'A pack of stickers'],
      explanation:
        'A coat keeps you warm and well. Games and stickers are fun, but you are okay without them.',
    }),
    '10-13': ({ amount, amountCents, subject }) => ({
      paragraphs: [
        'Needs keep you fed, safe and healthy. Everything else is a want. Wants are fine, but there are always more of them than there is money.',
        `So each yes is also a no to something else. Spend ${amount} at ${subject} four times, and that is ${formatCompactCents(amountCents * 4)} that cannot go toward anything else.`,
        'Stores and games try to rush you with countdowns and “only 2 left!” Try waiting one day. If you still want it tomorrow, it is your choice and not theirs.',
      ],
      question: 'A game offers a new outfit “for the next 10 minutes only!” What is the timer for?',
      correctChoice: 'To get me to buy before I think',
      wrongChoices: ['To help me save money', 'To show that outfits are running out'],
      explanation:
        'A game can make as many copies as it likes. The timer is there to hurry you, so treat it as a sign to slow down.',
    }),
    '14-17': ({ amount, amountCents, subject }) => ({
      paragraphs: [
        `Spending ${amount} at ${subject} has a second price: the next best thing you could have done with the money. Economists call it opportunity cost.`,
        `It is easiest to miss in habits. The same purchase once a week comes to ${formatCompactCents(amountCents * 52)} a year. That may be completely worth it to you. The point is to decide on purpose.`,
        'Many purchases are part need and part want. You may need shoes, but the logo is a want. Spend on the wants you really enjoy, and cut the ones you would not miss.',
      ],
      question:
        'You need running shoes. A good pair is $60, and the pair you love is $100. How much of that $100 is a want?',
      correctChoice: '$40',
      wrongChoices: ['$60', '$100'],
      explanation:
        '$60 covers the need. The real question is whether the upgrade beats anything else you could do with $40.',
    }),
  },
};
