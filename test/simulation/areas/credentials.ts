import assert from 'node:assert/strict';
import { PARENT_EMAIL, PARENT_PIN } from '../../backend/support/inputs';
import { createChanceArbitrary, indexArbitrary } from '../harness/choices';
import { getCardState, pickIssuedCard } from './cards';

const PHONE = '+15185550142';
const WRONG_PIN = '9051';
/** A concurrent duplicate would issue a second code, which replaces the first. */
const CODE_REQUEST = { hasNoRefId: true, isFollowedAtOnce: true };

/** Sends `input` twice, under two refIds. Its code must work only the first time. */
function* submitCodeTwice(world, name, input) {
  yield world.createCommandAction(name, input, { consumesCode: true, isFollowedAtOnce: true });
  yield world.createCommandAction(name, input, { isAllowed: () => false });
}

/** The new PIN is always the old one, which the other areas use. */
export const credentialsArea = {
  operations: {
    changePin: {
      weight: 1,
      choices: { isPinWrong: createChanceArbitrary(25) },
      *planSequence(world, { isPinWrong }) {
        const planChange = (currentPin) =>
          world.createCommandAction(
            'changePin',
            { currentPin, newPin: PARENT_PIN },
            { isAllowed: () => currentPin === PARENT_PIN },
          );
        if (isPinWrong) yield planChange(WRONG_PIN);
        yield planChange(PARENT_PIN);
      },
    },
    resetPin: {
      weight: 1,
      commandNames: ['requestPinReset', 'resetPin'],
      *planSequence(world) {
        yield world.createCommandAction('requestPinReset', {}, CODE_REQUEST);
        const code = world.backend.mail.getLatestCode(PARENT_EMAIL);
        yield* submitCodeTwice(world, 'resetPin', { code, newPin: PARENT_PIN });
      },
    },
    confirmPhone: {
      weight: 1,
      commandNames: ['requestPhoneCode', 'confirmPhone'],
      *planSequence(world) {
        yield world.createCommandAction('requestPhoneCode', { phone: PHONE }, CODE_REQUEST);
        const code = world.backend.sms.getLatestCode(PHONE);
        yield* submitCodeTwice(world, 'confirmPhone', { phone: PHONE, code });
      },
    },
    /** A sequence, because a racing cancellation can follow its read and precede its response. */
    revealCard: {
      weight: 1,
      choices: { index: indexArbitrary },
      async *planSequence(world, { index }) {
        const card = pickIssuedCard(world, index);
        if (!card) return;
        // Null while a crashed card order awaits its retry.
        const { issuerCardRef } = await world.family.getDocument('cards', card.id);
        yield world.createCommandAction(
          'revealCard',
          { cardId: card.id, pin: PARENT_PIN },
          {
            isReadOnly: true,
            isAllowed: () =>
              issuerCardRef !== null && ['active', 'locked'].includes(getCardState(card)),
            apply: (result) =>
              assert.deepEqual(result, world.backend.issuer.getCard(card.id).credentials),
          },
        );
      },
    },
  },
};
