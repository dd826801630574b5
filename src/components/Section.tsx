import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A text button at the end of the title row, such as "See all". */
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2.5">
      <View className="z-10 mt-1 flex-row items-center gap-3 px-1">
        <AppText role="heading" aria-level={2} variant="overline" className="flex-1">
          {title}
        </AppText>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-my-3.5 min-h-11 min-w-11 items-end justify-center active:opacity-60"
          >
            <AppText variant="caption" tone="brand" weight="bold">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
      {children}
    </View>
  );
}
