import { describeEntry } from '../activity/entryText';
import type { LedgerEntry } from '../ledger/entry';

export interface AttributionContext {
  viewerId: string;
  parentNamesById: Record<string, string>;
}

/**
 * Names the parent behind `entry`, to follow "by": "you", "Sam" or "a former parent". Undefined
 * for an automatic entry, a kid's own, and one by a family's only parent.
 */
function getActingParentName(
  { actorId, kidId, trigger }: LedgerEntry,
  { viewerId, parentNamesById }: AttributionContext,
): string | undefined {
  if (actorId === null || actorId === kidId || trigger) return undefined;

  const parentName = parentNamesById[actorId];
  if (parentName === undefined) return 'a former parent';
  if (Object.keys(parentNamesById).length === 1) return undefined;
  return actorId === viewerId ? 'you' : parentName;
}

/** Returns the title of `entry`, and the acting parent unless that title already names them. */
export function attributeEntry(
  entry: LedgerEntry,
  context: AttributionContext,
): { title: string; attribution?: string } {
  const { title } = describeEntry(entry);
  const parentName = getActingParentName(entry, context);
  if (!parentName) return { title };
  if (entry.kind === 'to_kid' && !entry.description) return { title: `Sent by ${parentName}` };
  return { title, attribution: `${entry.kind === 'chore' ? 'Approved by' : 'By'} ${parentName}` };
}
