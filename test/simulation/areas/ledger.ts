import { shiftDay } from '../../backend/support/referenceCalendar';
import { listDifferences, sumBy } from '../harness/invariants';

/** A source record, such as a chore or a transfer, has at most one entry of each of these kinds. */
const SINGLE_ENTRY_KINDS = [
  'load',
  'load_return',
  'withdrawal',
  'withdrawal_return',
  'chore',
  'allowance',
  'interest',
  'match',
  'purchase',
];

function replayAccount(entries, account) {
  const sumMoved = (side) =>
    sumBy(
      entries.filter((entry) => entry[side] === account),
      (entry) => Math.abs(entry.amountCents),
    );
  return sumMoved('to') - sumMoved('from');
}

async function listStoredBalances(family) {
  const kids = await family.listDocuments('kids');
  return [
    { account: 'family', kidId: null, cents: await family.getFamilyBalance() },
    ...kids.map((kid) => ({ account: 'spend', kidId: kid.id, cents: kid.spendCents })),
    ...kids.map((kid) => ({ account: 'vault', kidId: kid.id, cents: kid.vaultCents })),
  ];
}

function getProviderTotal({ bank, issuer }, familyId) {
  const { settledInCents, settledOutCents, pendingOutCents } = bank.getFamilyTotals(familyId);
  const { heldCents, clearedCents, refundedCents } = issuer.purchases.getFamilyTotals(familyId);
  return (
    settledInCents - settledOutCents - pendingOutCents - heldCents - clearedCents + refundedCents
  );
}

/** These invariants use only stored data and the providers' records, not the model's balances. */
export const ledgerArea = {
  // Reconciliation must change nothing that the model holds.
  jobs: { reconcileLedger: { listDue: () => [] } },
  invariants: {
    'balances equal the replayed ledger': async ({ family }, ledger) =>
      (await listStoredBalances(family)).filter(({ account, kidId, cents }) => {
        const entries = kidId ? ledger.filter((entry) => entry.kidId === kidId) : ledger;
        return replayAccount(entries, account) !== cents;
      }),
    'balances equal the rollups': async ({ family, model }) => {
      // Closing erases the rollups.
      if (model.closedAtMs !== null) return [];
      const violations = [];
      for (const balance of await listStoredBalances(family)) {
        const rollupCents = await family.sumRollupCounter(
          { id: balance.kidId },
          `net_${balance.account}`,
        );
        if (rollupCents !== balance.cents) violations.push({ ...balance, rollupCents });
      }
      return violations;
    },
    "our total equals the bank's and the issuer's": async ({ backend, family }) =>
      listDifferences(
        [sumBy(await listStoredBalances(family), ({ cents }) => cents)],
        [getProviderTotal(backend, family.id)],
      ),
    'no kid was ever below zero': (_world, ledger) =>
      ledger.filter(({ balancesAfter }) => balancesAfter.spend < 0 || balancesAfter.vault < 0),
    'the ledger has no gaps': (_world, ledger) =>
      ledger.filter((entry, index) => entry.sequence !== index + 1),
    'nothing was paid twice': (_world, ledger) => {
      const keys = ledger
        .filter(({ kind }) => SINGLE_ENTRY_KINDS.includes(kind))
        .map(({ kind, sourceId }) => `${kind} ${sourceId}`);
      return listDifferences(keys, new Set(keys));
    },
    'reconciliation covered every past day and found no drift': async (
      { family, model },
      ledger,
    ) => {
      // A midnight can pass between the last job run and this check.
      const yesterday = shiftDay(model.today, -1);
      const { sequence, discrepancies } = await family.getDocument('ledgerCheckpoints', family.id);
      return [
        ...ledger.filter(
          (entry) => entry.sequence > sequence && entry.amountCents !== 0 && entry.day < yesterday,
        ),
        ...discrepancies.filter((discrepancy) => !discrepancy.startsWith('The family is closed')),
      ];
    },
  },
};
