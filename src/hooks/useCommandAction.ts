import type { CommandInput, CommandName, CommandResult } from '../../domain/commands';
import { type Confirmation, useConfirm } from '../context/ConfirmContext';
import { useShowToast } from '../context/ShowToastContext';
import type { CommandError } from '../services/commandError';
import { ALREADY_PENDING_ERROR, useCommand } from './useCommand';

export interface CommandActionOptions<Name extends CommandName> {
  confirmation?: Confirmation;
  successMessage?: string;
  onSuccess?: (result: CommandResult<Name>) => void;
  /** Return true when the error has been dealt with, to skip its toast. */
  onError?: (error: CommandError) => boolean | void;
}

interface CommandAction<Name extends CommandName> {
  /** Resolves to whether the command succeeded. */
  run: (input: CommandInput<Name>, options?: CommandActionOptions<Name>) => Promise<boolean>;
  isPending: boolean;
}

/** A one-tap command: an optional confirmation, then a toast with the outcome. */
export function useCommandAction<Name extends CommandName>(commandName: Name): CommandAction<Name> {
  const command = useCommand(commandName);
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();

  async function run(
    input: CommandInput<Name>,
    options: CommandActionOptions<Name> = {},
  ): Promise<boolean> {
    if (options.confirmation && !(await requestConfirmation(options.confirmation))) return false;

    const outcome = await command.run(input, JSON.stringify([commandName, input]));
    if (outcome.ok) {
      if (options.successMessage) showToast(options.successMessage);
      options.onSuccess?.(outcome.result);
    } else if (outcome.error !== ALREADY_PENDING_ERROR && !options.onError?.(outcome.error)) {
      showToast(outcome.error.message, 'error');
    }
    return outcome.ok;
  }

  return { run, isPending: command.isPending };
}
