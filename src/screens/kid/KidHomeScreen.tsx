import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function KidHomeScreen(): ReactElement {
  return <Screen title="Home" />;
}
