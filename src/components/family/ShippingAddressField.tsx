import { type ReactElement, useState } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { type Address, formatAddress } from '../../../domain/input/address';
import { AddressFields } from '../form/AddressFields';
import type { FieldProps } from '../form/FieldFrame';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';

/** Shows a pre-filled address as one row, which expands into its fields on request. */
export function ShippingAddressField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>): ReactElement {
  const address: Address = useWatch({ control, name });
  const [isEditing, setIsEditing] = useState(address.line1 === '');

  if (isEditing) {
    return (
      <Section title={label}>
        <AddressFields control={control} name={name} />
      </Section>
    );
  }
  return (
    <Section title={label} action={{ label: 'Change', onPress: () => setIsEditing(true) }}>
      <Panel>
        <ListRow icon="local-shipping" title="We mail cards to" subtitle={formatAddress(address)} />
      </Panel>
    </Section>
  );
}
