import type { CollectionQuery } from '../data/query';
import { type Transfer, transfersCollection } from './transfer';

export const transferHistoryQuery: CollectionQuery<Transfer> = {
  collection: transfersCollection,
  orderBy: ['createdAt', 'desc'],
};

export const pendingLoadsQuery: CollectionQuery<Transfer> = {
  collection: transfersCollection,
  where: [
    ['direction', '==', 'in'],
    ['status', '==', 'pending'],
  ],
  orderBy: ['createdAt', 'asc'],
};

/** Failed and returned loads that no parent has retried or dismissed. */
export const failedLoadsQuery: CollectionQuery<Transfer> = {
  collection: transfersCollection,
  where: [['needsAttention', '==', true]],
  orderBy: ['createdAt', 'desc'],
};
