import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function RemoveKidScreen(): ReactElement {
  return <Screen title="Remove kid" />;
}
