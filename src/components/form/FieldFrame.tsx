import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** The props that every form field takes. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldMessageProps {
  hint?: string;
  error?: { message?: string };
}

/** A field's error, or its hint when there is no error. */
export function FieldMessage({ hint, error }: FieldMessageProps): ReactElement | null {
  useVoiceOverAnnouncement(error?.message);
  if (!error?.message)
    return hint ? (
      <AppText variant="caption" className="px-1">
        {hint}
      </AppText>
    ) : null;
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1 px-1">
      <Icon name="error-outline" size={17} tone="danger" />
      <AppText variant="caption" tone="danger" weight="medium" className="shrink">
        {error.message}
      </AppText>
    </View>
  );
}

interface FieldFrameProps extends FieldMessageProps {
  label?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  return (
    <View className="gap-1.5">
      {label ? (
        <AppText variant="caption" tone="foreground" weight="bold" className="px-1">
          {label}
        </AppText>
      ) : null}
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

/** Returns the classes of the outlined box around an input. */
export function getInputBoxClasses(hasError: boolean, isFocused: boolean = false): string {
  const validBorderClass = isFocused ? 'border-brand' : 'border-outline/50';
  const borderClass = hasError ? 'border-danger' : validBorderClass;
  return `min-h-[52px] flex-row items-center gap-1.5 rounded-2xl border-[1.5px] bg-surface px-3.5 ${borderClass}`;
}
