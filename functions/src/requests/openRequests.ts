import {
  isRequestOpen,
  type KidRequest,
  requestsCollection,
} from '../../../domain/requests/request';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import type { DocumentKey } from '../core/prefetch';

const CLOSED_REQUEST_MESSAGES: Record<KidRequest['status'], string> = {
  pending: 'This request has expired',
  approved: 'A parent already said yes',
  denied: 'A parent already said no',
  cancelled: 'This request was canceled',
};

export function listRequestDocuments({ requestId }: { requestId: string }): DocumentKey[] {
  return [[requestsCollection, requestId]];
}

export async function requireOpenRequest(
  transaction: FamilyTransaction,
  requestId: string,
): Promise<KidRequest> {
  const request = await transaction.require(requestsCollection, requestId);
  if (!isRequestOpen(request, transaction.today)) {
    throw createStateError(CLOSED_REQUEST_MESSAGES[request.status]);
  }
  return request;
}

/** Includes expired requests, because a time zone change can move `today` back and reopen one. */
export async function cancelKidRequests(
  transaction: FamilyTransaction,
  kidId: string,
): Promise<void> {
  const pendingRequests = await transaction.query({
    collection: requestsCollection,
    where: [
      ['kidId', '==', kidId],
      ['status', '==', 'pending'],
    ],
  });
  for (const { id } of pendingRequests) {
    transaction.update(requestsCollection, id, { status: 'cancelled' });
  }
}
