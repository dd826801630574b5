import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { RenewPairingSheet } from '../account/RenewPairingSheet';
import { CardLockToggle } from '../cards/CardLockToggle';
import { KidCardsSection } from '../cards/KidCardsSection';
import { ListRow } from '../ListRow';
import { MilestonesShortcut } from '../milestones/MilestonesShortcut';
import { Panel } from '../Panel';
import { KidVaultSection } from '../vault/KidVaultSection';
import { KidBalanceCard } from './KidBalanceCard';

export function KidOverviewTab({ kid }: { kid: Kid }): ReactElement {
  const [isPairing, setIsPairing] = useState(false);

  return (
    <>
      <KidBalanceCard kid={kid} />
      <Panel>
        <CardLockToggle kid={kid} />
        {!kid.deviceLinked && (
          <ListRow
            icon="phonelink-ring"
            title="Pair a device"
            subtitle={`${kid.firstName} isn't signed in anywhere`}
            onPress={() => setIsPairing(true)}
          />
        )}
      </Panel>
      <MilestonesShortcut kid={kid} />
      <KidVaultSection kid={kid} />
      <KidCardsSection kid={kid} />
      {isPairing && <RenewPairingSheet kid={kid} onClose={() => setIsPairing(false)} />}
    </>
  );
}
