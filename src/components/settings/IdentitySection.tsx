import type { ReactElement } from 'react';
import { formatLongDay } from '../../../domain/calendar/dayLabels';
import type { Parent } from '../../../domain/family/parent';
import { useSupportContact } from '../../hooks/account/useSupportContact';
import { DetailRow } from '../DetailRow';
import { Panel } from '../Panel';
import { Section } from '../Section';

export function IdentitySection({ parent }: { parent: Parent }): ReactElement {
  const { contactSupport } = useSupportContact();
  return (
    <Section title="Verified" action={{ label: 'Ask support to change', onPress: contactSupport }}>
      <Panel>
        {parent.legalName !== null && <DetailRow label="Legal name" value={parent.legalName} />}
        {parent.dob !== null && (
          <DetailRow label="Date of birth" value={formatLongDay(parent.dob)} />
        )}
        <DetailRow label="E-mail" value={parent.email} />
      </Panel>
    </Section>
  );
}
