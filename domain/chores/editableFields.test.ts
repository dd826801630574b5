import { getEditableFields } from './editableFields';

test("getEditableFields keeps a weekly series' weekday", () => {
  const series = {
    title: 'Vacuum',
    rewardCents: 200,
    repeat: 'weekly',
    firstDueDate: '2027-01-01',
  };

  expect(getEditableFields(series, '2027-01-11').dueDate).toBe('2027-01-15');
});
