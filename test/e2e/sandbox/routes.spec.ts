import { addDays, getWeekday } from '../../../domain/calendar/days';
import {
  ADDRESS,
  createFamily,
  expect,
  getTextedCode,
  getToday,
  PARENT_PIN,
  sandbox,
  signUpParent,
  test,
} from '../support';

const MERCHANT = { merchant: 'Corner Market', mcc: '5411' };
const IDENTITY = {
  legalName: 'Sam Lee',
  dob: '1980-01-02',
  address: ADDRESS,
  idLast4: '1111',
  timeZone: 'America/Chicago',
  pin: PARENT_PIN,
};

async function createKidWithTenDollars() {
  const { familyId, parent, kids } = await createFamily({
    kids: [{ firstName: 'Ava', spendCents: 1000 }],
  });
  return { familyId, parent, kidId: kids[0].kidId };
}

async function createThreeDollarHold() {
  const { familyId, parent, kidId } = await createKidWithTenDollars();
  const { purchaseId } = await sandbox.post('/card/purchase', {
    familyId,
    kidId,
    amountCents: 300,
    ...MERCHANT,
  });
  return { familyId, parent, purchaseId };
}

async function getSpendCents(familyId: string) {
  return (await sandbox.get('/family', { familyId })).kids[0].spendCents;
}

async function getKycStatus(familyId: string) {
  return (await sandbox.get('/family', { familyId })).parents[0].kycStatus;
}

test('an identity check passes automatically', async () => {
  const parent = await signUpParent();
  await parent.sendCommand('submitIdentity', IDENTITY);
  await expect.poll(() => getKycStatus(parent.familyId)).toBe('verified');
});

test('an identity result set before the submission overrides the automatic one', async () => {
  const parent = await signUpParent();
  await sandbox.post('/identity', { familyId: parent.familyId, result: 'rejected' });
  await parent.sendCommand('submitIdentity', IDENTITY);
  await expect.poll(() => getKycStatus(parent.familyId)).toBe('rejected');
});

test('a repeated eventId is applied once', async () => {
  const { familyId, purchaseId } = await createThreeDollarHold();
  const reversal = { purchaseId, event: 'reverse', amountCents: 100, eventId: 'reversal' } as const;
  await sandbox.post('/card/event', reversal);
  await sandbox.post('/card/event', reversal);
  expect(await getSpendCents(familyId)).toBe(800);
});

for (const delivery of ['withheld', 'bad_signature', 'stale_timestamp'] as const) {
  test(`an event with delivery "${delivery}" has no effect until it is redelivered`, async () => {
    const { familyId, purchaseId } = await createThreeDollarHold();
    const { eventId } = await sandbox.post('/card/event', {
      purchaseId,
      event: 'decline',
      delivery,
    });
    expect(await getSpendCents(familyId)).toBe(700);

    await sandbox.post('/events/redeliver', { eventId });
    expect(await getSpendCents(familyId)).toBe(1000);
  });
}

test('a forced clearing needs no authorization', async () => {
  const { familyId, kidId } = await createKidWithTenDollars();
  await sandbox.post('/card/force', {
    familyId,
    kidId,
    event: 'clear',
    amountCents: 250,
    ...MERCHANT,
  });
  expect(await getSpendCents(familyId)).toBe(750);
});

test('a won dispute refunds the purchase', async () => {
  const { familyId, parent, purchaseId } = await createThreeDollarHold();
  await sandbox.post('/card/event', { purchaseId, event: 'clear' });
  await parent.sendCommand('disputePurchase', { purchaseId });
  await sandbox.post('/jobs', {});
  await sandbox.post('/card/dispute', { purchaseId, result: 'won' });
  expect(await getSpendCents(familyId)).toBe(1000);
});

test('a shipped physical card is declined before activation', async () => {
  const { familyId, kidId } = await createKidWithTenDollars();
  await sandbox.post('/card/ship', { familyId, kidId });
  const result = await sandbox.post('/card/purchase', {
    familyId,
    kidId,
    cardType: 'physical',
    amountCents: 300,
    ...MERCHANT,
  });
  expect(result).toMatchObject({ approved: false, reason: 'card_inactive' });
});

test('a texted code confirms the phone number', async () => {
  const { familyId, parent } = await createFamily({ kids: [] });
  const phone = `(212) 555-${String(Date.now()).slice(-4)}`;
  await parent.sendCommand('requestPhoneCode', { phone });
  await parent.sendCommand('confirmPhone', { phone, code: await getTextedCode(phone) });
  expect((await sandbox.get('/family', { familyId })).parents[0].phone).toMatch(/^\+1212555/);
});

test('jobs run at the moved clock and finish before the response', async ({ stackClock }) => {
  const { familyId, parent, kidId } = await createKidWithTenDollars();
  const startDate = addDays(await getToday(), 1);
  await parent.sendCommand('setAllowance', {
    kidId,
    amountCents: 500,
    frequency: 'weekly',
    dayOfPeriod: getWeekday(startDate),
    startDate,
    enabled: true,
  });
  await stackClock.advanceHours(48);
  await sandbox.post('/jobs', {});
  expect(await getSpendCents(familyId)).toBe(1500);
});

test('an invalid body is rejected with the name of the field', async () => {
  await expect(sandbox.post('/clock', { now: 'tomorrow' })).rejects.toThrow(/^now: /);
});
