import { setUpFamily } from '../support/setup';

const listDefaultAccounts = (family) => family.listDocuments('bankAccounts', { isDefault: true });

test('the first linked account is the default', async () => {
  const { family } = await setUpFamily();

  await family.linkBankAccount({ last4: '2002' });

  expect(await listDefaultAccounts(family)).toMatchObject([{ id: family.bankAccountId }]);
});

test('choosing a default replaces the previous one', async () => {
  const { family, parent } = await setUpFamily();
  const bankAccountId = await family.linkBankAccount({ last4: '2002' });

  await parent.run('setDefaultBankAccount', { bankAccountId });

  expect(await listDefaultAccounts(family)).toMatchObject([{ id: bankAccountId }]);
});

test('removing the default promotes another account', async () => {
  const { family, parent } = await setUpFamily();
  const secondAccountId = await family.linkBankAccount({ last4: '2002' });

  await parent.run('removeBankAccount', { bankAccountId: family.bankAccountId });

  expect(await listDefaultAccounts(family)).toMatchObject([{ id: secondAccountId }]);
});

test('an account with a pending transfer cannot be removed', async () => {
  const { family, parent } = await setUpFamily();
  await family.createLoad(5000);

  const removal = parent.run('removeBankAccount', { bankAccountId: family.bankAccountId });

  await expect(removal).rejects.toThrow('pending transfer');
});

test('an unknown public token is rejected', async () => {
  const { parent } = await setUpFamily();

  await expect(parent.run('finishBankLink', { publicToken: 'unknown' })).rejects.toThrow('expired');
});
