import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ParentChoresScreen(): ReactElement {
  return <Screen title="Chores" />;
}
