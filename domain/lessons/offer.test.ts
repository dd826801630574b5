import { createLedgerEntry } from '../../test/support/createLedgerEntry';
import { createLessonRecords } from '../../test/support/createLessonRecords';
import { findOfferedLessonId } from './offer';
import { addLessonOutcome, createEmptyProgress } from './progress';

const TODAY = '2027-01-11';
const YESTERDAY = '2027-01-10';
const NO_PROGRESS = createEmptyProgress('ava');
const PAYDAY = createLedgerEntry('allowance', 1000, { sourceId: 'payday' });
const DECLINE = createLedgerEntry('decline', 0, { decline: { attemptedCents: 500 } });
const GOAL = { name: 'Bike', targetCents: 5000, savedCents: 0, createdAt: '2027-01-11T17:00:00Z' };
const HOLD = {
  day: TODAY,
  authorizedCents: 800,
  reversedCents: 0,
  clearedCents: 0,
  holdClosedBy: null,
};
const MONTHLY_CHARGES = ['2026-12-10', YESTERDAY].map((day) => ({
  day,
  purchaseId: day,
  amountCents: 599,
  channel: 'online',
}));

function findOffer(records, progress = NO_PROGRESS, sourceId = undefined) {
  return findOfferedLessonId(createLessonRecords(records), progress, sourceId);
}

function createProgress(lessonId, outcome, today) {
  return addLessonOutcome(NO_PROGRESS, { lessonId, outcome, today });
}

test.each([
  ['earning', { entries: [createLedgerEntry('chore', 200)] }],
  ['payday', { entries: [PAYDAY] }],
  ['goal', { goals: [GOAL] }],
  ['interest', { entries: [createLedgerEntry('interest', 12)] }],
  ['card', { entries: [createLedgerEntry('purchase', 400)] }],
  ['tips_and_tax', { entries: [createLedgerEntry('purchase_increase', 200)] }],
  [
    'repeating_charge',
    { merchantHistories: [{ merchant: 'TuneStream', charges: MONTHLY_CHARGES }] },
  ],
  ['pending_hold', { pendingPurchases: [HOLD] }],
  ['decline', { entries: [DECLINE] }],
  ['refund', { entries: [createLedgerEntry('refund', 400)] }],
  ['card_safety', { kid: { cardLocked: true, spendCents: 500 } }],
])('offers %s after its event', (expectedLessonId, records) => {
  expect(findOffer(records)).toBe(expectedLessonId);
});

test.each([
  ['gaming', 'needs_and_wants'],
  ['transport', null],
])('after the card lesson, a %s purchase offers %s', (category, expectedLessonId) => {
  const entries = [createLedgerEntry('purchase', 400, { category })];

  expect(findOffer({ entries }, createProgress('card', 'completed', YESTERDAY))).toBe(
    expectedLessonId,
  );
});

test('offers nothing without an event', () => {
  expect(findOffer({ kid: { spendCents: 500 } })).toBeNull();
});

test('offers nothing for a goal that has been reached', () => {
  expect(findOffer({ goals: [{ ...GOAL, savedCents: GOAL.targetCents }] })).toBeNull();
});

test.each([
  ['2027-01-08', 'payday'],
  ['2027-01-07', null],
])('a payday on %s offers %s', (day, expectedLessonId) => {
  expect(findOffer({ entries: [{ ...PAYDAY, day }] })).toBe(expectedLessonId);
});

test('a decline has priority over a later payday', () => {
  expect(findOffer({ entries: [PAYDAY, DECLINE] })).toBe('decline');
});

test('a sourceId restricts the offer to that record', () => {
  expect(findOffer({ entries: [PAYDAY, DECLINE] }, NO_PROGRESS, 'payday')).toBe('payday');
});

describe.each(['completed', 'dismissed'])('after a lesson is %s', (outcome) => {
  test('nothing else is offered that day', () => {
    const progress = createProgress('decline', outcome, TODAY);

    expect(findOffer({ entries: [PAYDAY, DECLINE] }, progress)).toBeNull();
  });

  test('it is not offered on a later day', () => {
    const progress = createProgress('decline', outcome, YESTERDAY);

    expect(findOffer({ entries: [PAYDAY, DECLINE] }, progress)).toBe('payday');
  });
});

test('repeating a lesson lists it once', () => {
  const outcome = { lessonId: 'goal', outcome: 'completed', today: TODAY };

  const progress = addLessonOutcome(addLessonOutcome(NO_PROGRESS, outcome), outcome);

  expect(progress.completedLessonIds).toEqual(['goal']);
});
