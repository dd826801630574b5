import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useCardLock } from '../../hooks/family/useCardLock';
import { RenewPairingSheet } from '../account/RenewPairingSheet';
import { KidCardsSection } from '../cards/KidCardsSection';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { ToggleRow } from '../ToggleRow';
import { KidVaultSection } from '../vault/KidVaultSection';
import { KidBalanceCard } from './KidBalanceCard';

export function KidOverviewTab({ kid }: { kid: Kid }): ReactElement {
  const { toggleLock, isPending } = useCardLock(kid);
  const [isPairing, setIsPairing] = useState(false);

  return (
    <>
      <KidBalanceCard kid={kid} />
      <Panel>
        <ToggleRow
          icon={kid.cardLocked ? 'lock' : 'lock-open'}
          tone={kid.cardLocked ? 'danger' : 'brand'}
          title="Lock card"
          subtitle={kid.cardLocked ? 'Every purchase is declined' : 'Stops both cards right away'}
          value={kid.cardLocked}
          isPending={isPending}
          onChange={toggleLock}
        />
        {!kid.deviceLinked && (
          <ListRow
            icon="phonelink-ring"
            title="Pair a device"
            subtitle={`${kid.firstName} isn't signed in anywhere`}
            onPress={() => setIsPairing(true)}
          />
        )}
      </Panel>
      <KidVaultSection kid={kid} />
      <KidCardsSection kid={kid} />
      {isPairing && <RenewPairingSheet kid={kid} onClose={() => setIsPairing(false)} />}
    </>
  );
}
