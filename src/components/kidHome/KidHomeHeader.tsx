import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { HomeHeader } from '../HomeHeader';

export function KidHomeHeader({ kid }: { kid: Kid }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <HomeHeader
      title={`Hi, ${kid.firstName}`}
      memberName={kid.firstName}
      avatarColor={kid.avatarColor}
      onAvatarPress={() => navigation.navigate('KidSettings')}
    />
  );
}
