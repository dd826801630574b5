import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function GoalDetailScreen(): ReactElement {
  return <Screen title="Goal" />;
}
