import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ParentHomeScreen(): ReactElement {
  return <Screen title="Home" />;
}
