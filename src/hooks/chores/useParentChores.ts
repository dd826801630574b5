import type { ChoreFields } from '../../../domain/chores/commands';
import { buildPausedSeriesQuery } from '../../../domain/chores/queries';
import type { ChoreSeries } from '../../../domain/chores/series';
import { listChoreSuggestions } from '../../../domain/chores/suggestions';
import type { Kid } from '../../../domain/family/kid';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';
import { useKids } from '../useFamily';
import { type ActiveChores, useActiveChores } from './useActiveChores';

const MIN_SUGGESTION_COUNT = 3;

export interface KidChoreSuggestion {
  kid: Kid;
  fields: ChoreFields;
}

interface ParentChores extends ActiveChores {
  /** The kids that `kidId` selects. */
  kids: Kid[];
  pausedSeries: ChoreSeries[];
  suggestions: KidChoreSuggestion[];
}

/** The data of a parent's chore list. A null `kidId` selects every kid. */
export function useParentChores(kidId: string | null): QueryResult<ParentChores> {
  const today = useToday();
  const query = combineQueries({
    allKids: useKids(),
    chores: useActiveChores(kidId),
    pausedSeries: useCollection(buildPausedSeriesQuery(kidId)),
  });

  return mapQuery(query, ({ allKids, chores, pausedSeries }) => {
    const kids = allKids.filter((kid) => kidId === null || kid.id === kidId);
    const assignedChores = [
      ...chores.submittable,
      ...chores.submitted,
      ...chores.upcoming,
      ...chores.suspended,
      ...chores.offers,
      ...pausedSeries,
    ];
    const suggestions: KidChoreSuggestion[] = [];
    for (const kid of kids) {
      const assignedTitles = assignedChores
        .filter((chore) => chore.kidId === kid.id || chore.kidId === null)
        .map((chore) => chore.title);
      // Siblings of a similar age would otherwise all get the same suggestion.
      const suggestedTitles = suggestions.map(({ fields }) => fields.title);
      const kidSuggestions = listChoreSuggestions([kid], today, [
        ...assignedTitles,
        ...suggestedTitles,
      ])
        .slice(0, Math.ceil(MIN_SUGGESTION_COUNT / kids.length))
        .map((fields) => ({ kid, fields }));
      suggestions.push(...kidSuggestions);
    }
    return { ...chores, kids, pausedSeries, suggestions };
  });
}
