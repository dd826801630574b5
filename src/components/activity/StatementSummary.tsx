import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getMonth } from '../../../domain/calendar/days';
import { formatCents, formatSignedCents } from '../../../domain/money/cents';
import type { StatementScope } from '../../../domain/statements/queries';
import type { Statement } from '../../../domain/statements/statement';
import { useShareExport } from '../../hooks/activity/useShareExport';
import { useToday } from '../../hooks/useClock';
import { CommandButton } from '../CommandButton';
import { DetailRow } from '../DetailRow';
import { Panel } from '../Panel';

interface StatementSummaryProps {
  scope: StatementScope;
  statement: Statement;
}

export function StatementSummary({ scope, statement }: StatementSummaryProps): ReactElement {
  const shareExport = useShareExport();
  const isCurrentMonth = scope.month === getMonth(useToday());

  return (
    <>
      <Panel>
        <DetailRow label="Opening balance" value={formatCents(statement.openingCents)} />
        <DetailRow
          label="Money in"
          value={formatSignedCents(statement.creditCents)}
          tone="success"
        />
        <DetailRow label="Money out" value={formatSignedCents(statement.debitCents)} />
        <View className="h-px bg-border" />
        <DetailRow
          label={isCurrentMonth ? 'Closing balance so far' : 'Closing balance'}
          value={formatCents(statement.closingCents)}
        />
      </Panel>
      <View className="gap-1">
        <CommandButton
          command="exportStatement"
          input={scope}
          label="Share as CSV"
          icon="ios-share"
          onSuccess={shareExport}
        />
        <CommandButton
          command="exportFamilyData"
          input={{}}
          label="Export all family data"
          variant="plain"
          size="compact"
          onSuccess={shareExport}
        />
      </View>
    </>
  );
}
