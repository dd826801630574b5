import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PaydayDetailScreen(): ReactElement {
  return <Screen title="Payday" />;
}
