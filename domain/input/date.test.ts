import { parseDate } from './date';

test.each([
  '3/7/2015',
  '03-07-2015',
  '2015-03-07',
  '2015/3/7',
  '3.7.2015',
  ' 3 / 7 / 2015 ',
  '03072015',
  '20150307',
  'March 7, 2015',
  'mar 7th 2015',
  '7 MARCH 2015',
  '07-Mar-2015',
  'Saturday, March 7, 2015',
])('parses %j as March 7, 2015', (text) => {
  expect(parseDate(text)).toEqual({ ok: true, value: '2015-03-07' });
});

test.each([
  ['2/30/2015', "isn't on the calendar"],
  ['2015-02-29', "isn't on the calendar"],
  ['25/12/2015', 'month/day/year'],
  ['3/7/15', 'four digits'],
  ['March 2015', 'month/day/year'],
  ['', 'Enter a date'],
])('rejects %j and names the cause', (text, expectedCause) => {
  expect(parseDate(text)).toEqual({ ok: false, message: expect.stringContaining(expectedCause) });
});
