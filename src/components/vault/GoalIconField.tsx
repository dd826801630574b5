import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { goalIconSchema } from '../../../domain/vault/goal';
import { FieldFrame, type FieldProps } from '../form/FieldFrame';
import { IconTile } from '../IconTile';
import { GOAL_ICONS } from './goalIcons';

export function GoalIconField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} error={fieldState.error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-y-1.5">
        {goalIconSchema.options.map((icon) => {
          const isSelected = icon === field.value;
          return (
            <Pressable
              key={icon}
              role="radio"
              aria-label={GOAL_ICONS[icon].label}
              aria-checked={isSelected}
              onPress={() => field.onChange(icon)}
              className="w-[16.6%] items-center active:opacity-60"
            >
              <View
                className={`rounded-2xl border-2 ${isSelected ? 'border-saving' : 'border-transparent'}`}
              >
                <IconTile
                  icon={GOAL_ICONS[icon].name}
                  tone={isSelected ? 'saving' : 'muted'}
                  size={42}
                />
              </View>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
