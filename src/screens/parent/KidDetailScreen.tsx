import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function KidDetailScreen(): ReactElement {
  return <Screen title="Kid" />;
}
