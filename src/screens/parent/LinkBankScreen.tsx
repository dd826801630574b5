import type { ReactElement } from 'react';
import { BankAccountGuard } from '../../components/bank/BankAccountGuard';
import { BankAccountList } from '../../components/bank/BankAccountList';
import { LinkBankButton } from '../../components/bank/LinkBankButton';
import { TransferButtons } from '../../components/bank/TransferButtons';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useActiveBankAccounts } from '../../hooks/bank/useBankAccounts';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function LinkBankScreen(): ReactElement {
  const navigation = useAppNavigation();
  const accountsQuery = useActiveBankAccounts();

  return (
    <Screen title="Bank accounts">
      <BankAccountGuard query={accountsQuery}>
        {(accounts) => (
          <>
            <BankAccountList accounts={accounts} />
            <LinkBankButton label="Link another account" icon="add" variant="secondary" />
            <Section title="Move money">
              <TransferButtons />
              <Panel>
                <ListRow
                  icon="history"
                  title="Transfers"
                  subtitle="To and from your bank"
                  onPress={() => navigation.navigate('Transfers')}
                />
              </Panel>
            </Section>
          </>
        )}
      </BankAccountGuard>
    </Screen>
  );
}
