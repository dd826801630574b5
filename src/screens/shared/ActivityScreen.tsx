import { type ReactElement, useState } from 'react';
import { ActivityFeed } from '../../components/activity/ActivityFeed';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { KidPicker } from '../../components/KidPicker';
import { Screen } from '../../components/Screen';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentKid, useKids } from '../../hooks/useFamily';

function FamilyActivity(): ReactElement {
  const navigation = useAppNavigation();
  const kids = useKids().data ?? [];
  const [selectedKidId, setSelectedKidId] = useState<string | null>(null);
  // The selected kid may have been removed since.
  const kidId = kids.some(({ id }) => id === selectedKidId) ? selectedKidId : null;

  return (
    <Screen
      title="Activity"
      isScrollable={false}
      actions={
        <Button
          label="Statements"
          icon="description"
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('Statements')}
        />
      }
      header={
        kids.length > 0 && (
          <KidPicker kids={kids} kidId={kidId} onChange={setSelectedKidId} allLabel="Everyone" />
        )
      }
    >
      <ActivityFeed kidId={kidId} />
    </Screen>
  );
}

function OwnActivity({ kidId }: { kidId: string }): ReactElement {
  const navigation = useAppNavigation();
  const kid = useCurrentKid().data;
  return (
    <Screen
      title="Activity"
      isScrollable={false}
      actions={
        <>
          {kid?.lessonsEnabled && (
            <IconButton
              icon="school"
              label="Lessons"
              onPress={() => navigation.navigate('Lessons', { kidId })}
            />
          )}
          <Button
            label="My money"
            icon="donut-large"
            variant="secondary"
            size="compact"
            onPress={() => navigation.navigate('MoneySummary')}
          />
        </>
      }
    >
      <ActivityFeed kidId={kidId} />
    </Screen>
  );
}

export function ActivityScreen(): ReactElement {
  const session = useSession();
  return session.role === 'kid' ? <OwnActivity kidId={session.kidId} /> : <FamilyActivity />;
}
