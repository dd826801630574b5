import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TEEN_AGE } from '../../../domain/family/kid';
import { PrivacyNoticeButton } from '../account/PrivacyNoticeButton';
import { CheckboxField } from '../form/BooleanFields';
import type { FieldProps } from '../form/FieldFrame';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';

/** Discloses the data collected about a kid under `TEEN_AGE`, above the consent checkbox. */
export function ConsentField<Values extends FieldValues, Output>(
  fieldProps: FieldProps<Values, Output>,
): ReactElement {
  return (
    <Section title={`What we collect under ${TEEN_AGE}`}>
      <Panel>
        <ListRow
          icon="badge"
          title="Name, birthday and address"
          subtitle="To make and mail their card with our card issuer"
        />
        <ListRow
          icon="receipt-long"
          title="Purchases, chores and goals"
          subtitle="To run their account. Chore photos stay on their device"
        />
        <ListRow
          icon="smartphone"
          title="Which devices they use"
          subtitle="To keep them signed in and send their alerts"
        />
        <PrivacyNoticeButton />
      </Panel>
      <CheckboxField
        hint="You can export or erase your family's data in Settings."
        {...fieldProps}
      />
    </Section>
  );
}
