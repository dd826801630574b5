import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function KidCardScreen(): ReactElement {
  return <Screen title="Card" />;
}
