import fc from 'fast-check';
import { PARENT_PIN } from '../../backend/support/inputs';
import { amountArbitrary, indexArbitrary, pickItem, resolveAmount } from '../harness/choices';
import { compareCollection } from '../harness/invariants';
import { isAccountUsable } from './bankAccounts';

// Below the product's cap by enough that a race cannot reach it.
const MAX_OPEN_TRANSFER_COUNT = 20;

/** `status` can also be `cancelling`: the bank decides a cancellation, so the model reads it there. */
export function addTransfer(model, fields) {
  model.transfers.push({ ...fields, status: 'pending', needsAttention: false });
  if (fields.direction === 'out') model.familyCents -= fields.amountCents;
}

function isAtTransferCap({ transfers }) {
  const openTransfers = transfers.filter(({ status }) =>
    ['pending', 'cancelling'].includes(status),
  );
  return openTransfers.length >= MAX_OPEN_TRANSFER_COUNT;
}

function pickAccount(model, index) {
  return isAtTransferCap(model) ? null : pickItem(model.bankAccounts, index, isAccountUsable);
}

function pickFailedLoad(model, index) {
  return pickItem(model.transfers, index, (transfer) => transfer.needsAttention);
}

export function planLoad(world, account, amountCents) {
  return world.createCommandAction(
    'createLoad',
    { bankAccountId: account.id, amountCents },
    {
      isAllowed: () => isAccountUsable(account),
      apply: ({ transferId }) =>
        addTransfer(world.model, { id: transferId, account, direction: 'in', amountCents }),
    },
  );
}

export function planWithdrawal(world, account, amountCents) {
  return world.createCommandAction(
    'withdraw',
    { bankAccountId: account.id, amountCents, pin: PARENT_PIN },
    {
      isAllowed: () => isAccountUsable(account) && amountCents <= world.model.familyCents,
      apply: ({ transferId }) =>
        addTransfer(world.model, { id: transferId, account, direction: 'out', amountCents }),
    },
  );
}

export const transfersArea = {
  createState: () => ({ transfers: [] }),
  operations: {
    createLoad: {
      weight: 8,
      choices: { index: indexArbitrary, amountCents: fc.integer({ min: 500, max: 10_000 }) },
      plan(world, { index, amountCents }) {
        const account = pickAccount(world.model, index);
        return account && planLoad(world, account, amountCents);
      },
    },
    withdraw: {
      weight: 2,
      choices: { index: indexArbitrary, amount: amountArbitrary },
      plan(world, { index, amount }) {
        const account = pickAccount(world.model, index);
        return (
          account && planWithdrawal(world, account, resolveAmount(amount, world.model.familyCents))
        );
      },
    },
    cancelLoad: {
      weight: 2,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const isPendingLoad = ({ direction, status }) => direction === 'in' && status === 'pending';
        const transfer = pickItem(world.model.transfers, index, isPendingLoad);
        if (!transfer) return null;
        return world.createCommandAction(
          'cancelLoad',
          { transferId: transfer.id },
          {
            mayRejectAfterCommit: true,
            isAllowed: () => (transfer.status === 'cancelling' ? null : isPendingLoad(transfer)),
            apply: () => Object.assign(transfer, { status: 'cancelling' }),
          },
        );
      },
    },
    retryLoad: {
      weight: 4,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const transfer = pickFailedLoad(world.model, index);
        if (!transfer || isAtTransferCap(world.model)) return null;
        return world.createCommandAction(
          'retryLoad',
          { transferId: transfer.id },
          {
            isAllowed: () => transfer.needsAttention && isAccountUsable(transfer.account),
            apply({ transferId }) {
              transfer.needsAttention = false;
              addTransfer(world.model, { ...transfer, id: transferId, topUpMonth: null });
            },
          },
        );
      },
    },
    dismissFailedLoad: {
      weight: 2,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const transfer = pickFailedLoad(world.model, index);
        if (!transfer) return null;
        return world.createCommandAction(
          'dismissFailedLoad',
          { transferId: transfer.id },
          {
            apply: () => Object.assign(transfer, { needsAttention: false }),
          },
        );
      },
    },
  },
  invariants: {
    'transfers match the model': (world) => {
      const bankTransfers = world.backend.bank.state.transfers;
      const expectedTransfers = world.model.transfers.map((transfer) =>
        transfer.status === 'cancelling'
          ? { ...transfer, status: bankTransfers[transfer.id]?.status }
          : transfer,
      );
      return compareCollection(world, 'transfers', expectedTransfers, [
        'direction',
        'amountCents',
        'status',
        'needsAttention',
      ]);
    },
  },
};
