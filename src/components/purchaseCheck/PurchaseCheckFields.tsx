import type { ReactElement } from 'react';
import { type Category, CATEGORY_LABELS, type Channel } from '../../../domain/cards/categories';
import { type Cents, formatCents } from '../../../domain/money/cents';
import type { PurchaseCheckForm } from '../../hooks/cards/usePurchaseCheck';
import { CATEGORY_ICONS } from '../cards/categoryIcons';
import type { ChoiceOption } from '../ChoiceChips';
import { ChoiceField } from '../form/ChoiceFields';
import { LargeAmountField } from '../form/LargeAmountField';
import { SubmitButton } from '../form/SubmitButton';
import { Panel } from '../Panel';

const SELECTABLE_CATEGORIES: readonly Category[] = [
  'food',
  'fast_food',
  'groceries',
  'gaming',
  'clothes',
  'books',
  'shopping',
  'entertainment',
  'transport',
  'atm',
  'other',
];

const CATEGORY_OPTIONS = SELECTABLE_CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  icon: CATEGORY_ICONS[category],
}));

const CHANNEL_OPTIONS: readonly ChoiceOption<Channel>[] = [
  { value: 'in_person', label: 'In a store', icon: 'store' },
  { value: 'online', label: 'Online', icon: 'language' },
];

interface PurchaseCheckFieldsProps {
  form: PurchaseCheckForm;
  spendCents: Cents;
}

export function PurchaseCheckFields({ form, spendCents }: PurchaseCheckFieldsProps): ReactElement {
  const { control } = form;
  return (
    <>
      <Panel padding="content">
        <LargeAmountField
          control={control}
          name="amountCents"
          label="Price"
          hint={`Type the price. You have ${formatCents(spendCents)}.`}
        />
      </Panel>
      <ChoiceField
        control={control}
        name="category"
        label="What kind of store?"
        options={CATEGORY_OPTIONS}
      />
      <ChoiceField control={control} name="channel" label="Where?" options={CHANNEL_OPTIONS} />
      <SubmitButton form={form} label="Check" />
    </>
  );
}
