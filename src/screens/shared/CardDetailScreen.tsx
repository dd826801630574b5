import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CardDetailScreen(): ReactElement {
  return <Screen title="Card" />;
}
