import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TAB_ROLE } from '../components/tabRole';
import { useAppearance } from '../context/AppearanceContext';
import { FLOATING_SHADOW } from '../theme/colors';
import type { TabDefinition } from './tabs';

const MIN_BOTTOM_MARGIN = 14;

const styles = StyleSheet.create({
  touchThrough: { pointerEvents: 'box-none' },
  fade: { position: 'absolute', top: -12, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});

interface TabPillProps extends BottomTabBarProps {
  tabs: readonly TabDefinition[];
}

export function TabPill({ tabs, state, navigation, insets }: TabPillProps): ReactElement | null {
  const { colors } = useAppearance();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <View
      className="absolute inset-x-0 bottom-0 items-center px-4"
      style={[styles.touchThrough, { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {/* Fades the scrolled content out, so that it does not show around and below the pill. */}
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <View
        role="tablist"
        className="w-full max-w-[480px] flex-row rounded-full border border-border bg-surface px-2"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        {tabs.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'brand' : 'muted';
          return (
            <Pressable
              key={name}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
            >
              <View className={`rounded-xl px-2 py-1 ${isSelected ? 'bg-raised' : ''}`}>
                <Icon name={icon} size={24} tone={tone} />
              </View>
              <AppText variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {name}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
