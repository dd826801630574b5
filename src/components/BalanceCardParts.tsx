import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BalanceTextProps {
  text: string;
  icon?: IconName;
}

export function BalanceNote({ text, icon }: BalanceTextProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      {icon && <Icon name={icon} size={17} tone="white" />}
      <AppText tone="white" weight="medium" className="shrink">
        {text}
      </AppText>
    </View>
  );
}

export function BalanceBadge({ text, icon }: BalanceTextProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-black/20 px-2.5 py-1">
      {icon && <Icon name={icon} size={15} tone="white" />}
      <AppText variant="caption" tone="white" weight="bold">
        {text}
      </AppText>
    </View>
  );
}

interface BalanceTileProps {
  label: string;
  value: string;
  onPress?: () => void;
}

const TILE_CLASSES = 'min-w-[40%] grow rounded-2xl bg-black/20 px-3.5 py-2.5';

export function BalanceTile({ label, value, onPress }: BalanceTileProps): ReactElement {
  const content = (
    <>
      <AppText variant="caption" tone="white" weight="medium">
        {label}
      </AppText>
      <AppText variant="heading" tone="white">
        {value}
      </AppText>
    </>
  );
  if (!onPress) return <View className={TILE_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${TILE_CLASSES} active:opacity-70`}>
      {content}
    </Pressable>
  );
}
