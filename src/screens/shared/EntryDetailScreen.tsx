import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function EntryDetailScreen(): ReactElement {
  return <Screen title="Details" />;
}
