import { fireEventAsync, screen } from '@testing-library/react-native';
import { findButton, pressButton } from './support/app';
import { openChoreForm } from './support/choreForm';

async function selectDate(date) {
  await fireEventAsync(screen.getByTestId('inline-calendar'), 'valueChange', {}, date);
}

beforeEach(async () => {
  await openChoreForm();
  await pressButton('Due date, Today');
});

test('the day that is picked in the calendar becomes the value', async () => {
  await selectDate(new Date(2027, 0, 20, 23, 30));

  expect(await findButton('Due date, Wed, Jan 20')).toBeOnTheScreen();
});

test('the calendar stays expanded after a change', async () => {
  await selectDate(new Date(2027, 1, 11));

  expect(screen.getByTestId('inline-calendar')).toBeOnTheScreen();
});

test('a second press collapses the calendar', async () => {
  await pressButton('Due date, Today');

  expect(screen.queryByTestId('inline-calendar')).toBeNull();
});
