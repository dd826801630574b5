import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Kid } from '../../../domain/family/kid';
import { type ChoiceOption, MultiChoiceChips } from '../ChoiceChips';
import { FieldFrame } from '../form/FieldFrame';
import { createKidOptions } from '../KidPicker';

const LABEL = 'Who does it';
const CLAIMABLE_OPTION: ChoiceOption<null> = { value: null, label: 'Up for grabs' };
const CLAIMABLE_HINT = 'The first kid to claim it does it. Unclaimed, it counts against nobody.';

/** Edits `kidIds`, where null makes the chore claimable. Render it inside a `FormProvider`. */
export function AssigneeField({ kids }: { kids: readonly Kid[] }): ReactElement {
  const { field, fieldState } = useController<{ kidIds: string[] | null }, 'kidIds'>({
    name: 'kidIds',
  });
  const isClaimable = field.value === null;

  function handleChange(values: (string | null)[]): void {
    const becomesClaimable = !isClaimable && values.includes(null);
    field.onChange(becomesClaimable ? null : values.filter((value) => value !== null));
  }

  return (
    <FieldFrame
      label={LABEL}
      hint={isClaimable ? CLAIMABLE_HINT : undefined}
      error={fieldState.error}
    >
      <MultiChoiceChips<string | null>
        label={LABEL}
        options={[...createKidOptions(kids), CLAIMABLE_OPTION]}
        values={field.value ?? [null]}
        onChange={handleChange}
      />
    </FieldFrame>
  );
}
