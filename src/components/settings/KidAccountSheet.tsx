import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RenewPairingSheet } from '../account/RenewPairingSheet';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Sheet } from '../Sheet';

interface KidAccountSheetProps {
  kid: Kid;
  onClose: () => void;
}

export function KidAccountSheet({ kid, onClose }: KidAccountSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const [isRenewingPairing, setIsRenewingPairing] = useState(false);

  function openScreen(routeName: 'KidDetail' | 'RemoveKid'): void {
    onClose();
    navigation.navigate(routeName, { kidId: kid.id });
  }

  if (isRenewingPairing) return <RenewPairingSheet kid={kid} onClose={onClose} />;
  return (
    <Sheet title={kid.firstName} onClose={onClose}>
      <Panel>
        <ListRow
          icon="tune"
          title="Money and rules"
          subtitle="Balances, allowance and limits"
          onPress={() => openScreen('KidDetail')}
        />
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
          onPress={() => openScreen('RemoveKid')}
        />
      </Panel>
    </Sheet>
  );
}
