import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { avatarColorSchema } from '../../../domain/family/kid';
import { AVATAR_COLORS } from '../../theme/colors';
import { FieldFrame, type FieldProps } from '../form/FieldFrame';
import { Icon } from '../Icon';

export function AvatarColorField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} error={fieldState.error}>
      <View role="radiogroup" aria-label={label} className="max-w-[360px] flex-row justify-between">
        {avatarColorSchema.options.map((color) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={color}
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            className="h-11 w-11 items-center justify-center rounded-full active:opacity-70"
            style={{ backgroundColor: AVATAR_COLORS[color] }}
          >
            {color === field.value && <Icon name="check" tone="white" size={26} />}
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
