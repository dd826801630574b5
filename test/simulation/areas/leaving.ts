import assert from 'node:assert/strict';
import { PARENT_PIN } from '../../backend/support/inputs';
import { indexArbitrary, pickKid } from '../harness/choices';
import { isAccountUsable, planBankLink } from './bankAccounts';
import { createIssuerEventAction } from './purchases';
import { createBankEventAction, listBankTransfers } from './transferEvents';
import { addTransfer, planLoad, planWithdrawal } from './transfers';

const RETENTION_MS = 120 * 86_400_000;
const MIN_LOAD_CENTS = 500;

function hasMoneyOrHolds(model, kid) {
  const hasHold = model.purchases.some(
    (purchase) => purchase.kid === kid && purchase.heldCents > 0,
  );
  return hasHold || kid.spendCents + kid.vaultCents > 0;
}

function removeKid(model, kid) {
  kid.isActive = false;
  model.runHooks('onKidRemoved', kid);
}

function planFundsReturn(world, kid) {
  const { model } = world;
  return world.createCommandAction(
    'returnKidFunds',
    { kidId: kid.id },
    {
      isAllowed: () => kid.isActive,
      apply() {
        model.runHooks('onVaultMoved', kid, { changeCents: -kid.vaultCents, isByKid: false });
        model.familyCents += kid.spendCents + kid.vaultCents;
        Object.assign(kid, { spendCents: 0, vaultCents: 0 });
        model.runHooks('onVaultEmptied', kid);
      },
    },
  );
}

function planKidRemoval(world, kid) {
  const { model } = world;
  const isSubmittedByKid = (chore) => chore.kid === kid && chore.status === 'submitted';
  return world.createCommandAction(
    'removeKid',
    { kidId: kid.id },
    {
      isAllowed: () =>
        kid.isActive && !hasMoneyOrHolds(model, kid) && !model.chores.some(isSubmittedByKid),
      apply: () => removeKid(model, kid),
    },
  );
}

/** Plan it only on a drained outbox, where no cancellation awaits the bank's answer. */
function planClosing(world) {
  const { model } = world;
  return world.createCommandAction(
    'closeFamily',
    { pin: PARENT_PIN },
    {
      isAllowed: () =>
        model.familyCents === 0 &&
        !model.kids.some((kid) => hasMoneyOrHolds(model, kid)) &&
        !model.transfers.some(({ status }) => status === 'pending'),
      apply() {
        for (const kid of model.activeKids) removeKid(model, kid);
        model.closedAtMs = world.clock.nowMs;
        model.runHooks('onFamilyClosed');
      },
    },
  );
}

async function* settlePendingTransfers(world) {
  await world.drainOutbox();
  for (const { transferId, status } of await listBankTransfers(world)) {
    if (status === 'pending')
      yield createBankEventAction(world, world.backend.bank.settleTransfer(transferId));
  }
}

/** Follows the closing checklist, and tries to close once more before its last item is done. */
async function* emptyAndCloseFamily(world) {
  const { model } = world;
  yield* world.delayedActions.splice(0);
  yield planBankLink(world);
  const account = model.bankAccounts.find(isAccountUsable);
  for (const { id, heldCents } of model.purchases) {
    if (heldCents > 0)
      yield createIssuerEventAction(world, world.backend.issuer.purchases.expirePurchase(id));
  }
  if (model.familyCents <= 0) yield planLoad(world, account, MIN_LOAD_CENTS - model.familyCents);
  yield* settlePendingTransfers(world);
  for (const kid of model.activeKids) yield planFundsReturn(world, kid);
  yield planWithdrawal(world, account, model.familyCents);
  yield planClosing(world);
  yield* settlePendingTransfers(world);
  yield planClosing(world);
  assert.ok(model.closedAtMs, 'closeFamily was rejected after the whole checklist was done');
}

function defineKidOperation(weight, planForKid) {
  return {
    weight,
    choices: { kidIndex: indexArbitrary },
    plan: (world, { kidIndex }) => planForKid(world, pickKid(world.model, kidIndex)),
  };
}

/** A closed family's late credit is forwarded for as long as its bank reference is retained. */
function forwardLateCredit(model, { previousFamilyCents }) {
  const { closedAtMs, familyCents } = model;
  const isRetained = closedAtMs !== null && model.clock.nowMs < closedAtMs + RETENTION_MS;
  if (isRetained && familyCents > 0 && familyCents !== previousFamilyCents) {
    addTransfer(model, {
      account: model.bankAccounts.at(-1),
      direction: 'out',
      amountCents: familyCents,
    });
  }
}

export const leavingArea = {
  onPurchaseEvent: forwardLateCredit,
  onLoadFailed: forwardLateCredit,
  operations: {
    returnKidFunds: defineKidOperation(1, planFundsReturn),
    removeKid: defineKidOperation(1, (world, kid) =>
      world.model.activeKids.length > 1 ? planKidRemoval(world, kid) : null,
    ),
    emptyAndRemoveKid: {
      weight: 1,
      *planSequence(world) {
        const [kid, sibling] = world.model.activeKids;
        if (!sibling) return;
        yield planFundsReturn(world, kid);
        yield planKidRemoval(world, kid);
      },
    },
    closeFamily: { weight: 0, planSequence: emptyAndCloseFamily },
  },
};
