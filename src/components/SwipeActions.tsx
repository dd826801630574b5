import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { type AvailabilityProps, useDisabledReason } from '../hooks/useDisabledReason';
import { TINT_CLASSES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface SwipeAction extends AvailabilityProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => unknown;
}

function SwipeActionButton({
  action,
  closeRow,
}: {
  action: SwipeAction;
  closeRow: () => void;
}): ReactElement {
  const { label, icon, tone = 'brand' } = action;
  const disabledReason = useDisabledReason(action);
  return (
    <Pressable
      role="button"
      tabIndex={-1}
      disabled={disabledReason !== null}
      onPress={() => {
        closeRow();
        action.onPress();
      }}
      className={`min-w-16 items-center justify-center rounded-2xl px-2 active:opacity-60 ${TINT_CLASSES[tone]} ${disabledReason ? 'opacity-50' : ''}`}
    >
      <Icon name={icon} size={20} tone={tone} />
      <AppText variant="small" tone="foreground">
        {label}
      </AppText>
    </Pressable>
  );
}

interface SwipeActionsProps {
  actions: readonly SwipeAction[];
  /** A row inside a `Panel`. */
  children: ReactNode;
}

/** Shortcuts behind a left swipe. Screen readers skip them, so offer each action elsewhere too. */
export function SwipeActions({ actions, children }: SwipeActionsProps): ReactElement {
  return (
    <ReanimatedSwipeable
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={(_progress, _translation, row) => (
        <View aria-hidden className="flex-row gap-1.5 py-1 pl-2 pr-px">
          {actions.map((action) => (
            <SwipeActionButton key={action.label} action={action} closeRow={row.close} />
          ))}
        </View>
      )}
    >
      <View className="bg-surface">{children}</View>
    </ReanimatedSwipeable>
  );
}
