import fc from 'fast-check';
import { indexArbitrary, pickItem } from '../harness/choices';

export function isAccountUsable(account) {
  return !account.isRemoved && !account.needsRelink;
}

function linkAccount(model, id) {
  const account = model.bankAccounts.find((candidate) => candidate.id === id);
  if (account) Object.assign(account, { isRemoved: false, needsRelink: false });
  else model.bankAccounts.push({ id, isRemoved: false, needsRelink: false });
}

export function planBankLink(world, { last4 = '1001' } = {}) {
  const publicToken = world.backend.bank.createPublicToken({ nickname: 'Checking', last4 });
  return world.createCommandAction(
    'finishBankLink',
    { publicToken },
    {
      apply: ({ bankAccountId }) => linkAccount(world.model, bankAccountId),
    },
  );
}

function isRemovalAllowed(model, account) {
  const statuses = model.transfers
    .filter((transfer) => transfer.account === account)
    .map(({ status }) => status);
  if (account.isRemoved || statuses.includes('pending')) return false;
  return statuses.includes('cancelling') ? null : true;
}

export const bankAccountsArea = {
  createState: () => ({ bankAccounts: [] }),
  onFamilyCreated: (model, family) => linkAccount(model, family.bankAccountId),
  operations: {
    finishBankLink: {
      weight: 3,
      choices: { last4: fc.constantFrom('1001', '2002') },
      plan: planBankLink,
    },
    removeBankAccount: {
      weight: 1,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const account = pickItem(world.model.bankAccounts, index);
        return world.createCommandAction(
          'removeBankAccount',
          { bankAccountId: account.id },
          {
            isAllowed: () => isRemovalAllowed(world.model, account),
            apply: () => Object.assign(account, { isRemoved: true }),
          },
        );
      },
    },
  },
};
