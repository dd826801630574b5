import { formatCents } from '../../domain/money/cents';
import {
  type CachedBalances,
  getBalancesItem,
  getLaunchSummaryItem,
  type LaunchSummary,
} from './deviceStorage';

function createLaunchSummary({ family, parent, kids }: CachedBalances): LaunchSummary | null {
  if (family && parent?.kycStatus === 'verified') {
    return {
      title: family.name,
      mainBalance: { label: 'Family balance', amount: formatCents(family.familyBalanceCents) },
      otherBalances: kids.map((kid) => ({
        label: kid.firstName,
        amount: formatCents(kid.spendCents),
      })),
    };
  }
  const [kid] = kids;
  if (family || !kid) return null;
  return {
    title: `Hi, ${kid.firstName}`,
    mainBalance: { label: 'To spend', amount: formatCents(kid.spendCents) },
    otherBalances: [{ label: 'Vault', amount: formatCents(kid.vaultCents) }],
  };
}

/** Stores `balances` for offline use, and as display text for the first paint. */
export async function persistBalances(memberId: string, balances: CachedBalances): Promise<void> {
  const summary = createLaunchSummary(balances);
  await Promise.all([
    getBalancesItem(memberId).write(balances),
    summary && getLaunchSummaryItem(memberId).write(summary),
  ]);
}
