import {
  buildCurrentCardsQuery,
  cardsCollection,
  getActivatedCardState,
} from '../../../domain/cards/card';
import { requiresParentPin } from '../../../domain/cards/reveal';
import { kidsCollection } from '../../../domain/family/kid';
import { notifyParents } from '../alerts/notify';
import { verifyOwnPin, verifyParentPinOnKidDevice } from '../auth/verifyPin';
import { defineCommand, defineCommandWithResponder } from '../core/command';
import { CommandError, createFieldError, createStateError } from '../core/errors';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { requireProvider } from '../core/runtime';
import { activationCodesCollection } from './activationCodes';
import { orderCard } from './cardOrders';
import { changeCardState, setKidCardLock } from './cardState';

const ACTIVATION_ATTEMPTS_PER_CARD: RateLimit = {
  name: 'activationAttemptsPerCard',
  maxAttemptCount: 10,
  windowMinutes: 60,
  message: 'Too many tries. Check the card and try again in an hour',
};

export const setCardLock = defineCommand('setCardLock', {
  roles: ['parent', 'kid'],
  providers: ['cardIssuer'],
  prefetch: ({ kidId }) => [buildCurrentCardsQuery(kidId)],
  async execute(transaction, { kidId, locked }, { session }) {
    if (session.role === 'kid' && !locked) {
      throw new CommandError('permission-denied', 'Ask a parent to unlock your card');
    }
    const kid = await transaction.require(kidsCollection, kidId);
    if (kid.cardLocked === locked) return;

    await setKidCardLock(transaction, kidId, locked);
    if (session.role === 'kid') {
      notifyParents(transaction, {
        title: `${kid.firstName} locked their card`,
        body: 'It stays locked until a parent unlocks it.',
        refType: 'kid',
        refId: kidId,
      });
    }
  },
});

export const activateCard = defineCommand('activateCard', {
  roles: ['parent', 'kid'],
  providers: ['cardIssuer'],
  prefetch: ({ cardId }) => [
    [cardsCollection, cardId],
    [activationCodesCollection, cardId],
  ],
  async prepare({ runtime, reader }, { cardId }) {
    await reader.require(cardsCollection, cardId);
    await consumeRateLimit(runtime, ACTIVATION_ATTEMPTS_PER_CARD, cardId);
  },
  async execute(transaction, { cardId, last4 }) {
    const card = await transaction.require(cardsCollection, cardId);
    if (card.state !== 'ordered') throw createStateError("This card isn't waiting to be activated");
    const activationCode = await transaction.get(activationCodesCollection, cardId);
    if (activationCode?.last4 !== last4) {
      throw createFieldError('last4', "Those digits don't match this card");
    }

    const kid = await transaction.require(kidsCollection, card.kidId);
    changeCardState(transaction, cardId, getActivatedCardState(kid));
    transaction.update(cardsCollection, cardId, { last4 });
    transaction.delete(activationCodesCollection, cardId);
  },
});

export const replaceCard = defineCommand('replaceCard', {
  roles: ['parent'],
  rateLimit: {
    maxAttemptCount: 20,
    windowMinutes: 24 * 60,
    message: 'Too many cards were replaced. Lock the card, and try again tomorrow',
  },
  providers: ['cardIssuer'],
  async execute(transaction, { cardId }) {
    const card = await transaction.require(cardsCollection, cardId);
    if (card.state === 'cancelled') throw createStateError('This card was already canceled');

    const kid = await transaction.require(kidsCollection, card.kidId);
    changeCardState(transaction, cardId, 'cancelled');
    return { cardId: await orderCard(transaction, kid, card.type) };
  },
});

export const revealCard = defineCommandWithResponder('revealCard', {
  roles: ['parent', 'kid'],
  providers: ['cardIssuer'],
  isReadOnly: true,
  async respond(context, { cardId, pin }) {
    const { runtime, reader, session } = context;
    const { kidId, state, issuerCardRef } = await reader.require(cardsCollection, cardId);
    if (issuerCardRef === null || state === 'ordered' || state === 'cancelled') {
      throw createStateError("This card isn't active");
    }

    const kid = await reader.require(kidsCollection, kidId);
    const needsParentPin = requiresParentPin(session.role, kid, reader.today);
    if (needsParentPin) await verifyParentPinOnKidDevice(context, pin);
    else await verifyOwnPin(context, pin);

    return requireProvider(runtime, 'cardIssuer').getCardCredentials({ issuerCardRef });
  },
});
