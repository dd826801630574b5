import type { ReactElement } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import type { ChoiceOption } from './ChoiceChips';
import { TAB_ROLE } from './tabRole';

// Below this window width per tab, the labels need smaller text.
const MIN_REGULAR_TAB_WIDTH = 76;
// Above this, many tabs scroll anyway, so tight padding would only run their labels together.
const MAX_FITTING_FONT_SCALE = 1.2;

interface SegmentedTabsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Fills its row, and scrolls sideways when large text does not fit. */
export function SegmentedTabs<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isDense = width / options.length < MIN_REGULAR_TAB_WIDTH;
  const paddingClass =
    options.length > 3 && fontScale <= MAX_FITTING_FONT_SCALE ? 'px-[3px]' : 'px-3';

  return (
    <View className="overflow-hidden rounded-2xl bg-raised">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View role="tablist" aria-label={label} className="grow flex-row px-1">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={option.label}
                role={TAB_ROLE}
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                className="min-h-11 min-w-11 grow py-1 active:opacity-60"
              >
                <View
                  className={`grow items-center justify-center rounded-xl ${paddingClass} ${isSelected ? 'bg-surface' : ''}`}
                >
                  <AppText
                    variant={isDense ? 'small' : 'caption'}
                    weight="bold"
                    tone={isSelected ? 'brand' : 'muted'}
                  >
                    {option.label}
                  </AppText>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
