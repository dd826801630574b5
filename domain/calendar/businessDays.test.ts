import { addBusinessDays, isBusinessDay } from './businessDays';
import { getWeekday, listDays } from './days';

test.each([
  [2027, '01-01 01-18 02-15 05-31 07-05 09-06 10-11 11-11 11-25'],
  [2028, '01-17 02-21 05-29 06-19 07-04 09-04 10-09 11-23 12-25'],
])("matches the Federal Reserve's weekday closures in %i", (year, expectedClosures) => {
  const closures = listDays(`${year}-01-01`, `${year}-12-31`).filter(
    (day) => getWeekday(day) <= 5 && !isBusinessDay(day),
  );
  expect(closures.map((day) => day.slice(5)).join(' ')).toBe(expectedClosures);
});

test('skips a weekend and a holiday going forward', () => {
  expect(addBusinessDays('2027-01-14', 3)).toBe('2027-01-20');
});

test('skips a weekend and a holiday going backward', () => {
  expect(addBusinessDays('2027-01-20', -3)).toBe('2027-01-14');
});
