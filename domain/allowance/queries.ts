import type { CollectionQuery } from '../data/query';
import { type Payday, paydaysCollection } from './payday';

export function buildRecentPaydaysQuery(kidId: string, limit: number): CollectionQuery<Payday> {
  return {
    collection: paydaysCollection,
    where: [['kidId', '==', kidId]],
    orderBy: ['day', 'desc'],
    limit,
  };
}
