import { formatCompactCents } from '../../money/cents';
import type { LessonDefinition } from '../definition';

export const repeatingChargeLesson: LessonDefinition = {
  title: 'Charges that come back',
  summary: 'What subscriptions really cost',
  amountLabel: 'Repeating charge',
  exampleFigures: { amountCents: 500, subject: 'Tune Club' },
  textByAgeBand: {
    '6-9': ({ amount, amountCents, subject }) => ({
      paragraphs: [
        'You pay for most things one time. But some apps and games charge you again and again. That is called a subscription.',
        `Pay ${subject} ${amount} three times, and ${formatCompactCents(amountCents * 3)} is gone. It happens even when you do not use it!`,
        'If it is not fun anymore, tell a parent. They can help you stop it.',
      ],
      question: 'You stop playing a game that charges every month. What should you do?',
      correctChoice: 'Ask a parent to help cancel it',
      wrongChoices: ['Hide my card in a drawer', 'Nothing. It stops by itself'],
      explanation:
        'The game does not know you are done. It keeps charging until someone cancels it. Cancel means stop.',
    }),
    '10-13': ({ amount, amountCents, subject }) => ({
      paragraphs: [
        `${amount} for ${subject} sounds small. But a subscription charges your card again and again without asking. After six charges, you have paid ${formatCompactCents(amountCents * 6)}.`,
        'Watch out for free trials. Many turn into paid subscriptions unless you cancel in time. And deleting an app does not cancel it.',
        'Now and then, ask yourself: would I sign up for this again today? If not, cancel it with a parent and keep the money.',
      ],
      question: `If a subscription costs ${amount} a month, what does it cost for a year?`,
      correctChoice: formatCompactCents(amountCents * 12),
      wrongChoices: [amount, formatCompactCents(amountCents * 10)],
      explanation: `There are 12 charges in a year, and 12 × ${amount} is ${formatCompactCents(amountCents * 12)}. Work out the yearly price before you say yes.`,
    }),
    '14-17': ({ amount, amountCents, subject }) => ({
      paragraphs: [
        `${amount} to ${subject} is easy to overlook, but twelve of those charges come to ${formatCompactCents(amountCents * 12)}. A subscription flips the usual deal: you keep paying unless you act.`,
        'When you start a free trial, set a reminder for a couple of days before it ends. Every few months, go through your repeating charges and keep only the ones you would buy again.',
        'To stop one, cancel with the company and save the confirmation. Blocking the merchant stops your card from paying, but it does not end your agreement.',
      ],
      question: 'What is the surest way to end a subscription?',
      correctChoice: 'Cancel it and keep the confirmation',
      wrongChoices: ['Delete the app', 'Let the charge get declined'],
      explanation:
        'Only canceling ends the agreement. After a deleted app or a declined charge, the company may keep trying, and you may still owe the money.',
    }),
  },
};
