import { act } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { getBankLinkReturnUrl } from '../../src/services/bankLinkPage';
import { findHeading, launchApp, pressButton, queryHeading } from './support/app';
import { advanceClock, setLaunchUrl } from './support/device';
import { PARENT_SESSION } from './support/family';
import { stubCommand } from './support/firebase/functions';
import { registerSharedDevice } from './support/sharedDevice';

const LOCK_HEADING = "Who's here?";

/** Returns a function that closes the bank's page with a public token. */
async function openBankPage() {
  let resolveAuthSession;
  const authSession = new Promise((resolve) => (resolveAuthSession = resolve));
  jest.mocked(openAuthSessionAsync).mockReturnValue(authSession);
  await pressButton('Link another account');

  const url = `${getBankLinkReturnUrl()}?publicToken=public-token`;
  return () => act(async () => resolveAuthSession({ type: 'success', url }));
}

beforeEach(async () => {
  stubCommand('startBankLink', () => ({ url: 'https://bank.example/link' }));
  stubCommand('finishBankLink');
  await registerSharedDevice();
  setLaunchUrl('pennyburrow://banks');
  await launchApp(PARENT_SESSION);
  await findHeading('Bank accounts');
});

test('a shared device locks after the idle timeout', async () => {
  await advanceClock(5);

  expect(await findHeading(LOCK_HEADING)).toBeVisible();
});

describe('a bank link that outlasts the idle timeout', () => {
  it('finishes before the session ends', async () => {
    const commandNames = [];
    for (const name of ['finishBankLink', 'signOut'])
      stubCommand(name, () => commandNames.push(name));
    const closeBankPage = await openBankPage();

    await advanceClock(10);
    await closeBankPage();
    await findHeading(LOCK_HEADING);

    expect(commandNames).toEqual(['finishBankLink', 'signOut']);
  });

  it("does not keep the parent's screens visible", async () => {
    await openBankPage();

    await advanceClock(5);

    expect(queryHeading('Bank accounts')).toBeNull();
  });

  it('defers the sign-out by at most 20 minutes', async () => {
    await openBankPage();

    await advanceClock(20);

    expect(await findHeading(LOCK_HEADING)).toBeVisible();
  });
});
