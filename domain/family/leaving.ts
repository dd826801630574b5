import type { Cents } from '../money/cents';
import type { Kid } from './kid';

/** How long a closed family's e-mail address and bank reference are kept, for late money. */
export const CLOSURE_RETENTION_DAYS = 120;

type KidBalances = Pick<Kid, 'spendCents' | 'vaultCents'>;

export type KidRemovalBlocker = 'pending_purchases' | 'submitted_chores' | 'kid_balance';
export type ClosingBlocker =
  'pending_purchases' | 'kid_balance' | 'overdraft' | 'family_balance' | 'pending_transfers';

function hasBalance(kid: KidBalances): boolean {
  return kid.spendCents + kid.vaultCents > 0;
}

export function listKidRemovalBlockers(state: {
  kid: KidBalances;
  pendingPurchaseCount: number;
  submittedChoreCount: number;
}): KidRemovalBlocker[] {
  const blockers: KidRemovalBlocker[] = [];
  if (state.pendingPurchaseCount > 0) blockers.push('pending_purchases');
  if (state.submittedChoreCount > 0) blockers.push('submitted_chores');
  if (hasBalance(state.kid)) blockers.push('kid_balance');
  return blockers;
}

export function listClosingBlockers(state: {
  familyBalanceCents: Cents;
  kids: readonly KidBalances[];
  pendingPurchaseCount: number;
  pendingTransferCount: number;
}): ClosingBlocker[] {
  const blockers: ClosingBlocker[] = [];
  if (state.pendingPurchaseCount > 0) blockers.push('pending_purchases');
  if (state.kids.some(hasBalance)) blockers.push('kid_balance');
  if (state.familyBalanceCents < 0) blockers.push('overdraft');
  if (state.familyBalanceCents > 0) blockers.push('family_balance');
  if (state.pendingTransferCount > 0) blockers.push('pending_transfers');
  return blockers;
}
