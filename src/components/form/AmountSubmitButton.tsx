import type { ReactElement } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { parseAmount } from '../../../domain/input/amount';
import { formatCents } from '../../../domain/money/cents';
import type { CommandForm } from '../../hooks/useCommandForm';
import { SubmitButton } from './SubmitButton';

interface AmountSubmitButtonProps<Values extends FieldValues, Output> {
  form: CommandForm<Values, Output>;
  /** The amount field. */
  name: FieldPath<Values>;
  verb: string;
  /** The label while there is no valid amount. The default is `verb`. */
  emptyLabel?: string;
  disabledReason?: string | null;
}

/** Echoes the parsed amount ("Load $3.80"), so the user sees how their text was read. */
export function AmountSubmitButton<Values extends FieldValues, Output>({
  form,
  name,
  verb,
  emptyLabel = verb,
  disabledReason,
}: AmountSubmitButtonProps<Values, Output>): ReactElement {
  const amount = parseAmount(useWatch({ control: form.control, name }));
  const label = amount.ok ? `${verb} ${formatCents(amount.value)}` : emptyLabel;
  return <SubmitButton form={form} label={label} disabledReason={disabledReason} />;
}
