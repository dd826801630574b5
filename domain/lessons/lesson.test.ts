import { createLedgerEntry } from '../../test/support/createLedgerEntry';
import { createLessonRecords } from '../../test/support/createLessonRecords';
import { buildLesson } from './lesson';

test("the figures come from the kid's latest matching entry", () => {
  const entries = [
    createLedgerEntry('chore', 150, { description: 'Feed the dog' }),
    createLedgerEntry('chore', 900, { description: 'Wash the car' }),
  ];

  expect(buildLesson('earning', createLessonRecords({ entries }))).toMatchObject({
    isExample: false,
    figures: { subject: 'Feed the dog' },
    question: 'Something costs $9. How many $1.50 chores is that?',
  });
});

test('a decline uses the attempted amount', () => {
  const entries = [createLedgerEntry('decline', 0, { decline: { attemptedCents: 1140 } })];

  expect(buildLesson('decline', createLessonRecords({ entries })).figures.amountCents).toBe(1140);
});

test('a lesson with no matching record is marked as an example', () => {
  expect(buildLesson('refund', createLessonRecords()).isExample).toBe(true);
});

test('numeric choices are in ascending order', () => {
  expect(buildLesson('pending_hold', createLessonRecords()).choices).toEqual(['$8', '$14', '$20']);
});

test.each([
  ['the day before the 10th birthday', '2017-01-12', 'How can you get more interest?'],
  ['the 10th birthday', '2017-01-11', 'You save $100'],
  ['the day before the 14th birthday', '2013-01-12', 'You save $100'],
  ['the 14th birthday', '2013-01-11', 'Savings compound'],
  ['the 18th birthday', '2009-01-11', 'Savings compound'],
])('on %s the text is that of the age band', (_description, dob, expectedQuestion) => {
  const { question } = buildLesson('interest', createLessonRecords({ kid: { dob } }));

  expect(question).toContain(expectedQuestion);
});
