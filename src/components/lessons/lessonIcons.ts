import type { LessonId } from '../../../domain/lessons/progress';
import type { IconName } from '../Icon';

export const LESSON_ICONS: Record<LessonId, IconName> = {
  earning: 'work-outline',
  payday: 'event-repeat',
  goal: 'flag',
  interest: 'trending-up',
  card: 'contactless',
  needs_and_wants: 'balance',
  tips_and_tax: 'sell',
  repeating_charge: 'autorenew',
  pending_hold: 'hourglass-top',
  decline: 'credit-card-off',
  refund: 'receipt-long',
  card_safety: 'shield',
};
