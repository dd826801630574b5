import { type ComponentProps, type ReactElement, useState } from 'react';
import type { CommandName } from '../../../domain/commands';
import type { Cents } from '../../../domain/money/cents';
import type { CommandError } from '../../services/commandError';
import { CommandButton } from '../CommandButton';
import { LoadMoneySheet } from './LoadMoneySheet';

/** A `CommandButton` that offers to load the difference when the family balance is too low. */
export function FundedCommandButton<Name extends CommandName>(
  props: ComponentProps<typeof CommandButton<Name>>,
): ReactElement {
  const [shortfallCents, setShortfallCents] = useState<Cents | null>(null);

  function handleError(error: CommandError): boolean | void {
    if (error.shortfallCents === undefined) return props.onError?.(error);
    setShortfallCents(error.shortfallCents);
    return true;
  }

  return (
    <>
      <CommandButton<Name> {...props} onError={handleError} />
      {shortfallCents !== null && (
        <LoadMoneySheet shortfallCents={shortfallCents} onClose={() => setShortfallCents(null)} />
      )}
    </>
  );
}
