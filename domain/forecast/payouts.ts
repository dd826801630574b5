import type { PaydayKind } from '../allowance/payday';
import { listPaydaysBetween } from '../allowance/schedule';
import { type Day, getLaterDay } from '../calendar/days';
import { type Cents, splitEarnings, sumCents } from '../money/cents';
import { closeSavingsMonth } from '../savings/payout';
import type { AllowanceInput, ForecastInputs, VaultInput } from './inputs';

/** An expected payment from the family balance. */
export interface Payout {
  kind: PaydayKind | 'chores';
  /** Null for `chores`, which totals every kid's submitted chores. */
  kidId: string | null;
  day: Day;
  amountCents: Cents;
  /** True when it already waits for funds or for approval. */
  isWaiting: boolean;
}

function listAllowancePayouts(allowance: AllowanceInput, lastDay: Day): Payout[] {
  return listPaydaysBetween(allowance, allowance.nextPayday, lastDay).map((day) => ({
    kind: 'allowance',
    kidId: allowance.id,
    day,
    amountCents: allowance.amountCents,
    isWaiting: false,
  }));
}

function listVaultDeposits(
  allowance: AllowanceInput,
  lastDay: Day,
): Pick<Payout, 'day' | 'amountCents'>[] {
  const { vaultCents } = splitEarnings(allowance.amountCents, allowance.vaultPercent);
  return listAllowancePayouts(allowance, lastDay).map(({ day }) => ({
    day,
    amountCents: vaultCents,
  }));
}

/** Includes the interest on what `allowance` deposits before the month ends. */
function listSavingsPayouts(vault: VaultInput, allowance: AllowanceInput | undefined): Payout[] {
  const payday = vault.plan.nextPayday;
  if (payday === null) return [];

  const pastChanges = Object.entries(vault.changeCentsByDay).map(([day, amountCents]) => ({
    day,
    amountCents,
  }));
  const deposits = allowance ? listVaultDeposits(allowance, payday) : [];
  const history = {
    balanceCents: vault.balanceCents + sumCents(deposits.map(({ amountCents }) => amountCents)),
    changes: [...pastChanges, ...deposits],
  };
  const { interestCents, matchCents } = closeSavingsMonth(vault.plan, history, payday).payout;
  const sharedFields = { kidId: vault.id, day: payday, isWaiting: false };
  return [
    { ...sharedFields, kind: 'interest', amountCents: interestCents },
    { ...sharedFields, kind: 'match', amountCents: matchCents },
  ];
}

function listWaitingPayouts(inputs: ForecastInputs, today: Day): Payout[] {
  const choreCents = sumCents(inputs.submittedChores.map(({ amountCents }) => amountCents));
  const choreTotal = { kind: 'chores', kidId: null, amountCents: choreCents } as const;
  return [...inputs.waitingPaydays, choreTotal].map(({ kind, kidId, amountCents }) => ({
    kind,
    kidId,
    day: today,
    amountCents,
    isWaiting: true,
  }));
}

/** Lists the payouts through `lastDay`, earliest first. An overdue payout is dated `today`. */
export function listPayouts(inputs: ForecastInputs, today: Day, lastDay: Day): Payout[] {
  const { allowances, vaults } = inputs;
  return [
    ...listWaitingPayouts(inputs, today),
    ...allowances.flatMap((allowance) => listAllowancePayouts(allowance, lastDay)),
    ...vaults.flatMap((vault) => {
      const allowance = allowances.find(({ id }) => id === vault.id);
      return listSavingsPayouts(vault, allowance);
    }),
  ]
    .filter(({ day, amountCents }) => day <= lastDay && amountCents > 0)
    .map((payout) => ({ ...payout, day: getLaterDay(payout.day, today) }))
    .sort((first, second) => first.day.localeCompare(second.day));
}
