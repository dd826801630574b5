import { commandContracts } from '../../../domain/commands';
import { createTypedAmountSchema } from '../../../domain/input/amount';
import type { Cents } from '../../../domain/money/cents';
import type { ChoiceOption } from '../ChoiceChips';

const PRESET_CENTS = [100, 500, 1000];

const { input } = commandContracts.moveVault;

export const moveFormSchema = input.extend({
  amountCents: createTypedAmountSchema(input.shape.amountCents),
});

/** The preset amounts below `maxCents`, followed by `maxCents` itself under `maxLabel`. */
export function listMovePresets(
  maxCents: Cents,
  maxLabel: string = 'All',
): (Cents | ChoiceOption<Cents>)[] {
  if (maxCents <= 0) return [];
  return [
    ...PRESET_CENTS.filter((cents) => cents < maxCents),
    { value: maxCents, label: maxLabel },
  ];
}
