import { act, screen, waitFor } from '@testing-library/react-native';
import { EMPTY_FORECAST_INPUTS } from '../../domain/forecast/inputs';
import {
  fillField,
  findButton,
  findHeading,
  launchApp,
  openTab,
  pressButton,
  queryHeading,
} from './support/app';
import { NOW, PARENT_SESSION, writeChore, writeFamilyRecord, writeKid } from './support/family';
import { stubCommand } from './support/firebase/functions';

test("Home shows the family balance and each kid's balance", async () => {
  await launchApp(PARENT_SESSION);

  expect(await screen.findByText('$42.50')).toBeVisible();
  expect(screen.getByText('$8.25')).toBeVisible();
});

test.each(['Chores', 'Activity', 'Insights', 'Settings'])('the %s tab opens', async (tabName) => {
  await launchApp(PARENT_SESSION);

  await openTab(tabName);

  expect(await findHeading(tabName)).toBeVisible();
});

test('Load money sends the typed amount and closes its sheet', async () => {
  const createLoad = stubCommand('createLoad');
  await launchApp(PARENT_SESSION);

  await pressButton('Load money');
  await fillField('Amount', '75.5');
  await pressButton('Load $75.50');

  expect(await screen.findByText('$75.50 is on its way')).toBeOnTheScreen();
  expect(createLoad).toHaveBeenCalledWith(
    expect.objectContaining({ bankAccountId: 'checking', amountCents: 7550 }),
  );
  expect(queryHeading('Load money')).toBeNull();
});

test('Approve on Home pays for a submitted chore', async () => {
  const approveChore = stubCommand('approveChore');
  writeChore({ status: 'submitted', submittedAt: NOW });
  await launchApp(PARENT_SESSION);

  await pressButton('Approve Dishes for Ava');

  expect(await screen.findByText('Paid Ava $5.00')).toBeOnTheScreen();
  expect(approveChore).toHaveBeenCalledWith({ choreId: 'dishes' });
});

test("the lock button on Home locks a kid's card", async () => {
  stubCommand('setCardLock', ({ locked }) => writeKid({ cardLocked: locked }));
  await launchApp(PARENT_SESSION);

  await pressButton("Lock Ava's card");

  expect(await findButton("Unlock Ava's card")).toBeVisible();
});

test('every pending load counts toward an overdraft', async () => {
  const pendingLoads = ['first', 'second', 'third'].map((id) => ({
    id,
    amountCents: 1000,
    expectedAt: '2027-01-14',
    isAutomatic: false,
  }));
  await launchApp(PARENT_SESSION);

  await act(async () =>
    writeFamilyRecord({
      familyBalanceCents: -3000,
      overdraftCause: 'returned_load',
      forecastInputs: { ...EMPTY_FORECAST_INPUTS, pendingLoads },
    }),
  );

  expect(await screen.findByText('Money is on its way to cover $30.00')).toBeVisible();
});

describe('past chores', () => {
  async function openPastChores(choreCount) {
    for (let index = 0; index < choreCount; index += 1) {
      writeChore({ id: `chore-${index}`, title: 'Old chore', status: 'approved' });
    }
    await launchApp(PARENT_SESSION);
    await openTab('Chores');
    await findHeading('Past chores');
  }

  it('offers no next page when every chore is shown', async () => {
    await openPastChores(5);

    expect(screen.getAllByText('Old chore')).toHaveLength(5);
    expect(screen.queryByRole('button', { name: 'Show older' })).toBeNull();
  });

  it('shows the sixth chore on the next page', async () => {
    await openPastChores(6);
    expect(screen.getAllByText('Old chore')).toHaveLength(5);

    await pressButton('Show older');

    await waitFor(() => expect(screen.getAllByText('Old chore')).toHaveLength(6));
  });
});
