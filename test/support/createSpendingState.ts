import { createDefaultLimits } from '../../domain/cards/limits';

/** A $10 purchase of food, in person. */
export function createAttempt(fields = {}) {
  return {
    amountCents: 1000,
    category: 'food',
    channel: 'in_person',
    cardState: 'active',
    ...fields,
  };
}

/** On a Tuesday, with $2 spent today, $3 on Monday and $50 on the Sunday before. */
export function createSpendingState({ spendCents = 10_000, vaultCents = 0, ...limits } = {}) {
  const spentCentsByDay = { '2027-01-10': 5000, '2027-01-11': 300, '2027-01-12': 200 };
  return {
    kid: { spendCents, vaultCents, spentCentsByDay },
    limits: { ...createDefaultLimits('kid'), ...limits },
    today: '2027-01-12',
    now: '2027-01-12T17:00:00.000Z',
  };
}
