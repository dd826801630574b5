import { type ReactElement, useState } from 'react';
import type { Family } from '../../../domain/family/family';
import { useSetupProgress } from '../../hooks/home/useSetupProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { LoadMoneySheet } from '../bank/LoadMoneySheet';
import { ListRow, type RowLabelProps } from '../ListRow';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';

interface SetupStepProps extends RowLabelProps {
  isComplete: boolean;
  onPress: () => void;
}

function SetupStep({ isComplete, ...rowProps }: SetupStepProps): ReactElement {
  if (isComplete)
    return <ListRow icon="check" tone="success" title={rowProps.title} subtitle="Done" />;
  return <ListRow {...rowProps} />;
}

/** Guides a new family. It renders nothing once the family has made a load and has a kid. */
export function SetupSection({ family }: { family: Family }): ReactElement | null {
  const navigation = useAppNavigation();
  const [isLoadSheetOpen, setIsLoadSheetOpen] = useState(false);
  const query = useSetupProgress(family);
  if (!query) return null;

  return (
    <Section title="Get started">
      <QueryView query={query} loadingRowCount={3}>
        {({ hasBankAccount, hasLoad, hasKid }) => (
          <Panel>
            <SetupStep
              icon="account-balance"
              title="Link your bank"
              subtitle="Connect your checking account"
              isComplete={hasBankAccount}
              onPress={() => navigation.navigate('LinkBank')}
            />
            <SetupStep
              icon="payments"
              title="Make your first load"
              subtitle="It pays for chores and allowances"
              isComplete={hasLoad}
              onPress={() => setIsLoadSheetOpen(true)}
            />
            <SetupStep
              icon="person-add"
              title="Add your first kid"
              subtitle="They get a card of their own"
              isComplete={hasKid}
              onPress={() => navigation.navigate('AddKid')}
            />
          </Panel>
        )}
      </QueryView>
      {isLoadSheetOpen && <LoadMoneySheet onClose={() => setIsLoadSheetOpen(false)} />}
    </Section>
  );
}
