import { parse } from 'csv-parse/sync';
import { setUpFamily } from '../support/setup';

async function exportRows(parent, kidId, month = '2027-01') {
  const { text } = await parent.run('exportStatement', { kidId, month });
  return parse(text, { bom: true, columns: true });
}

function selectColumns(rows, ...columnNames) {
  return rows.map((row) => columnNames.map((columnName) => row[columnName]));
}

test('the family statement lists only what changed the family balance', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 120_000, spendCents: 3000 });
  await family.completePurchase(kid, 500);

  const rows = await exportRows(parent, null);

  expect(selectColumns(rows, 'Date', 'Kid', 'Description', 'Amount', 'Balance')).toEqual([
    ['2027-01-01', '', 'Opening balance', '', '0.00'],
    ['2027-01-11', '', 'Loaded from bank', '1230.00', '1230.00'],
    ['2027-01-11', 'Ava', 'Sent by a parent', '-30.00', '1200.00'],
    ['2027-01-11', '', 'Closing balance', '', '1200.00'],
  ]);
});

test("a kid's statement covers spend and the vault", async () => {
  const { parent, kid } = await setUpFamily({ spendCents: 3000 });
  await kid.run('moveVault', { kidId: kid.id, direction: 'in', amountCents: 5 });

  const rows = await exportRows(parent, kid.id);

  expect(selectColumns(rows, 'Account', 'Description', 'Amount', 'Balance')).toEqual([
    ['Spending money', 'Opening balance', '', '0.00'],
    ['Spending money', 'Sent by a parent', '30.00', '30.00'],
    ['Spending money', 'Moved to vault', '-0.05', '29.95'],
    ['Spending money', 'Closing balance', '', '29.95'],
    ['Vault', 'Opening balance', '', '0.00'],
    ['Vault', 'Moved to vault', '0.05', '0.05'],
    ['Vault', 'Closing balance', '', '0.05'],
  ]);
});

test("a month starts at the family's midnight with the previous closing balance", async () => {
  const { backend, parent, kid } = await setUpFamily({ familyCents: 1000 });
  backend.clock.setCurrentInstant('2027-02-01T04:59:00.000Z');
  await parent.run('sendToKid', { kidId: kid.id, amountCents: 100 });
  backend.clock.setCurrentInstant('2027-02-01T05:00:00.000Z');
  await parent.run('sendToKid', { kidId: kid.id, amountCents: 200 });

  expect((await exportRows(parent, null, '2027-01')).at(-1)).toMatchObject({
    Date: '2027-01-31',
    Balance: '9.00',
  });
  expect(await exportRows(parent, null, '2027-02')).toMatchObject([
    { Balance: '9.00' },
    { Amount: '-2.00' },
    { Balance: '7.00' },
  ]);
});

test('an overdrawn balance stays a number', async () => {
  const { backend, family, parent, kid } = await setUpFamily();
  const transferId = await family.loadAndSettle(1000);
  await parent.run('sendToKid', { kidId: kid.id, amountCents: 400 });
  await backend.deliverBankEvents(backend.bank.returnTransfer(transferId));

  expect((await exportRows(parent, null)).at(-1).Balance).toBe('-4.00');
});

test.each(['=1+1', '007', '<b>x</b>', 'Zoë\'s "Café", 東京 🍣'])(
  'the merchant %s stays text',
  async (merchant) => {
    const { family, parent, kid } = await setUpFamily({ spendCents: 3000 });
    await family.authorizePurchase(kid, 1250, { merchant });

    expect(await exportRows(parent, kid.id)).toContainEqual(
      expect.objectContaining({ Description: `Purchase: ${merchant}`, Amount: '-12.50' }),
    );
  },
);

test("a formula in a kid's name is escaped", async () => {
  const { family, parent } = await setUpFamily({ familyCents: 1000 });
  await family.addKid({ firstName: '=SUM(A1)', spendCents: 100 });

  expect(await exportRows(parent, null)).toContainEqual(
    expect.objectContaining({ Kid: "'=SUM(A1)" }),
  );
});

test("the file name omits a path separator in the kid's name", async () => {
  const { family, parent } = await setUpFamily();
  const kid = await family.addKid({ firstName: 'Zoë/Jo' });

  const { fileName } = await parent.run('exportStatement', { kidId: kid.id, month: '2027-01' });

  expect(fileName).toBe('pennyburrow-zoëjo-2027-01.csv');
});

test('the file starts with a byte order mark', async () => {
  const { parent } = await setUpFamily();

  const { text } = await parent.run('exportStatement', { kidId: null, month: '2027-01' });

  expect(text[0]).toBe('\uFEFF');
});

test('a future month is rejected', async () => {
  const { parent } = await setUpFamily();

  await expect(exportRows(parent, null, '2027-02')).rejects.toThrow(
    'That month has not started yet',
  );
});
