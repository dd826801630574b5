import { type ReactElement, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { formatTime } from '../../../domain/calendar/timeLabels';
import { listTimeZoneOptions } from '../../../domain/calendar/timeZoneOptions';
import { useNow } from '../../hooks/useClock';
import { getDeviceTimeZone } from '../../services/deviceInfo';
import { ChoiceField } from '../form/ChoiceFields';
import type { FieldProps } from '../form/FieldFrame';

/** Offers the US zones, the device's zone and the field's initial value. */
export function TimeZoneField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'>): ReactElement {
  const timeZone: string = useWatch({ control, name });
  const [options] = useState(() => listTimeZoneOptions([timeZone, getDeviceTimeZone()]));
  const localTime = formatTime(useNow(), timeZone);

  return (
    <ChoiceField
      control={control}
      name={name}
      label="Time zone"
      options={options}
      hint={`It's ${localTime} there now`}
    />
  );
}
