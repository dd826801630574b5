import type { TrackId } from '../../../domain/milestones/tracks';
import type { GradientName } from '../../theme/colors';
import type { IconName } from '../Icon';

interface TrackStyle {
  icon: IconName;
  tone: GradientName;
  explanation: string;
}

export const TRACK_STYLES: Record<TrackId, TrackStyle> = {
  choreCount: { icon: 'star', tone: 'brand', explanation: 'Every approved chore counts.' },
  choreStreak: {
    icon: 'local-fire-department',
    tone: 'brand',
    explanation:
      'A day counts once all its chores are approved. Days off and away days never break it.',
  },
  savedAmount: {
    icon: 'savings',
    tone: 'saving',
    explanation:
      "Money put in the vault counts once, even if it comes out and goes back in. Round-ups, interest and matches don't count.",
  },
  savingStreak: {
    icon: 'trending-up',
    tone: 'saving',
    explanation: 'Each week with a new saving record is added on Monday. Away days never break it.',
  },
};
