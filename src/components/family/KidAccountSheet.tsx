import { type ReactElement, type ReactNode, useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RenewPairingSheet } from '../account/RenewPairingSheet';
import type { KidSheetProps } from '../KidSheetProps';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Sheet } from '../Sheet';

interface KidAccountSheetProps extends KidSheetProps {
  /** The caller's own rows, shown first. */
  children: ReactNode;
}

/** A parent's menu for one kid, with pairing and removal. */
export function KidAccountSheet({ kid, onClose, children }: KidAccountSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const [isRenewingPairing, setIsRenewingPairing] = useState(false);

  function openRemoveKid(): void {
    onClose();
    navigation.navigate('RemoveKid', { kidId: kid.id });
  }

  if (isRenewingPairing) return <RenewPairingSheet kid={kid} onClose={onClose} />;

  return (
    <Sheet title={kid.firstName} onClose={onClose}>
      <Panel>
        {children}
        <ListRow
          icon="phonelink-lock"
          title="New pairing code and PIN"
          subtitle="For a new device or a forgotten PIN"
          onPress={() => setIsRenewingPairing(true)}
        />
        <ListRow
          icon="person-remove"
          tone="danger"
          title="Remove from family"
          subtitle="Their money comes back to you first"
          onPress={openRemoveKid}
        />
      </Panel>
    </Sheet>
  );
}
