import { type ReactElement, useState } from 'react';
import { type Preferences, preferencesCollection } from '../../../domain/alerts/preferences';
import type { Parent } from '../../../domain/family/parent';
import { formatPhone } from '../../../domain/input/phone';
import { useDocumentWriter } from '../../hooks/useDocumentWriter';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CommandButton } from '../CommandButton';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { ToggleRow } from '../ToggleRow';
import { PhoneSheet } from './PhoneSheet';
import { ToggleActions } from './ToggleActions';

const REMOVAL_CONFIRMATION = {
  title: 'Remove this number?',
  message: 'Urgent alerts will no longer be sent by text.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

interface UrgentAlertsSectionProps {
  parent: Parent;
  preferences: Preferences;
}

export function UrgentAlertsSection({
  parent,
  preferences,
}: UrgentAlertsSectionProps): ReactElement {
  const { saveDocument } = useDocumentWriter(preferencesCollection);
  const [isAddingPhone, setIsAddingPhone] = useState(false);
  const { email, phone } = parent;

  function savePreferences(changes: Partial<Preferences>): Promise<boolean> {
    return saveDocument({ ...preferences, ...changes });
  }

  return (
    <Section title="Urgent alerts">
      <AppText variant="caption" className="px-1">
        Failed loads, unpaid allowances and new devices always reach your inbox. Get them another
        way too:
      </AppText>
      <Panel>
        <ToggleRow
          icon="mail-outline"
          title="By e-mail"
          subtitle={email}
          value={preferences.urgentByEmail}
          onChange={(urgentByEmail) => savePreferences({ urgentByEmail })}
        />
        <ToggleRow
          icon="sms"
          title="By text"
          subtitle={phone ? formatPhone(phone) : 'Confirm a mobile number'}
          value={phone !== null && preferences.urgentBySms}
          onChange={(urgentBySms) =>
            phone ? savePreferences({ urgentBySms }) : setIsAddingPhone(true)
          }
        />
        {phone !== null && (
          <ToggleActions>
            <Button
              label="Change"
              accessibilityLabel="Change number"
              variant="secondary"
              size="compact"
              requiresConnection
              onPress={() => setIsAddingPhone(true)}
            />
            <CommandButton
              command="removePhone"
              input={{}}
              label="Remove"
              accessibilityLabel="Remove number"
              variant="plain"
              size="compact"
              confirmation={REMOVAL_CONFIRMATION}
              successMessage="Number removed"
            />
          </ToggleActions>
        )}
      </Panel>
      {isAddingPhone && (
        <PhoneSheet
          onConfirmed={() => savePreferences({ urgentBySms: true })}
          onClose={() => setIsAddingPhone(false)}
        />
      )}
    </Section>
  );
}
