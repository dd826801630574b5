import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { SubmittedPhoto } from './SubmittedPhoto';

/** The note and photo of the latest submission. Renders nothing when it had neither. */
export function SubmissionSection({ chore, kid }: { chore: Chore; kid: Kid }): ReactElement | null {
  const { role } = useSession();
  if (chore.note === null && chore.photoUrl === null) return null;
  return (
    <Section title={role === 'kid' ? 'From you' : `From ${kid.firstName}`}>
      {chore.note !== null && (
        <Panel padding="content">
          <AppText>{chore.note}</AppText>
        </Panel>
      )}
      {chore.photoUrl !== null && <SubmittedPhoto kid={kid} fileName={chore.photoUrl} />}
    </Section>
  );
}
