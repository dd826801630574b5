import type { Kid } from '../../../domain/family/kid';
import {
  type MilestoneProgress,
  milestoneProgressCollection,
} from '../../../domain/milestones/progress';
import type { QueryResult } from '../queryResult';
import { useDocument } from '../useDocument';

/** `data` is null while the kid's milestones are disabled. */
export function useMilestoneProgress(kid: Kid): QueryResult<MilestoneProgress | null> {
  return useDocument(milestoneProgressCollection, kid.milestonesEnabled ? kid.id : null);
}
