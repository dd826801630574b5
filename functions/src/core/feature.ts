import type { FamilyCommand } from './command';
import type { FamilyTransaction } from './FamilyTransaction';
import type { Job } from './jobs';
import type { Task } from './outbox';

/** What one feature module registers with the back end. */
export interface Feature {
  commands?: readonly FamilyCommand[];
  tasks?: readonly Task<unknown>[];
  jobs?: readonly Job[];
  /** Runs before the write of every commit that changes the family balance. */
  onFamilyBalanceChange?(transaction: FamilyTransaction): Promise<void>;
  /** Runs after `onFamilyBalanceChange`, in every commit that posts a ledger entry. */
  onLedgerChange?(transaction: FamilyTransaction): void;
  /** Runs last in every commit. It is synchronous, so that it cannot add a round trip. */
  beforeCommit?(transaction: FamilyTransaction): void;
}
