import { fireEventAsync } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { themeSettingItem } from '../../src/services/deviceStorage';
import { PALETTES } from '../../src/theme/colors';
import { findButton, launchApp } from './support/app';

async function getButtonStyle(name) {
  return StyleSheet.flatten((await findButton(name)).props.style);
}

test.each(['light', 'dark'])('color classes resolve to the %s palette', async (scheme) => {
  await themeSettingItem.write(scheme);
  await launchApp(null);

  const { backgroundColor } = await getButtonStyle('Create a parent account');

  expect(processColor(backgroundColor)).toBe(processColor(PALETTES[scheme].brand));
});

test('a button dims while it is pressed', async () => {
  await launchApp(null);

  await fireEventAsync(await findButton('Sign in'), 'pressIn');

  expect((await getButtonStyle('Sign in')).opacity).toBeCloseTo(0.7);
});
