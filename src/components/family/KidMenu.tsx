import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Kid } from '../../../domain/family/kid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RenewPairingSheet } from '../account/RenewPairingSheet';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { EditKidSheet } from './EditKidSheet';

export function KidMenu({ kid }: { kid: Kid }): ReactElement {
  const navigation = useAppNavigation();
  const [activeSheet, setActiveSheet] = useState<'menu' | 'edit' | 'pairing' | null>(null);

  function closeSheet(): void {
    setActiveSheet(null);
  }

  function openRemoveKid(): void {
    closeSheet();
    navigation.navigate('RemoveKid', { kidId: kid.id });
  }

  return (
    <>
      <IconButton
        icon="more-horiz"
        label="More options"
        tone="foreground"
        onPress={() => setActiveSheet('menu')}
      />
      {activeSheet === 'menu' && (
        <Sheet title={kid.firstName} onClose={closeSheet}>
          <View>
            <ListRow
              icon="edit"
              title="Edit details"
              subtitle="Name, color and shipping address"
              onPress={() => setActiveSheet('edit')}
            />
            <ListRow
              icon="phonelink-lock"
              title="New pairing code"
              subtitle="For a new device or a forgotten PIN"
              onPress={() => setActiveSheet('pairing')}
            />
            <ListRow
              icon="person-remove"
              tone="danger"
              title={`Remove ${kid.firstName}`}
              subtitle="Return their money and cancel their cards"
              onPress={openRemoveKid}
            />
          </View>
        </Sheet>
      )}
      {activeSheet === 'edit' && <EditKidSheet kid={kid} onClose={closeSheet} />}
      {activeSheet === 'pairing' && <RenewPairingSheet kid={kid} onClose={closeSheet} />}
    </>
  );
}
