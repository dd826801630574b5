// Events that the operating system sends to the app.
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { EventEmitter } from 'node:events';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';
import { addMinutes } from '../../../domain/calendar/timeZones';
import { NOW } from './family';

const deviceEvents = new EventEmitter().setMaxListeners(0);
let currentInstant = NOW;

function addDeviceListener(eventName, listener) {
  deviceEvents.on(eventName, listener);
  return { remove: () => void deviceEvents.off(eventName, listener) };
}

export const deviceClock = {
  getNow: () => currentInstant,
  subscribe: (listener) => addDeviceListener('tick', listener).remove,
};

export async function advanceClock(minuteCount) {
  currentInstant = addMinutes(currentInstant, minuteCount);
  await act(async () => deviceEvents.emit('tick'));
}

export function setLaunchUrl(url) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
}

export function resetDevice() {
  currentInstant = NOW;
  AppState.currentState = 'active';
  setLaunchUrl(null);
  jest.mocked(clearInitialURL).mockImplementation(() => setLaunchUrl(null));
  jest.mocked(AppState.addEventListener).mockImplementation(addDeviceListener);
  jest.mocked(Linking.addEventListener).mockImplementation(addDeviceListener);
  jest
    .mocked(NetInfo.addEventListener)
    .mockImplementation((listener) => addDeviceListener('network', listener).remove);
}

export async function setNetworkConnected(isConnected) {
  await act(async () => deviceEvents.emit('network', { isConnected }));
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => deviceEvents.emit('change', appState));
}

export async function openDeepLink(url) {
  setLaunchUrl(url);
  await act(async () => deviceEvents.emit('url', { url }));
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
