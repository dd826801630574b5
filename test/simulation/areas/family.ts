import { KID_INPUT, KID_PIN } from '../../backend/support/inputs';
import { timeZoneArbitrary } from '../../backend/support/properties';
import { amountArbitrary, indexArbitrary, pickKid, resolveAmount } from '../harness/choices';

const MAX_SEND_CENTS = 4000;
const KID_TRANSFER_CHOICES = { kidIndex: indexArbitrary, amount: amountArbitrary };

/** Uses a new code, because a duplicate of `addKid` supersedes the code that the original returned. */
async function pairKid({ backend, family }, kidId) {
  const { pairingCode } = await family.parent.run('renewPairingCode', { kidId, pin: KID_PIN });
  return backend.signInKid(pairingCode, KID_PIN);
}

async function addKidToModel(world, kidId) {
  const { model, family } = world;
  const kid = {
    id: kidId,
    member: await pairKid(world, kidId),
    isActive: true,
    spendCents: 0,
    vaultCents: 0,
  };
  for (const area of model.areas) Object.assign(kid, area.createKidState?.());
  model.kids.push(kid);
  model.runHooks('onKidAdded', kid, await family.listDocuments('cards', { kidId }));
}

export const familyArea = {
  operations: {
    addKid: {
      weight: 1,
      plan: (world) =>
        world.createCommandAction('addKid', KID_INPUT, {
          isAllowed: () => world.model.activeKids.length < 5,
          apply: ({ kidId }) => addKidToModel(world, kidId),
          isResultDeleted: ({ kidId }) => !world.model.activeKids.some(({ id }) => id === kidId),
        }),
    },
    sendToKid: {
      weight: 12,
      choices: KID_TRANSFER_CHOICES,
      plan(world, { kidIndex, amount }) {
        const { model } = world;
        const kid = pickKid(model, kidIndex);
        // Sending all of a large balance would leave most later payouts with nothing to pay from.
        const amountCents = resolveAmount(amount, Math.min(model.familyCents, MAX_SEND_CENTS));
        return world.createCommandAction(
          'sendToKid',
          { kidId: kid.id, amountCents },
          {
            isAllowed: () => kid.isActive && amountCents <= model.familyCents,
            apply: () => model.payKid(kid, amountCents),
          },
        );
      },
    },
    reclaimFromKid: {
      weight: 3,
      choices: KID_TRANSFER_CHOICES,
      plan(world, { kidIndex, amount }) {
        const kid = pickKid(world.model, kidIndex);
        const amountCents = resolveAmount(amount, kid.spendCents);
        return world.createCommandAction(
          'reclaimFromKid',
          { kidId: kid.id, amountCents },
          {
            isAllowed: () => amountCents <= kid.spendCents,
            apply: () => world.model.payKid(kid, -amountCents),
          },
        );
      },
    },
    setTimeZone: {
      weight: 2,
      choices: { timeZone: timeZoneArbitrary },
      plan: (world, input) =>
        world.createCommandAction('setTimeZone', input, {
          apply: () => Object.assign(world.model, input),
        }),
    },
  },
};
