import { type ReactElement, useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ResetPinSheet } from '../account/ResetPinSheet';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { ChangePinSheet } from './ChangePinSheet';

export function SecuritySection(): ReactElement {
  const navigation = useAppNavigation();
  const [activeSheet, setActiveSheet] = useState<'changePin' | 'resetPin' | null>(null);

  return (
    <Section title="Security">
      <Panel>
        <ListRow
          icon="pin"
          title="Change PIN"
          subtitle="Your 4-digit parent PIN"
          onPress={() => setActiveSheet('changePin')}
        />
        <ListRow
          icon="lock-reset"
          title="Forgot your PIN?"
          subtitle="Reset it by e-mail"
          onPress={() => setActiveSheet('resetPin')}
        />
        <ListRow
          icon="devices"
          title="Devices"
          subtitle="See who is signed in"
          onPress={() => navigation.navigate('Devices')}
        />
      </Panel>
      {activeSheet === 'changePin' && <ChangePinSheet onClose={() => setActiveSheet(null)} />}
      {activeSheet === 'resetPin' && <ResetPinSheet onClose={() => setActiveSheet(null)} />}
    </Section>
  );
}
