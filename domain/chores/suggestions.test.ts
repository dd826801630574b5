import { choreFieldsSchema } from './commands';
import { getPeriodStart } from './series';
import { listChoreSuggestions } from './suggestions';

const TODAY = '2027-01-11';
const SIX_YEAR_OLD = { dob: '2021-01-11' };
const SEVENTEEN_YEAR_OLD = { dob: '2010-01-11' };
const ALL_SUGGESTIONS = [SIX_YEAR_OLD, SEVENTEEN_YEAR_OLD].flatMap((kid) =>
  listChoreSuggestions([kid], TODAY),
);

function listTitles(kids, assignedTitles) {
  return listChoreSuggestions(kids, TODAY, assignedTitles).map(({ title }) => title);
}

test('suggests a chore from the birthday of its minimum age', () => {
  expect(listTitles([{ dob: '2013-01-12' }])).not.toContain('Mow the lawn');
  expect(listTitles([{ dob: '2013-01-11' }])).toContain('Mow the lawn');
});

test('suggests only chores that suit every kid', () => {
  expect(listTitles([SIX_YEAR_OLD, SEVENTEEN_YEAR_OLD])).toEqual([
    'Water the plants',
    'Feed the pet',
    'Tidy your room',
  ]);
});

test('omits an assigned title, ignoring case', () => {
  expect(listTitles([SIX_YEAR_OLD])).toContain('Make your bed');
  expect(listTitles([SIX_YEAR_OLD], ['MAKE YOUR BED'])).not.toContain('Make your bed');
});

test('every suggestion is valid command input', () => {
  expect(choreFieldsSchema.array().parse(ALL_SUGGESTIONS)).toEqual(ALL_SUGGESTIONS);
});

test("every suggestion's first period starts today", () => {
  const periodStarts = ALL_SUGGESTIONS.map((fields) =>
    getPeriodStart(fields, fields.dueDate, TODAY),
  );

  expect(new Set(periodStarts)).toEqual(new Set([TODAY]));
});
