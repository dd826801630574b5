import { type ReactElement, useState } from 'react';
import type { AlertKind } from '../../../domain/alerts/alertRule';
import { formatCompactCents } from '../../../domain/money/cents';
import { type AlertSetting } from '../../hooks/alerts/useAlertSettings';
import { useSaveAlertRule } from '../../hooks/alerts/useSaveAlertRule';
import { Button } from '../Button';
import type { RowLabelProps } from '../ListRow';
import { ToggleRow } from '../ToggleRow';
import { ThresholdSheet } from './ThresholdSheet';
import { ToggleActions } from './ToggleActions';

export interface AlertRuleLabel extends RowLabelProps {
  kind: AlertKind;
}

/** A rule that has a threshold shows it after `title`: "Purchase over $25". */
export function AlertRuleRow({
  kind,
  setting,
  title,
  ...labelProps
}: AlertRuleLabel & { setting: AlertSetting }): ReactElement {
  const saveRule = useSaveAlertRule(kind);
  const [isEditing, setIsEditing] = useState(false);
  const { enabled, thresholdCents } = setting;
  const hasThreshold = thresholdCents !== null;

  return (
    <>
      <ToggleRow
        {...labelProps}
        title={hasThreshold ? `${title} ${formatCompactCents(thresholdCents)}` : title}
        value={enabled}
        onChange={(isEnabled) => saveRule({ enabled: isEnabled, thresholdCents })}
      />
      {hasThreshold && enabled && (
        <ToggleActions>
          <Button
            label="Change amount"
            accessibilityLabel={`Change amount: ${title}`}
            variant="secondary"
            size="compact"
            requiresConnection
            onPress={() => setIsEditing(true)}
          />
        </ToggleActions>
      )}
      {isEditing && (
        <ThresholdSheet
          title={title}
          initialCents={thresholdCents}
          onSave={(cents) => saveRule({ enabled, thresholdCents: cents })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
