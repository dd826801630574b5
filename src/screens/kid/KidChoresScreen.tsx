import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function KidChoresScreen(): ReactElement {
  return <Screen title="Chores" />;
}
