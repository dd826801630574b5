import type { ReactElement, ReactNode } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useKid } from '../../hooks/useFamily';
import { Placeholder } from '../Placeholder';
import { QueryView } from '../QueryView';

interface LessonsGuardProps {
  kidId: string;
  children: (kid: Kid) => ReactNode;
}

/** Loads the kid, and renders `children` only while their lessons are on. */
export function LessonsGuard({ kidId, children }: LessonsGuardProps): ReactElement {
  const query = useKid(kidId);
  return (
    <QueryView query={query}>
      {(kid) =>
        kid.lessonsEnabled ? (
          children(kid)
        ) : (
          <Placeholder
            icon="school"
            title="Lessons are off"
            message="A parent can turn them on in Insights."
          />
        )
      }
    </QueryView>
  );
}
