import type { BankAccount } from './bankAccount';

export function isAccountUsable({ status, needsRelink }: BankAccount): boolean {
  return status === 'active' && !needsRelink;
}

/** Returns the `accounts` that can make a transfer, with the default one first. */
export function listUsableAccounts<Account extends Pick<BankAccount, 'isDefault' | 'needsRelink'>>(
  accounts: readonly Account[],
): Account[] {
  return accounts
    .filter(({ needsRelink }) => !needsRelink)
    .sort((first, second) => Number(second.isDefault) - Number(first.isDefault));
}

/** "•••• 6789 · Default" */
export function describeAccount({
  last4,
  isDefault,
}: Pick<BankAccount, 'last4' | 'isDefault'>): string {
  return isDefault ? `•••• ${last4} · Default` : `•••• ${last4}`;
}
