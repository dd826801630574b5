import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  option: ChoiceOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ role, option, isSelected, onPress }: ChipProps): ReactElement {
  const tone = isSelected ? 'onBrand' : 'brand';
  const icon = role === 'checkbox' && isSelected ? 'check' : option.icon;
  return (
    <Pressable
      role={role}
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-2 active:opacity-70 ${isSelected ? 'bg-brand' : 'bg-raised'}`}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant="label" tone={tone} numberOfLines={1} className="shrink">
        {option.label}
      </AppText>
    </Pressable>
  );
}

interface ChipGroupProps {
  /** Names the group for screen readers. */
  label: string;
  /** Keeps the chips on one line that scrolls sideways, instead of wrapping. */
  isScrollable?: boolean;
}

function ChipGroup({
  role,
  label,
  isScrollable,
  children,
}: ChipGroupProps & { role: 'radiogroup' | 'group'; children: ReactNode }): ReactElement {
  const group = (
    <View
      role={role}
      aria-label={label}
      className={`flex-row gap-2 ${isScrollable ? 'grow' : 'flex-wrap'}`}
    >
      {children}
    </View>
  );
  if (!isScrollable) return group;
  return (
    // Extends into the screen's side margins, where a partly visible chip shows that the row scrolls.
    <View className="-mx-3 xs:-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-3 xs:px-5"
      >
        {group}
      </ScrollView>
    </View>
  );
}

interface ChoiceChipsProps<Value> extends ChipGroupProps {
  options: readonly ChoiceOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  ...groupProps
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipGroup role="radiogroup" {...groupProps}>
      {options.map((option) => (
        <Chip
          key={JSON.stringify(option.value)}
          role="radio"
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

interface MultiChoiceChipsProps<Value> extends ChipGroupProps {
  options: readonly ChoiceOption<Value>[];
  values: readonly NoInfer<Value>[];
  onChange: (values: NoInfer<Value>[]) => void;
}

export function MultiChoiceChips<Value>({
  options,
  values,
  onChange,
  ...groupProps
}: MultiChoiceChipsProps<Value>): ReactElement {
  function toggleValue(toggledValue: Value): void {
    const otherValues = values.filter((value) => value !== toggledValue);
    onChange(values.includes(toggledValue) ? otherValues : [...values, toggledValue]);
  }

  return (
    <ChipGroup role="group" {...groupProps}>
      {options.map((option) => (
        <Chip
          key={JSON.stringify(option.value)}
          role="checkbox"
          option={option}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
