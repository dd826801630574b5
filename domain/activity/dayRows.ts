import type { Day } from '../calendar/days';

export interface DayRow<Item> {
  item: Item;
  day: Day;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** Marks the day boundaries in the sorted `items`, and keeps them flat for a virtualized list. */
export function listDayRows<Item>(
  items: readonly Item[],
  getDay: (item: Item) => Day,
): DayRow<Item>[] {
  const datedItems = items.map((item) => ({ item, day: getDay(item) }));
  return datedItems.map(({ item, day }, index) => ({
    item,
    day,
    isFirstOfDay: datedItems[index - 1]?.day !== day,
    isLastOfDay: datedItems[index + 1]?.day !== day,
  }));
}
