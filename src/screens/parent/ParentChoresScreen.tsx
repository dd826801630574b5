import { type ReactElement, useState } from 'react';
import { ChoreSettingsButton } from '../../components/chores/ChoreSettingsButton';
import { NewChoreSheet } from '../../components/chores/NewChoreSheet';
import { ParentChoreList } from '../../components/chores/ParentChoreList';
import { NoKidsPlaceholder } from '../../components/family/NoKidsPlaceholder';
import { IconButton } from '../../components/IconButton';
import { KidPicker } from '../../components/KidPicker';
import { Screen } from '../../components/Screen';
import { useKids } from '../../hooks/useFamily';

export function ParentChoresScreen(): ReactElement {
  const kidsQuery = useKids();
  const [selectedKidId, setSelectedKidId] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  if (kidsQuery.data?.length === 0) {
    return (
      <Screen title="Chores">
        <NoKidsPlaceholder
          icon="checklist"
          title="Add a kid first"
          message="Then give them chores that pay real money."
        />
      </Screen>
    );
  }

  const kids = kidsQuery.data ?? [];
  // The lookup drops a selection whose kid has since been removed.
  const selectedKid = kids.length === 1 ? kids[0] : kids.find(({ id }) => id === selectedKidId);
  const kidId = selectedKid?.id ?? null;
  const settingsKid = selectedKid ?? kids[0];
  return (
    <Screen
      title="Chores"
      actions={
        <>
          {settingsKid && <ChoreSettingsButton kidId={settingsKid.id} />}
          <IconButton
            icon="add"
            label="New chore"
            requiresConnection
            onPress={() => setIsCreating(true)}
          />
        </>
      }
      header={
        kids.length > 1 && (
          <KidPicker kids={kids} kidId={kidId} allLabel="Everyone" onChange={setSelectedKidId} />
        )
      }
    >
      <ParentChoreList kidId={kidId} />
      {isCreating && kidsQuery.data && (
        <NewChoreSheet initialKidId={kidId} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
