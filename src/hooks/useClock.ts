import { useSyncExternalStore } from 'react';
import type { Day } from '../../domain/calendar/days';
import {
  DEFAULT_TIME_ZONE,
  getDayInTimeZone,
  type Instant,
  truncateToMinute,
} from '../../domain/calendar/timeZones';
import { useServices } from '../context/ServicesContext';
import { selectFamilyFields } from '../store/balancesSlice';
import { useAppSelector } from '../store/store';

/** The current time, to the minute. */
export function useNow(): Instant {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => truncateToMinute(clock.getNow()));
}

/** The family's time zone. It reads the balance cache, so it is cheap enough for list rows. */
export function useTimeZone(): string {
  return useAppSelector((state) => selectFamilyFields(state)?.timeZone ?? DEFAULT_TIME_ZONE);
}

/** The current day in the family's time zone. */
export function useToday(): Day {
  const { clock } = useServices();
  const timeZone = useTimeZone();
  return useSyncExternalStore(clock.subscribe, () => getDayInTimeZone(clock.getNow(), timeZone));
}
