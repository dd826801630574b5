import type { ReactElement } from 'react';
import { describeAccount } from '../../../domain/bank/accountSelection';
import { type AutoTopUp, getTopUpUsage } from '../../../domain/bank/autoTopUp';
import { MIN_LOAD_CENTS } from '../../../domain/bank/transfer';
import type { Family } from '../../../domain/family/family';
import { formatCompactCents } from '../../../domain/money/cents';
import { useBankAccount } from '../../hooks/bank/useBankAccounts';
import { useToday } from '../../hooks/useClock';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { ProgressBar } from '../ProgressBar';
import { Section } from '../Section';
import { PaydayTopUpRow } from './PaydayTopUpRow';

interface AutoTopUpDetailsProps {
  family: Family;
  autoTopUp: AutoTopUp;
}

export function AutoTopUpDetails({ family, autoTopUp }: AutoTopUpDetailsProps): ReactElement {
  const { bankAccountId, monthlyCapCents, lowBalanceRule } = autoTopUp;
  const account = useBankAccount(bankAccountId).data;
  const { loadedCents } = getTopUpUsage(family, useToday());
  const isCapReached = monthlyCapCents - loadedCents < MIN_LOAD_CENTS;
  const usageTone = isCapReached ? 'warning' : 'brand';

  return (
    <>
      <Section title="This month">
        <Panel>
          <ListRow
            icon="autorenew"
            tone={usageTone}
            title={`${formatCompactCents(loadedCents)} of ${formatCompactCents(monthlyCapCents)} loaded`}
            subtitle={isCapReached ? 'No more top-ups until the 1st' : 'Your cap resets on the 1st'}
            footer={
              <ProgressBar
                label="Monthly cap used"
                value={loadedCents}
                max={monthlyCapCents}
                tone={usageTone}
              />
            }
          />
        </Panel>
      </Section>
      <Section title="When it loads">
        <Panel>
          <PaydayTopUpRow />
          {lowBalanceRule && (
            <ListRow
              icon="trending-down"
              title={`Balance below ${formatCompactCents(lowBalanceRule.thresholdCents)}`}
              subtitle={`Loads ${formatCompactCents(lowBalanceRule.amountCents)}, or more if a payday needs it`}
            />
          )}
        </Panel>
      </Section>
      {account && (
        <Section title="From">
          <Panel>
            <ListRow
              icon="account-balance"
              title={account.nickname}
              subtitle={describeAccount(account)}
            />
          </Panel>
        </Section>
      )}
    </>
  );
}
