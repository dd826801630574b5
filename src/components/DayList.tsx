import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type DayRow, listDayRows } from '../../domain/activity/dayRows';
import { formatRelativeDay } from '../../domain/calendar/dayLabels';
import type { Day } from '../../domain/calendar/days';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useToday } from '../hooks/useClock';
import type { Paging } from '../hooks/usePagedCollection';
import { NextPageButton } from './NextPageButton';
import { Section } from './Section';

interface DayCellProps {
  row: DayRow<unknown>;
  today: Day;
  children: ReactNode;
}

/** One row's part of its day's panel. Cells are recycled, so no view can wrap a whole day. */
function DayCell({ row, today, children }: DayCellProps): ReactElement {
  const topClasses = row.isFirstOfDay ? 'rounded-t-3xl border-t pt-1.5' : '';
  const bottomClasses = row.isLastOfDay ? 'mb-4 rounded-b-3xl border-b pb-1.5' : '';
  const panelPart = (
    <View className={`border-x border-border bg-surface px-3.5 ${topClasses} ${bottomClasses}`}>
      {children}
    </View>
  );
  if (!row.isFirstOfDay) return panelPart;
  return <Section title={formatRelativeDay(row.day, today)}>{panelPart}</Section>;
}

interface DayListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  getDay: (item: Item) => Day;
  renderItem: (item: Item) => ReactElement;
  /** Shown when `items` is empty. */
  placeholder: ReactElement;
  header?: ReactElement;
  paging?: Paging;
}

/** A virtualized list with one titled panel a day. It needs a non-scrolling `Screen`. */
export function DayList<Item>(props: DayListProps<Item>): ReactElement {
  const { items, getKey, getDay, renderItem, placeholder, header, paging } = props;
  const today = useToday();
  const paddingBottom = useBottomClearance();

  return (
    <FlashList
      data={listDayRows(items, getDay)}
      keyExtractor={(row) => getKey(row.item)}
      getItemType={(row) => (row.isFirstOfDay ? 'titled' : 'untitled')}
      renderItem={({ item: row }) => (
        <DayCell row={row} today={today}>
          {renderItem(row.item)}
        </DayCell>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={paging?.hasNextPage ? null : placeholder}
      ListFooterComponent={paging && <NextPageButton paging={paging} />}
      onEndReached={paging?.loadNextPage}
      // The default would insert a new first row above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
