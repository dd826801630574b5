import { cardLesson } from './content/card';
import { cardSafetyLesson } from './content/cardSafety';
import { declineLesson } from './content/decline';
import { earningLesson } from './content/earning';
import { goalLesson } from './content/goal';
import { interestLesson } from './content/interest';
import { needsAndWantsLesson } from './content/needsAndWants';
import { paydayLesson } from './content/payday';
import { pendingHoldLesson } from './content/pendingHold';
import { refundLesson } from './content/refund';
import { repeatingChargeLesson } from './content/repeatingCharge';
import { tipsAndTaxLesson } from './content/tipsAndTax';
import type { LessonDefinition } from './definition';
import type { LessonId } from './progress';

export const LESSONS_BY_ID: Record<LessonId, LessonDefinition> = {
  earning: earningLesson,
  payday: paydayLesson,
  goal: goalLesson,
  interest: interestLesson,
  card: cardLesson,
  needs_and_wants: needsAndWantsLesson,
  tips_and_tax: tipsAndTaxLesson,
  repeating_charge: repeatingChargeLesson,
  pending_hold: pendingHoldLesson,
  decline: declineLesson,
  refund: refundLesson,
  card_safety: cardSafetyLesson,
};

export const LESSON_GROUPS: readonly { title: string; lessonIds: readonly LessonId[] }[] = [
  { title: 'Earning and saving', lessonIds: ['earning', 'payday', 'goal', 'interest'] },
  { title: 'Spending', lessonIds: ['card', 'needs_and_wants', 'tips_and_tax', 'repeating_charge'] },
  { title: 'Card smarts', lessonIds: ['pending_hold', 'decline', 'refund', 'card_safety'] },
];
