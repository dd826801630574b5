import { listDayRows } from './dayRows';

test('marks the first and last item of each day', () => {
  const rows = listDayRows(['2027-01-12', '2027-01-11', '2027-01-11'], (day) => day);

  expect(rows).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
  ]);
});
