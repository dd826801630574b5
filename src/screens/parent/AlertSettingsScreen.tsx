import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function AlertSettingsScreen(): ReactElement {
  return <Screen title="Alerts" />;
}
