import { transfersCollection } from '../../domain/bank/transfer';
import { readFamily } from '../../functions/src/core/commit';
import type { BankEvent } from '../../functions/src/providers/BankLink';
import { findRecord, ProviderRequestError } from '../fakes/records';
import type { DeliveryResult, PostBody, PostResults } from './api';
import type { Sandbox } from './createSandbox';
import { publishEvent } from './eventDelivery';

function createTransferEvent(
  { bankLink }: Sandbox,
  { transferId, event, code }: PostBody<'/bank/transfer'>,
): BankEvent {
  switch (event) {
    case 'settle':
      return bankLink.settleTransfer(transferId);
    case 'fail':
      return bankLink.failTransfer(transferId, code);
    case 'return':
      return bankLink.returnTransfer(transferId, code);
  }
}

export async function raiseTransferEvent(
  sandbox: Sandbox,
  body: PostBody<'/bank/transfer'>,
): Promise<DeliveryResult> {
  const { familyId, transferId, delivery } = body;
  if (findRecord(sandbox.state.bankLink.transfers, transferId)?.familyId !== familyId) {
    throw new ProviderRequestError(`familyId "${familyId}" has no transferId "${transferId}"`);
  }
  const event = createTransferEvent(sandbox, body);
  return publishEvent(sandbox, { source: 'bank', event }, delivery);
}

/** Settles every pending transfer whose expected day has come in its family's time zone. */
export async function settleDueTransfers(
  sandbox: Sandbox,
): Promise<PostResults['/bank/settle-due']> {
  let settledCount = 0;
  for (const { familyId, transferId, status } of Object.values(sandbox.state.bankLink.transfers)) {
    if (status !== 'pending') continue;
    const reader = await readFamily(sandbox.runtime, familyId);
    const transfer = await reader.get(transfersCollection, transferId);
    if (!transfer || transfer.expectedAt > reader.today) continue;
    await raiseTransferEvent(sandbox, { familyId, transferId, event: 'settle' });
    settledCount += 1;
  }
  return { settledCount };
}
