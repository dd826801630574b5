import { type ReactElement, useState } from 'react';
import { activeBankAccountsQuery } from '../../../domain/bank/bankAccount';
import type { Family } from '../../../domain/family/family';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCollection } from '../../hooks/useCollection';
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
  const hasLoad = family.usualLoadCents !== null;
  const hasKid = family.kidCount > 0;
  const isSetupComplete = hasLoad && hasKid;
  const accountsQuery = useCollection(isSetupComplete ? null : activeBankAccountsQuery);
  if (isSetupComplete) return null;

  return (
    <Section title="Get started">
      <QueryView query={accountsQuery} loadingRowCount={3}>
        {(accounts) => (
          <Panel>
            <SetupStep
              icon="account-balance"
              title="Link your bank"
              subtitle="Connect your checking account"
              isComplete={accounts.length > 0}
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
