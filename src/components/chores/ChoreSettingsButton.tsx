import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../IconButton';

export function ChoreSettingsButton({ kidId }: { kidId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="tune"
      label="Chore settings"
      onPress={() => navigation.navigate('ChoreSettings', { kidId })}
    />
  );
}
