import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatEntryDescription } from '../../../domain/activity/entryText';
import { formatCents, formatSignedCents } from '../../../domain/money/cents';
import type { StatementScope } from '../../../domain/statements/queries';
import {
  ACCOUNT_LABELS,
  type BalanceAccount,
  listBalanceAccounts,
  type StatementLine,
} from '../../../domain/statements/statement';
import { useKidNames } from '../../hooks/activity/useKidNames';
import { useStatement } from '../../hooks/activity/useStatement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DayList } from '../DayList';
import { ListRow } from '../ListRow';
import { Placeholder } from '../Placeholder';
import { QueryView } from '../QueryView';
import { SegmentedTabs } from '../SegmentedTabs';
import { StatementSummary } from './StatementSummary';

function StatementRow({ line, kidName }: { line: StatementLine; kidName?: string }): ReactElement {
  const navigation = useAppNavigation();
  const { entry, amountCents, balanceCents } = line;
  const balanceLabel = `Balance ${formatCents(balanceCents)}`;
  return (
    <ListRow
      title={formatEntryDescription(entry)}
      subtitle={kidName ? `${kidName} · ${balanceLabel}` : balanceLabel}
      value={formatSignedCents(amountCents)}
      valueTone={amountCents > 0 ? 'success' : 'foreground'}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    />
  );
}

export function StatementView({ scope }: { scope: StatementScope }): ReactElement {
  const [kidAccount, setKidAccount] = useState<BalanceAccount>('spend');
  const account = scope.kidId === null ? 'family' : kidAccount;
  const accountOptions = listBalanceAccounts(scope.kidId).map((value) => ({
    value,
    label: ACCOUNT_LABELS[value],
  }));
  const query = useStatement(scope, account);
  const entries = query.data?.lines.map((line) => line.entry);
  const kidNames = useKidNames(scope.kidId, entries);

  return (
    <QueryView query={query} loadingRowCount={4}>
      {(statement) => (
        <DayList
          key={`${scope.kidId}:${scope.month}`}
          items={statement.lines}
          getKey={(line) => line.entry.id}
          getDay={(line) => line.entry.day}
          renderItem={(line) => (
            <StatementRow line={line} kidName={kidNames.get(line.entry.kidId)} />
          )}
          header={
            <View className="gap-3 pb-2">
              {accountOptions.length > 1 && (
                <SegmentedTabs
                  label="Account"
                  options={accountOptions}
                  value={account}
                  onChange={setKidAccount}
                />
              )}
              <StatementSummary scope={scope} statement={statement} />
            </View>
          }
          placeholder={
            <Placeholder
              icon="receipt-long"
              title="No money moved"
              message="Pick another month to see its activity."
            />
          }
        />
      )}
    </QueryView>
  );
}
