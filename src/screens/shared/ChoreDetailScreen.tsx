import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ChoreDetailScreen(): ReactElement {
  return <Screen title="Chore" />;
}
