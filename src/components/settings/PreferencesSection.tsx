import { type ReactElement, useState } from 'react';
import { getTimeZoneName } from '../../../domain/calendar/timeZoneOptions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTimeZone } from '../../hooks/useClock';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { ThemeRow } from './ThemeRow';
import { TimeZoneSheet } from './TimeZoneSheet';

export function PreferencesSection(): ReactElement {
  const navigation = useAppNavigation();
  const timeZone = useTimeZone();
  const [isEditingTimeZone, setIsEditingTimeZone] = useState(false);

  return (
    <Section title="Preferences">
      <Panel>
        <ListRow
          icon="notifications"
          title="Alerts"
          subtitle="What we tell you, and how"
          onPress={() => navigation.navigate('AlertSettings')}
        />
        <ListRow
          icon="public"
          title="Time zone"
          subtitle={getTimeZoneName(timeZone)}
          onPress={() => setIsEditingTimeZone(true)}
        />
        <ThemeRow />
      </Panel>
      {isEditingTimeZone && (
        <TimeZoneSheet timeZone={timeZone} onClose={() => setIsEditingTimeZone(false)} />
      )}
    </Section>
  );
}
