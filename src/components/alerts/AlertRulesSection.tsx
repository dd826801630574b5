import type { ReactElement } from 'react';
import type { AlertSettings } from '../../../domain/alerts/alertRule';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { type AlertRuleLabel, AlertRuleRow } from './AlertRuleRow';

const RULE_LABELS: AlertRuleLabel[] = [
  { kind: 'purchase', title: 'Any card purchase', icon: 'credit-card' },
  { kind: 'over_amount', title: 'Purchase over', icon: 'shopping-bag' },
  { kind: 'declined', title: 'Declined purchase', icon: 'credit-card-off', tone: 'danger' },
  {
    kind: 'low_balance',
    title: 'Family balance below',
    icon: 'account-balance-wallet',
    tone: 'warning',
  },
  { kind: 'chore_submitted', title: 'Chore submitted', icon: 'task-alt', tone: 'success' },
];

export function AlertRulesSection({ settings }: { settings: AlertSettings }): ReactElement {
  return (
    <Section title="Tell me about">
      <Panel>
        {RULE_LABELS.map((label) => (
          <AlertRuleRow key={label.kind} {...label} setting={settings[label.kind]} />
        ))}
      </Panel>
    </Section>
  );
}
