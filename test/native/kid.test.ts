import { screen } from '@testing-library/react-native';
import { request } from 'react-native-permissions';
import { SUBMITTED_MESSAGE } from '../../src/components/chores/SubmitChoreButton';
import { findChorePhotoUri } from '../../src/services/chorePhotos';
import { fillField, findHeading, launchApp, openTab, pressButton } from './support/app';
import { KID_SESSION, writeChore, writeKid } from './support/family';
import { stubCommand } from './support/firebase/functions';

test("Home shows the kid's spending money and vault", async () => {
  await launchApp(KID_SESSION);

  expect(await screen.findByText('$8.25')).toBeVisible();
  expect(screen.getByText('$3.00')).toBeVisible();
});

test.each(['Chores', 'Vault', 'Card', 'Activity'])('the %s tab opens', async (tabName) => {
  await launchApp(KID_SESSION);

  await openTab(tabName);

  expect(await findHeading(tabName)).toBeVisible();
});

test('Move in moves money to the vault', async () => {
  const moveVault = stubCommand('moveVault', () => writeKid({ spendCents: 625, vaultCents: 500 }));
  await launchApp(KID_SESSION);

  await openTab('Vault');
  await pressButton('Move in');
  await fillField('Amount', '2');
  await pressButton('Move in $2.00');

  expect(await screen.findByTestId('balance-amount')).toHaveTextContent('$5.00');
  expect(moveVault).toHaveBeenCalledWith({ kidId: 'ava', direction: 'in', amountCents: 200 });
});

describe('Mark done', () => {
  let submitChore;

  beforeEach(async () => {
    submitChore = stubCommand('submitChore');
    writeChore();
    await launchApp(KID_SESSION);
  });

  async function requestCamera() {
    await openTab('Chores');
    await pressButton('Note or photo: Dishes');
    await pressButton('Add a photo');
  }

  test('submits a chore from Home in one tap', async () => {
    await pressButton('Mark done: Dishes');

    expect(await screen.findByText(SUBMITTED_MESSAGE)).toBeOnTheScreen();
    expect(submitChore).toHaveBeenCalledWith({ choreId: 'dishes' });
  });

  test('submits the name of a photo that is stored on the device', async () => {
    await requestCamera();
    await pressButton('Take photo');
    await screen.findByLabelText('Photo of the chore');
    await pressButton('Mark done');
    await screen.findByText(SUBMITTED_MESSAGE);

    const [{ photoUrl }] = submitChore.mock.lastCall;
    expect(await findChorePhotoUri({ kidId: 'ava', fileName: photoUrl })).toContain(photoUrl);
  });

  test('submits without a photo when the camera permission is blocked', async () => {
    jest.mocked(request).mockResolvedValueOnce('blocked');

    await requestCamera();
    await screen.findByText('The camera is turned off');
    await pressButton('Mark done');
    await screen.findByText(SUBMITTED_MESSAGE);

    expect(submitChore.mock.lastCall[0]).not.toHaveProperty('photoUrl');
  });
});
