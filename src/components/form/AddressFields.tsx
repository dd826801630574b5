import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { Address } from '../../../domain/input/address';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

type FieldBinding<Values extends FieldValues, Output> = Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
>;

export function AddressFields<Values extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Values, Output>): ReactElement {
  function bindField(key: keyof Address): FieldBinding<Values, Output> {
    return { control, name: `${name}.${key}` as FieldPath<Values> };
  }

  return (
    <View className="gap-4">
      <TextField
        {...bindField('line1')}
        label="Street address"
        autoComplete="address-line1"
        autoCapitalize="words"
      />
      <TextField
        {...bindField('line2')}
        label="Apartment or unit (optional)"
        autoComplete="address-line2"
      />
      <TextField
        {...bindField('city')}
        label="City"
        textContentType="addressCity"
        autoCapitalize="words"
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField
            {...bindField('state')}
            label="State"
            textContentType="addressState"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
        <View className="flex-1">
          <TextField
            {...bindField('zip')}
            label="ZIP code"
            autoComplete="postal-code"
            inputMode="numeric"
          />
        </View>
      </View>
    </View>
  );
}
