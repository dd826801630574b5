import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { Lesson } from '../../../domain/lessons/lesson';
import type { Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Notice } from '../Notice';
import { Panel } from '../Panel';

interface ChoiceStyle {
  className: string;
  icon: IconName;
  tone: Tone;
  iconLabel?: string;
}

// prettier-ignore
const CHOICE_STYLES = {
  neutral: { className: 'border-transparent bg-raised', icon: 'radio-button-unchecked', tone: 'muted' },
  correct: { className: 'border-success bg-success/[0.12]', icon: 'check-circle', tone: 'success', iconLabel: 'Right answer' },
  incorrect: { className: 'border-outline bg-raised', icon: 'radio-button-checked', tone: 'muted', iconLabel: 'Your answer' },
} satisfies Record<string, ChoiceStyle>;

interface LessonQuestionProps {
  lesson: Lesson;
  /** Null until the question is answered. */
  selectedChoice: string | null;
  onSelect: (choice: string) => void;
}

export function LessonQuestion({
  lesson,
  selectedChoice,
  onSelect,
}: LessonQuestionProps): ReactElement {
  const { question, choices, correctChoice, explanation } = lesson;
  const isAnswered = selectedChoice !== null;
  const isCorrect = selectedChoice === correctChoice;
  // Removing the other choices moves the explanation into the viewport.
  const visibleChoices = isAnswered
    ? choices.filter((choice) => choice === selectedChoice || choice === correctChoice)
    : choices;

  function getChoiceStyle(choice: string): ChoiceStyle {
    if (isAnswered && choice === correctChoice) return CHOICE_STYLES.correct;
    return choice === selectedChoice ? CHOICE_STYLES.incorrect : CHOICE_STYLES.neutral;
  }

  return (
    <Panel padding="content">
      <AppText variant="heading">{question}</AppText>
      {visibleChoices.map((choice) => {
        const { className, icon, tone, iconLabel } = getChoiceStyle(choice);
        return (
          <Pressable
            key={choice}
            role="button"
            disabled={isAnswered}
            onPress={() => onSelect(choice)}
            className={`min-h-[52px] flex-row items-center gap-3 rounded-2xl border-2 px-3 py-2 active:opacity-60 ${className}`}
          >
            <Icon name={icon} tone={tone} label={iconLabel} />
            <AppText variant="label" className="flex-1">
              {choice}
            </AppText>
          </Pressable>
        );
      })}
      {isAnswered && (
        <Notice
          tone={isCorrect ? 'success' : 'brand'}
          icon={isCorrect ? 'celebration' : 'lightbulb-outline'}
          title={isCorrect ? "That's right!" : "Good try! Here's how it works"}
          message={explanation}
        />
      )}
    </Panel>
  );
}
