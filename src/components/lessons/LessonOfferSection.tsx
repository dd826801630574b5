import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { type LessonOffer, useLessonOffer } from '../../hooks/lessons/useLesson';
import { useSaveLessonOutcome } from '../../hooks/lessons/useLessonProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../IconButton';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { LessonRow } from './LessonRow';

interface LessonOfferSectionProps {
  kid: Kid;
  /** Restricts the offer to a lesson about this payday or purchase. */
  sourceId?: string;
}

function OfferRow({ lessonId, progress }: LessonOffer): ReactElement {
  const saveOutcome = useSaveLessonOutcome(progress);
  return (
    <LessonRow
      lessonId={lessonId}
      progress={progress}
      trailing={
        <IconButton
          icon="close"
          label="Hide this lesson"
          tone="muted"
          requiresConnection
          onPress={() => saveOutcome(lessonId, 'dismissed')}
        />
      }
    />
  );
}

function EnabledOfferSection({ kid, sourceId }: LessonOfferSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const offer = useLessonOffer(kid, sourceId);
  if (!offer) return null;
  return (
    <Section
      title="One-minute lesson"
      action={{
        label: 'All lessons',
        onPress: () => navigation.navigate('Lessons', { kidId: kid.id }),
      }}
    >
      <Panel>
        <OfferRow {...offer} />
      </Panel>
    </Section>
  );
}

/** Renders and reads nothing for a parent, or while the kid's lessons are off. */
export function LessonOfferSection(props: LessonOfferSectionProps): ReactElement | null {
  const { role } = useSession();
  return role === 'kid' && props.kid.lessonsEnabled ? <EnabledOfferSection {...props} /> : null;
}
