import { act, screen } from '@testing-library/react-native';
import { UNUSED_LISTENER_TIMEOUT_SECONDS } from '../../src/store/documentsApi';
import { findButton, launchApp, openTab, pressButton } from './support/app';
import {
  KID_SESSION,
  PARENT_SESSION,
  writeChore,
  writeChoreEntry,
  writeFamilyRecord,
  writeKid,
} from './support/family';
import { countListeners, suspendSnapshots } from './support/firebase/firestore';

function advanceSeconds(secondCount) {
  return act(() => jest.advanceTimersByTimeAsync(secondCount * 1000));
}

// Of a kid's tabs, only Home listens to the notifications.
describe("a kid's Home", () => {
  beforeEach(async () => {
    writeChore();
    await launchApp(KID_SESSION);
    await findButton('Mark done: Dishes');
  });

  async function hideHomeUntilTimeout() {
    await openTab('Card');
    await advanceSeconds(UNUSED_LISTENER_TIMEOUT_SECONDS + 1);
  }

  test('keeps listening during a short visit to another tab', async () => {
    await openTab('Card');
    await advanceSeconds(UNUSED_LISTENER_TIMEOUT_SECONDS / 2);

    expect(countListeners('notifications')).toBe(1);
  });

  test('stops listening once it has been hidden for the timeout', async () => {
    await hideHomeUntilTimeout();

    expect(countListeners('notifications')).toBe(0);
  });

  test('keeps listening under a pushed screen', async () => {
    await pressButton('Your profile');
    await advanceSeconds(UNUSED_LISTENER_TIMEOUT_SECONDS + 1);

    expect(countListeners('notifications')).toBe(1);
  });

  test('shows a chore that was added while it did not listen', async () => {
    await hideHomeUntilTimeout();
    await act(async () => writeChore({ id: 'laundry', title: 'Laundry' }));

    await openTab('Home');

    expect(await findButton('Mark done: Laundry')).toBeVisible();
  });

  test('shows its last chores until the restarted listeners answer', async () => {
    await hideHomeUntilTimeout();
    suspendSnapshots();

    await openTab('Home');

    expect(screen.getByRole('button', { name: 'Mark done: Dishes' })).toBeVisible();
  });

  test('shows the current balance before the restarted listeners answer', async () => {
    await hideHomeUntilTimeout();
    await act(async () => writeKid({ spendCents: 1325 }));
    suspendSnapshots();

    await openTab('Home');

    expect(screen.getByTestId('balance-amount')).toHaveTextContent('$13.25');
  });
});

describe("a parent's latest activity", () => {
  async function launchWithEntry(kidId) {
    writeChoreEntry({ kidId });
    await launchApp(PARENT_SESSION);
    await act(async () => writeFamilyRecord({ ledgerSequence: 1 }));
  }

  test('reads no removed kids when every entry belongs to an active kid', async () => {
    await launchWithEntry('ava');
    await screen.findByText(/^Ava · /);

    expect(countListeners('kids')).toBe(1);
  });

  test('names a removed kid', async () => {
    writeKid({ id: 'leo', firstName: 'Leo', status: 'removed' });

    await launchWithEntry('leo');

    expect(await screen.findByText(/^Leo · /)).toBeVisible();
  });
});
