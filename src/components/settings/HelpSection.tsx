import type { ReactElement } from 'react';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { PrivacyNoticeRow } from './PrivacyNoticeRow';
import { SupportRow } from './SupportRow';

export function HelpSection(): ReactElement {
  return (
    <Section title="Help">
      <Panel>
        <SupportRow />
        <PrivacyNoticeRow />
      </Panel>
    </Section>
  );
}
