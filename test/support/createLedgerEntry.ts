import { ENTRY_ROUTES, getBalanceChange, getPrimaryAccount } from '../../domain/ledger/entry';

/** Creates an entry of `kind` that moves the unsigned `movedCents`. */
export function createLedgerEntry(kind, movedCents, fields = {}) {
  const movement = { ...ENTRY_ROUTES[kind], amountCents: movedCents };
  return {
    ...movement,
    kind,
    amountCents: getBalanceChange(movement, getPrimaryAccount(kind)),
    kidId: 'ava',
    actorId: null,
    sequence: 1,
    day: '2027-01-11',
    ...fields,
  };
}
