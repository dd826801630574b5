import {
  type RecapSubscription,
  recapSubscriptionsCollection,
} from '../../../domain/recap/subscription';
import { useSession } from '../../context/SessionContext';
import type { QueryResult } from '../queryResult';
import { useDocument } from '../useDocument';

/** `data` is null unless the signed-in parent has subscribed. */
export function useRecapSubscription(): QueryResult<RecapSubscription | null> {
  return useDocument(recapSubscriptionsCollection, useSession().memberId);
}
