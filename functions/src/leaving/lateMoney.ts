import { z } from 'zod';
import { ledgerCollection } from '../../../domain/ledger/entry';
import { formatCents } from '../../../domain/money/cents';
import { startWithdrawal } from '../bank/transfers';
import { readFamily } from '../core/commit';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { defineTask } from '../core/outbox';
import { requireProvider } from '../core/runtime';
import { closuresCollection } from './closures';

export const mailClosedFamilyTask = defineTask({
  name: 'mailClosedFamily',
  payloadSchema: z.object({ familyId: z.string(), subject: z.string(), text: z.string() }),
  async run(runtime, { familyId, subject, text }) {
    const reader = await readFamily(runtime, familyId, [[closuresCollection, familyId]]);
    const closure = await reader.get(closuresCollection, familyId);
    if (closure)
      await requireProvider(runtime, 'mailSender').send({ to: closure.email, subject, text });
  },
});

/** Forwards a late credit to a closed family's bank, and tells the former owner of any change. */
export async function settleClosedFamilyBalance(transaction: FamilyTransaction): Promise<void> {
  const { id: familyId, status, familyBalanceCents } = transaction.family;
  if (status !== 'closed' || familyBalanceCents === 0) return;
  const closure = await transaction.get(closuresCollection, familyId);
  // TTL deletion is lazy, so an expired closure can outlive the bank token that a withdrawal needs.
  if (!closure || closure.deleteAt <= transaction.now) return;

  const amount = formatCents(Math.abs(familyBalanceCents));
  if (familyBalanceCents < 0) {
    transaction.enqueue(mailClosedFamilyTask, {
      familyId,
      subject: `${amount} is owed on your closed Pennyburrow account`,
      text: `A bank return or a late card charge arrived after you closed your account, so ${amount} is owed. Please contact support to settle it.`,
    });
    return;
  }

  // Sending a returned withdrawal to the same account again would loop forever.
  const isReturnedWithdrawal = transaction
    .listStaged(ledgerCollection)
    .some((entry) => entry.kind === 'withdrawal_return');
  if (isReturnedWithdrawal || !closure.bankAccountId) {
    transaction.enqueue(mailClosedFamilyTask, {
      familyId,
      subject: `We are holding ${amount} for you`,
      text: `${amount} reached your closed Pennyburrow account, and we can't send it to your bank. Please contact support to claim it.`,
    });
    return;
  }

  await startWithdrawal(transaction, closure.bankAccountId, familyBalanceCents);
  transaction.enqueue(mailClosedFamilyTask, {
    familyId,
    subject: `A ${amount} refund is on its way to your bank`,
    text: `A refund reached your closed Pennyburrow account. We sent ${amount} to your last linked bank account.`,
  });
}
