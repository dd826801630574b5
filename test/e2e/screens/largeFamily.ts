import {
  attemptPurchase,
  createChore,
  createFamily,
  createSubmittedChore,
  pairKid,
  sandbox,
} from '../support';

const LONG_NAMES = [
  'Maximiliana-Evangeline',
  'Christopher Alexander',
  'Oluwadamilola',
  'Guadalupe',
  'Bartholomew',
];
const LONG_CHORE_TITLE = 'Empty the dishwasher and wipe counters';

/** Creates five kids with long names and large amounts, and a backlog that awaits the parent. */
export async function createLargeFamily() {
  const { familyId, parent, kids, bankAccountId } = await createFamily({
    balanceCents: 123_456,
    kids: LONG_NAMES.map((firstName) => ({ firstName, spendCents: 14_875 })),
  });
  const [kid, sibling] = kids;
  const { kidId } = kid;
  for (const assignee of kids) {
    await createSubmittedChore(parent, assignee, { title: LONG_CHORE_TITLE, rewardCents: 1250 });
  }
  await createChore(parent, kid, { title: LONG_CHORE_TITLE, rewardCents: 1250 });
  await attemptPurchase(kid, 1299, { merchant: 'The Neighborhood Bookshop and Stationers' });
  await attemptPurchase(sibling, 26_050, { merchant: 'International Sporting Goods Warehouse' });

  const kidClient = await pairKid(kid);
  await kidClient.sendCommand('saveGoal', {
    kidId,
    name: 'Mountain bike with suspension',
    icon: 'bike',
    targetCents: 129_999,
  });
  await kidClient.sendCommand('saveGoal', {
    kidId,
    name: 'Stickers',
    icon: 'toy',
    targetCents: 500,
  });
  const { requestId } = await kidClient.sendCommand('requestMoney', {
    kidId,
    amountCents: 12_550,
    note: 'The school trip to the natural history museum',
  });

  const { transferId } = await parent.sendCommand('createLoad', {
    bankAccountId,
    amountCents: 2000,
  });
  await sandbox.post('/bank/transfer', { familyId, transferId, event: 'fail' });
  return { parent, kid, parameters: { kidId, requestId, transferId } };
}
