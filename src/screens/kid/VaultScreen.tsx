import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function VaultScreen(): ReactElement {
  return <Screen title="Vault" />;
}
