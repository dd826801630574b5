import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { HomeHeader } from '../HomeHeader';

export function KidHomeHeader({ kid }: { kid: Kid }): ReactElement {
  return (
    <HomeHeader
      title={`Hi, ${kid.firstName}`}
      memberName={kid.firstName}
      avatarColor={kid.avatarColor}
    />
  );
}
