import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function TransferDetailScreen(): ReactElement {
  return <Screen title="Transfer" />;
}
