import { createChanceArbitrary, indexArbitrary, pickItem, pickKid } from '../harness/choices';
import { listDifferences } from '../harness/invariants';

/** Uses the issuer's names: a card that is not activated yet is `inactive`. */
export function getCardState({ kid, isActivated, isCancelled }) {
  if (isCancelled || !kid.isActive) return 'cancelled';
  if (!isActivated) return 'inactive';
  return kid.isLocked ? 'locked' : 'active';
}

/** Picks among the cards that the issuer has received an order for, optionally of one `kid`. */
export function pickIssuedCard({ backend, model }, index, kid) {
  const issuedIds = Object.values(backend.issuer.state.cards).map(({ cardId }) => cardId);
  const issuedCards = model.cards.filter(
    (card) => issuedIds.includes(card.id) && (!kid || card.kid === kid),
  );
  return pickItem(issuedCards, index, (card) => ['active', 'locked'].includes(getCardState(card)));
}

function addCard(model, kid, { id, type }) {
  model.cards.push({ id, kid, type, isActivated: type === 'virtual', isCancelled: false });
}

export const cardsArea = {
  createState: () => ({ cards: [] }),
  createKidState: () => ({ isLocked: false }),
  onKidAdded(model, kid, cardDocuments) {
    for (const type of ['virtual', 'physical'])
      addCard(
        model,
        kid,
        cardDocuments.find((card) => card.type === type),
      );
  },
  operations: {
    setCardLock: {
      weight: 6,
      choices: {
        kidIndex: indexArbitrary,
        locked: createChanceArbitrary(20),
        isByKid: createChanceArbitrary(25),
      },
      plan(world, { kidIndex, locked, isByKid }) {
        const kid = pickKid(world.model, kidIndex);
        return world.createCommandAction(
          'setCardLock',
          { kidId: kid.id, locked },
          {
            member: isByKid ? kid.member : undefined,
            isAllowed: () => kid.isActive && (locked || !isByKid),
            apply: () => Object.assign(kid, { isLocked: locked }),
          },
        );
      },
    },
    activateCard: {
      weight: 2,
      choices: { index: indexArbitrary },
      async plan(world, { index }) {
        const isInactive = (card) => getCardState(card) === 'inactive';
        const card = pickItem(world.model.cards, index, isInactive);
        const last4 = card && (await world.family.getDocument('activationCodes', card.id))?.last4;
        if (!last4) return null;
        return world.createCommandAction(
          'activateCard',
          { cardId: card.id, last4 },
          {
            isAllowed: () => isInactive(card),
            apply: () => Object.assign(card, { isActivated: true }),
          },
        );
      },
    },
    replaceCard: {
      weight: 2,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const card = pickItem(world.model.cards, index);
        return world.createCommandAction(
          'replaceCard',
          { cardId: card.id },
          {
            isAllowed: () => getCardState(card) !== 'cancelled',
            apply({ cardId }) {
              card.isCancelled = true;
              addCard(world.model, card.kid, { id: cardId, type: card.type });
            },
          },
        );
      },
    },
  },
  invariants: {
    "the issuer has each card's current state": ({ backend, model }) =>
      listDifferences(
        Object.values(backend.issuer.state.cards).map(({ cardId, state }) => `${cardId} ${state}`),
        model.cards.map((card) => `${card.id} ${getCardState(card)}`),
      ),
  },
};
