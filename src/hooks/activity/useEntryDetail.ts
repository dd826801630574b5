import { transfersCollection } from '../../../domain/bank/transfer';
import { purchasesCollection } from '../../../domain/cards/purchase';
import { parentsCollection } from '../../../domain/family/parent';
import type { LedgerEntry } from '../../../domain/ledger/entry';
import {
  type EntryStatus,
  getActorName,
  getEntryStatus,
} from '../../../domain/activity/entryDetail';
import { useSession } from '../../context/SessionContext';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useDocument } from '../useDocument';
import { useKid } from '../useFamily';

interface EntryDetail {
  status: EntryStatus;
  actorName: string;
  /** Set only for a parent. */
  kidName?: string;
}

export function useEntryDetail(entry: LedgerEntry): QueryResult<EntryDetail> {
  const { role, memberId } = useSession();
  const isParent = role === 'parent';
  const sourceId = entry.sourceId ?? null;
  const records = combineQueries({
    kid: useKid(entry.kidId),
    parent: useDocument(parentsCollection, isParent ? entry.actorId : null),
    purchase: useDocument(purchasesCollection, entry.kind === 'purchase' ? sourceId : null),
    transfer: useDocument(transfersCollection, entry.kidId === null ? sourceId : null),
  });

  return mapQuery(records, ({ kid, parent, purchase, transfer }) => ({
    status: getEntryStatus(entry, purchase ?? transfer),
    actorName: getActorName(entry, { viewerId: memberId, kid, parent }),
    kidName: isParent ? kid?.firstName : undefined,
  }));
}
