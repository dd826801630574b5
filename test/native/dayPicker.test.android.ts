import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { fillField, findButton, pressButton } from './support/app';
import { openChoreForm } from './support/choreForm';

function getDialogProps() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(async () => {
  await openChoreForm();
  await pressButton('Due date, Today');
});

test('the day that is picked in the dialog becomes the value', async () => {
  await act(async () => getDialogProps().onValueChange({}, new Date(2027, 0, 20, 23, 30)));

  expect(await findButton('Due date, Wed, Jan 20')).toBeOnTheScreen();
});

test("the dialog's minimum date is local midnight of minDay", () => {
  expect(getDialogProps().minimumDate).toEqual(new Date(2027, 0, 11));
});

test('a render of the form does not reopen the dialog', async () => {
  await fillField('Title', 'Dishes');

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
