import { type Day, getLaterDay } from '../../../domain/calendar/days';
import { isAwayOn } from '../../../domain/chores/awayPeriods';
import type { Chore } from '../../../domain/chores/chore';
import { listSubmittableChores, listUpcomingChores } from '../../../domain/chores/displayStatus';
import { type ChoreOffer, claimableSeriesQuery, listOffers } from '../../../domain/chores/offers';
import {
  buildSubmittedChoresQuery,
  buildUnsubmittedChoresQuery,
} from '../../../domain/chores/queries';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useCollection } from '../useCollection';
import { useKids } from '../useFamily';

export interface ActiveChores {
  submittable: Chore[];
  submitted: Chore[];
  upcoming: Chore[];
  /** Chores whose kid is away today or, for an upcoming chore, on its first day. */
  suspended: Chore[];
  offers: ChoreOffer[];
  /** The `offers` that can be claimed today. */
  claimableOffers: ChoreOffer[];
}

/** The chores that are neither approved nor expired. A null `kidId` selects every kid. */
export function useActiveChores(kidId: string | null): QueryResult<ActiveChores> {
  const today = useToday();
  const query = combineQueries({
    kids: useKids(),
    submitted: useCollection(buildSubmittedChoresQuery(kidId)),
    unsubmitted: useCollection(buildUnsubmittedChoresQuery(kidId)),
    claimableSeries: useCollection(claimableSeriesQuery),
  });

  return mapQuery(query, ({ kids, submitted, unsubmitted, claimableSeries }) => {
    const isKidAway = (id: string | null, day: Day): boolean =>
      kids.some((kid) => kid.id === id && isAwayOn(kid.choreSettings.awayPeriods, day));
    const isSuspended = (chore: Chore): boolean =>
      isKidAway(chore.kidId, getLaterDay(chore.firstDay, today));

    const submittable = listSubmittableChores(unsubmitted, today);
    const upcoming = listUpcomingChores(unsubmitted, today);
    const offers = listOffers(claimableSeries, today);
    return {
      submittable: submittable.filter((chore) => !isSuspended(chore)),
      submitted,
      upcoming: upcoming.filter((chore) => !isSuspended(chore)),
      suspended: [...submittable, ...upcoming].filter(isSuspended),
      offers,
      claimableOffers: isKidAway(kidId, today)
        ? []
        : offers.filter(({ firstDay }) => firstDay <= today),
    };
  });
}
