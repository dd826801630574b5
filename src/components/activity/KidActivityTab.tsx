import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { ActivityFeed } from './ActivityFeed';

/** Virtualized, so it needs a non-scrolling `Screen`. */
export function KidActivityTab({ kid }: { kid: Kid }): ReactElement {
  return <ActivityFeed kidId={kid.id} />;
}
