import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { EditKidSheet } from './EditKidSheet';
import { KidAccountSheet } from './KidAccountSheet';

export function KidMenu({ kid }: { kid: Kid }): ReactElement {
  const [activeSheet, setActiveSheet] = useState<'menu' | 'edit' | null>(null);

  function closeSheet(): void {
    setActiveSheet(null);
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
        <KidAccountSheet kid={kid} onClose={closeSheet}>
          <ListRow
            icon="edit"
            title="Edit details"
            subtitle="Name, color and shipping address"
            onPress={() => setActiveSheet('edit')}
          />
        </KidAccountSheet>
      )}
      {activeSheet === 'edit' && <EditKidSheet kid={kid} onClose={closeSheet} />}
    </>
  );
}
