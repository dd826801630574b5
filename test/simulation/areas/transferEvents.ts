import fc from 'fast-check';
import { handleBankWebhook } from '../../../functions/src/bank/bankWebhook';
import { createChanceArbitrary, indexArbitrary, pickItem } from '../harness/choices';
import { planLoad } from './transfers';

function applySettlement(model, transfer) {
  transfer.status = 'settled';
  if (transfer.direction === 'out') return;
  model.familyCents += transfer.amountCents;
  model.runHooks('onLoadSettled');
}

function applyFailure(model, transfer, { type, returnCode }) {
  const previousFamilyCents = model.familyCents;
  const wasSettled = transfer.status === 'settled';
  if (transfer.direction === 'out') model.familyCents += transfer.amountCents;
  else if (wasSettled) model.familyCents -= transfer.amountCents;
  transfer.status = wasSettled ? 'returned' : type;
  transfer.needsAttention = transfer.direction === 'in';
  if (returnCode !== 'R01') transfer.account.needsRelink = true;
  if (transfer.direction === 'in') model.runHooks('onLoadFailed', { previousFamilyCents });
}

export function createBankEventAction({ backend, model }, event) {
  return {
    name: `transfer_${event.type}`,
    input: { transferId: event.transferId, returnCode: event.returnCode },
    execute: (runtime) => handleBankWebhook(runtime, backend.bank.signEvents([event])),
    apply() {
      const transfer = model.transfers.find(({ id }) => id === event.transferId);
      if (['failed', 'returned', event.type].includes(transfer.status)) return;
      if (event.type === 'settled') applySettlement(model, transfer);
      else applyFailure(model, transfer, event);
    },
  };
}

/** No command returns the id of a transfer that the product starts itself, so it is read here. */
async function assignMissingTransferIds({ family, model }) {
  if (model.transfers.every(({ id }) => id)) return;
  const documents = await family.listDocuments('transfers');
  documents.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  for (const [index, transfer] of model.transfers.entries()) transfer.id ??= documents[index]?.id;
}

/** Lists the bank's own records, in the order in which the product created the transfers. */
export async function listBankTransfers(world) {
  await assignMissingTransferIds(world);
  return world.model.transfers.flatMap(({ id }) => world.backend.bank.state.transfers[id] ?? []);
}

function defineOutcomeOperation(methodName, weight, precedingStatuses) {
  return {
    weight,
    continuesAfterClosing: true,
    choices: {
      index: indexArbitrary,
      returnCode: fc.constantFrom('R01', 'R01', 'R01', 'R02'),
      isDelayed: createChanceArbitrary(30),
    },
    async plan(world, { index, returnCode, isDelayed }) {
      const candidates = (await listBankTransfers(world)).filter(({ status }) =>
        precedingStatuses.includes(status),
      );
      const transfer = pickItem(candidates, index, ({ status }) => status === precedingStatuses[0]);
      if (!transfer) return null;
      const event = world.backend.bank[methodName](transfer.transferId, returnCode);
      return world.deliverOrDelay(createBankEventAction(world, event), isDelayed);
    },
  };
}

export const transferEventsArea = {
  operations: {
    settleTransfer: defineOutcomeOperation('settleTransfer', 12, ['pending', 'settled']),
    failTransfer: defineOutcomeOperation('failTransfer', 3, ['pending', 'failed']),
    returnTransfer: defineOutcomeOperation('returnTransfer', 2, ['settled', 'pending', 'returned']),
    fundFamily: {
      weight: 0,
      choices: { amountCents: fc.integer({ min: 500, max: 30_000 }) },
      async *planSequence(world, { amountCents }) {
        const { backend, model } = world;
        yield planLoad(world, model.bankAccounts[0], amountCents);
        await world.drainOutbox();
        yield createBankEventAction(world, backend.bank.settleTransfer(model.transfers.at(-1).id));
      },
    },
  },
};
