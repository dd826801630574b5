import type { FamilyReader } from './commit';
import { CommandError } from './errors';
import type { FamilyTransaction } from './FamilyTransaction';

/** Per member. Only commands that commit are counted, so counting needs no write of its own. */
export const MAX_COMMANDS_PER_MINUTE = 3000;

function getEpochMinute({ now }: FamilyReader): number {
  return Math.floor(Date.parse(now) / 60_000);
}

function getCommandCounts(reader: FamilyReader): Record<string, number> {
  const { commandWindow } = reader.family;
  return commandWindow?.epochMinute === getEpochMinute(reader)
    ? commandWindow.countsByMemberId
    : {};
}

export function assertCommandRate(reader: FamilyReader, memberId: string): void {
  if ((getCommandCounts(reader)[memberId] ?? 0) >= MAX_COMMANDS_PER_MINUTE) {
    throw new CommandError('resource-exhausted', 'Too many changes at once. Try again in a minute');
  }
}

/** Counts one command by `memberId`, or throws when `MAX_COMMANDS_PER_MINUTE` is already reached. */
export function consumeCommandRate(transaction: FamilyTransaction, memberId: string): void {
  assertCommandRate(transaction, memberId);
  const counts = getCommandCounts(transaction);
  transaction.updateFamily({
    commandWindow: {
      epochMinute: getEpochMinute(transaction),
      countsByMemberId: { ...counts, [memberId]: (counts[memberId] ?? 0) + 1 },
    },
  });
}
