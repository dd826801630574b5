import { isDeepStrictEqual } from 'node:util';
import { getActivatedCardState } from '../../../domain/cards/card';
import { getPassTerms } from '../../../domain/cards/decision';
import { isRestricted } from '../../../domain/cards/nextSteps';
import { purchasesCollection } from '../../../domain/cards/purchase';
import { kidsCollection } from '../../../domain/family/kid';
import {
  buildLatestPendingRequestsQuery,
  isRequestOpen,
  type KidRequest,
  MAX_OPEN_REQUEST_COUNT,
  requestsCollection,
} from '../../../domain/requests/request';
import { describeRequestSubject, summarizeRequest } from '../../../domain/requests/requestText';
import { notifyParents } from '../alerts/notify';
import { resolveIdenticalDeclines } from '../cards/declines';
import { listLimitsDocuments, loadSpendingState } from '../cards/spendingState';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import type { PrefetchTarget } from '../core/prefetch';
import { generateKidRecordId } from '../core/recordIds';
import { listRequestDocuments, requireOpenRequest } from './openRequests';

type RequestFields = Pick<KidRequest, 'kidId' | 'amountCents' | 'passTerms' | 'category' | 'note'>;

function listPrefetchTargets(input: { kidId: string; purchaseId?: string }): PrefetchTarget[] {
  const query = buildLatestPendingRequestsQuery(input.kidId);
  return input.purchaseId ? [query, [purchasesCollection, input.purchaseId]] : [query];
}

async function assertCanCreateRequest(
  transaction: FamilyTransaction,
  { kidId, amountCents, passTerms }: RequestFields,
): Promise<void> {
  const pendingRequests = await transaction.query(buildLatestPendingRequestsQuery(kidId));
  const openRequests = pendingRequests.filter((other) => isRequestOpen(other, transaction.today));
  const isDuplicate = openRequests.some(
    (other) => other.amountCents === amountCents && isDeepStrictEqual(other.passTerms, passTerms),
  );
  if (isDuplicate)
    throw createStateError('You already asked for this. Wait for a parent to answer');
  if (openRequests.length >= MAX_OPEN_REQUEST_COUNT) {
    throw createStateError(
      `You can ask for ${MAX_OPEN_REQUEST_COUNT} things at a time. Wait for an answer, or cancel one`,
    );
  }
}

async function createRequest(
  transaction: FamilyTransaction,
  { purchaseId, ...fields }: RequestFields & { purchaseId?: string },
): Promise<{ requestId: string }> {
  const purchase = purchaseId ? await transaction.require(purchasesCollection, purchaseId) : null;
  await assertCanCreateRequest(transaction, fields);
  // Otherwise a parent could both fix the decline and approve the request.
  if (purchase) await resolveIdenticalDeclines(transaction, purchase);

  const kid = await transaction.require(kidsCollection, fields.kidId);
  const request = transaction.set(requestsCollection, {
    ...fields,
    id: generateKidRecordId(kid.id),
    status: 'pending',
    reply: '',
    day: transaction.today,
    createdAt: transaction.now,
  });
  notifyParents(transaction, {
    title: `${kid.firstName} wants ${describeRequestSubject(request)}`,
    body: summarizeRequest(request),
    refType: 'request',
    refId: request.id,
  });
  return { requestId: request.id };
}

export const requestMoney = defineCommand('requestMoney', {
  roles: ['kid'],
  prefetch: listPrefetchTargets,
  execute: (transaction, input) =>
    createRequest(transaction, { ...input, passTerms: null, category: null }),
});

export const requestPass = defineCommand('requestPass', {
  roles: ['kid'],
  prefetch: (input) => [...listLimitsDocuments(input), ...listPrefetchTargets(input)],
  async execute(transaction, { channel, merchant, ...fields }) {
    const { kidId, amountCents, category } = fields;
    const state = await loadSpendingState(transaction, kidId);
    const cardState = getActivatedCardState(state.kid);
    if (cardState === 'locked') throw createStateError('Ask a parent to unlock your card first');

    const attempt = { amountCents, category, channel, merchant, cardState };
    const passTerms = getPassTerms(attempt, state.limits);
    if (!passTerms) throw createStateError('The card never works there, even with a pass');
    if (!isRestricted(attempt, state)) throw createStateError("You don't need a pass for this");
    return createRequest(transaction, { ...fields, passTerms });
  },
});

export const cancelRequest = defineCommand('cancelRequest', {
  roles: ['kid'],
  prefetch: listRequestDocuments,
  async execute(transaction, { requestId }) {
    await requireOpenRequest(transaction, requestId);
    transaction.update(requestsCollection, requestId, { status: 'cancelled' });
  },
});
