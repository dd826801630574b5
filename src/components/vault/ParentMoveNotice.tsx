import type { ReactElement } from 'react';
import { useSession } from '../../context/SessionContext';
import { Notice } from '../Notice';

/** Tells a parent that a vault move notifies the kid. It renders nothing for a kid. */
export function ParentMoveNotice({ kidName }: { kidName: string }): ReactElement | null {
  const { role } = useSession();
  return role === 'parent' ? <Notice message={`We'll tell ${kidName} that you moved it.`} /> : null;
}
