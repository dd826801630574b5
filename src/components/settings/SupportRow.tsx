import type { ReactElement } from 'react';
import { useSupportContact } from '../../hooks/account/useSupportContact';
import { ListRow } from '../ListRow';

export function SupportRow(): ReactElement {
  const { supportEmail, contactSupport } = useSupportContact();
  return (
    <ListRow
      icon="support-agent"
      title="Contact support"
      subtitle={supportEmail}
      onPress={contactSupport}
    />
  );
}
