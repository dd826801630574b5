import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function AddKidScreen(): ReactElement {
  return <Screen title="Add kid" />;
}
