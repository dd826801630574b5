import { act, fireEventAsync, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../../App';
import { deviceClock } from './device';
import { writeFamily } from './family';
import { setAuthSession } from './firebase/auth';
// `App` imports this lazily. Loading it here keeps a cold transform out of the first test's timeout.
import '../../../src/navigation/AppRoot';

const user = userEvent.setup();

/** Starts the app with the test family stored, signed in as `session` or signed out when null. */
export async function launchApp(session, serviceOverrides = {}) {
  writeFamily();
  setAuthSession(session);
  const services = {
    profileName: 'default',
    firebaseOptions: { projectId: 'demo-pennyburrow' },
    supportEmail: 'support@pennyburrow.example',
    clock: deviceClock,
    crashReporter: { recordError: (error) => console.error(error) },
    ...serviceOverrides,
  };
  await renderAsync(<App services={services} />);
  await screen.findAllByRole('heading');
}

export async function changeSession(session) {
  await act(async () => setAuthSession(session));
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

export async function pressButton(name) {
  await user.press(await findButton(name));
}

export async function openTab(name) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  const elements = await screen.findAllByRole(role, { name });
  // On iOS another button can have the same name, but only a tab has a selected state.
  await user.press(elements.find(({ props }) => props.accessibilityState.selected !== undefined));
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await fireEventAsync(input, 'focus');
  await fireEventAsync.changeText(input, text);
}
