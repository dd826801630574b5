import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StatementsScreen(): ReactElement {
  return <Screen title="Statements" />;
}
