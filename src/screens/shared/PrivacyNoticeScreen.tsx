import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { KID_PRIVACY_SUMMARY, PRIVACY_SECTIONS } from '../../components/settings/privacyNoticeText';
import { SupportRow } from '../../components/settings/SupportRow';

export function PrivacyNoticeScreen(): ReactElement {
  return (
    <Screen title="Privacy notice">
      <Notice icon="face" title="For kids" message={KID_PRIVACY_SUMMARY} />
      {PRIVACY_SECTIONS.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          <Panel padding="content">
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Panel>
        </Section>
      ))}
      <Section title="Questions">
        <Panel>
          <SupportRow />
        </Panel>
      </Section>
    </Screen>
  );
}
