import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PurchaseDetailScreen(): ReactElement {
  return <Screen title="Purchase" />;
}
