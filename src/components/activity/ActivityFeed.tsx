import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { ActivityFilter, ActivityScope } from '../../../domain/activity/queries';
import { useActivity } from '../../hooks/activity/useActivity';
import { ChoiceChips, type ChoiceOption } from '../ChoiceChips';
import { DayList } from '../DayList';
import { Placeholder } from '../Placeholder';
import { QueryView } from '../QueryView';
import { ActivityRow } from './ActivityRow';

const FILTER_OPTIONS: ChoiceOption<ActivityFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'card', label: 'Card' },
  { value: 'chores', label: 'Chores' },
  { value: 'allowance', label: 'Allowance' },
  { value: 'vault', label: 'Vault' },
  { value: 'transfers', label: 'Transfers' },
];

export const EMPTY_ACTIVITY_MESSAGES: Record<ActivityFilter, string> = {
  all: 'Money that is earned, saved or spent shows up here.',
  card: 'Purchases and refunds show up here once a card is used.',
  chores: 'A reward shows up here when its chore is approved.',
  allowance: 'Allowance shows up here on payday.',
  vault: 'Money moved in or out of the vault shows up here.',
  transfers: 'Money that a parent moves shows up here.',
};

function ActivityList(scope: ActivityScope): ReactElement {
  const { query, paging } = useActivity(scope);
  return (
    <QueryView query={query} loadingRowCount={6}>
      {(items) => (
        <DayList
          items={items}
          paging={paging}
          getKey={(item) => item.entry.id}
          getDay={(item) => item.entry.day}
          renderItem={(item) => <ActivityRow item={item} />}
          placeholder={
            <Placeholder
              icon="receipt-long"
              title="Nothing here yet"
              message={EMPTY_ACTIVITY_MESSAGES[scope.filter]}
            />
          }
        />
      )}
    </QueryView>
  );
}

/** The filterable activity of one kid, or of the whole family when `kidId` is null. */
export function ActivityFeed({ kidId }: Pick<ActivityScope, 'kidId'>): ReactElement {
  const [filter, setFilter] = useState<ActivityFilter>('all');
  return (
    <View className="flex-1 gap-3">
      <ChoiceChips
        label="Kind of activity"
        isScrollable
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
      />
      {/* The key resets the page count and the scroll offset when the scope changes. */}
      <ActivityList key={`${kidId}:${filter}`} kidId={kidId} filter={filter} />
    </View>
  );
}
