import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { type AvailabilityProps, useDisabledReason } from '../hooks/useDisabledReason';
import type { TextTone } from '../theme/tones';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

export interface IconButtonProps extends AvailabilityProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  tone?: TextTone;
  isPending?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, tone = 'brand', isPending = false } = props;
  const disabledReason = useDisabledReason(props);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      accessibilityHint={disabledReason ?? undefined}
      disabled={isPending || disabledReason !== null}
      onPress={() => props.onPress()}
      className={`h-11 w-11 items-center justify-center rounded-[15px] bg-raised active:opacity-60 ${disabledReason ? 'opacity-50' : ''}`}
    >
      {isPending ? <Spinner /> : <Icon name={icon} tone={tone} />}
    </Pressable>
  );
}
