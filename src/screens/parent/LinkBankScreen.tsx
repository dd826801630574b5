import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function LinkBankScreen(): ReactElement {
  return <Screen title="Bank accounts" />;
}
