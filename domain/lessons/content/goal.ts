import { formatCompactCents } from '../../money/cents';
import type { LessonDefinition } from '../definition';

export const goalLesson: LessonDefinition = {
  title: 'Small steps, big goal',
  summary: 'Turn a wish into a plan',
  amountLabel: 'Left to save',
  exampleFigures: { amountCents: 4000, subject: 'Scooter' },
  textByAgeBand: {
    '6-9': ({ amount, subject }) => ({
      paragraphs: [
        `A goal is something you save up for. The goal “${subject}” needs ${amount} more.`,
        'You do not need it all at once. Saving is like climbing stairs. Each bit you put in your vault is one step up.',
        'Waiting can be hard, even for grown-ups. It helps to look at your goal and watch the bar fill up.',
      ],
      question: 'What gets you to your goal sooner?',
      correctChoice: 'Saving a little each week',
      wrongChoices: ['Buying a treat each day', 'Looking at it a lot'],
      explanation:
        'Every bit you save stays in your vault and waits for you. Little bits turn into a lot!',
    }),
    '10-13': ({ amount, amountCents, subject }) => ({
      paragraphs: [
        `“${subject}” is ${amount} away. A big number gets friendlier when you cut it into weeks.`,
        `Save ${formatCompactCents(Math.ceil(amountCents / 10))} a week and you are there within ten weeks. Save ${formatCompactCents(Math.ceil(amountCents / 5))} a week and you are there within five.`,
        'Pick an amount you can really keep up, and leave a little for fun. If you miss a week, nothing is lost. Everything you saved is still there.',
      ],
      question: 'A goal needs $24 more, and you save $3 a week. How long will it take?',
      correctChoice: '8 weeks',
      wrongChoices: ['6 weeks', '12 weeks'],
      explanation:
        'Divide what is left by what you save each week: $24 ÷ $3 = 8. Just $1 more a week would get you there in 6.',
    }),
    '14-17': ({ amount, amountCents, subject }) => ({
      paragraphs: [
        `“${subject}” is ${amount} away. Give it a date and it becomes a plan: to finish within ten weeks, set aside ${formatCompactCents(Math.ceil(amountCents / 10))} a week.`,
        'If that is too much, you have three choices: move the date, find a lower price, or earn more.',
        'Surprises are what usually wreck a plan, like a cracked screen or a lost bus pass. So keep some savings that belong to no goal. Adults call it an emergency fund, and often aim for three to six months of expenses.',
      ],
      question: 'Which of these is an emergency fund for?',
      correctChoice: 'Fixing the bike I ride to work',
      wrongChoices: ['A sale that ends tonight', "Next summer's concert tickets"],
      explanation:
        'An emergency is both necessary and unexpected. A sale is optional, and a concert you know about can have a goal of its own.',
    }),
  },
};
