import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import type { z } from 'zod';
import type { CommandInput, CommandName, CommandResult } from '../../domain/commands';
import { type Confirmation, useConfirm } from '../context/ConfirmContext';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ShowToastContext';
import { type CommandError, convertToCommandError } from '../services/commandError';
import { useCommand } from './useCommand';

interface CommandFormOptions<Name extends CommandName, Values extends FieldValues, Input> {
  /** Parses the field values into the command's input. */
  schema: z.ZodType<Input, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  getConfirmation?: (input: Input) => Confirmation | null;
  getSuccessMessage?: (input: Input) => string;
  /** The form stays pending until a returned promise settles. */
  onSuccess?: (result: CommandResult<Name>, input: Input) => unknown;
  onError?: (error: CommandError) => void;
}

export interface FormSubmission {
  submit: () => Promise<void>;
  isPending: boolean;
  isDirty: boolean;
  /** The last error, unless it is shown beside a field. */
  error: CommandError | null;
}

export type CommandForm<Values extends FieldValues, Input> = UseFormReturn<Values, unknown, Input> &
  FormSubmission;

/** Returns the message of an invalid value that has no rendered field to show it. */
function findUnrenderedError(errors: FieldErrors): string | undefined {
  return Object.values(errors)
    .map((error) => (error && 'ref' in error && error.ref ? undefined : error?.message))
    .find((message) => typeof message === 'string');
}

/** A react-hook-form form that submits `commandName`. Each mounted form is one intent. */
export function useCommandForm<
  Name extends CommandName,
  Values extends FieldValues,
  Input extends CommandInput<Name>,
>(commandName: Name, options: CommandFormOptions<Name, Values, Input>): CommandForm<Values, Input> {
  const command = useCommand(commandName);
  const { crashReporter } = useServices();
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();
  const isSubmittingRef = useRef(false);
  const isMountedRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<CommandError | null>(null);
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(options.schema),
    defaultValues: options.defaultValues,
  });
  // `useForm` mutates one object, so the React Compiler would memoize a stale `form.formState`.
  const formState = useFormState({ control: form.control });

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showCommandError(commandError: CommandError): void {
    // The user may have closed the form while the command was in flight.
    if (!isMountedRef.current) return showToast(commandError.message, 'error');

    const field = commandError.field as FieldPath<Values> | undefined;
    options.onError?.(commandError);
    if (field) form.setError(field, { message: commandError.message }, { shouldFocus: true });
    if (!field || !form.getFieldState(field).error?.ref) setError(commandError);
  }

  function showValidationError(errors: FieldErrors<Values>): void {
    const message = findUnrenderedError(errors);
    if (message) setError({ code: 'invalid-argument', message });
  }

  async function sendInput(input: Input): Promise<void> {
    const confirmation = options.getConfirmation?.(input);
    if (confirmation && !(await requestConfirmation(confirmation))) return;

    const outcome = await command.run(input);
    if (!outcome.ok) return showCommandError(outcome.error);

    form.reset(form.getValues());
    if (options.getSuccessMessage) showToast(options.getSuccessMessage(input));
    await options.onSuccess?.(outcome.result, input);
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsPending(true);
    setError(null);
    await form
      .handleSubmit(sendInput, showValidationError)()
      .catch((cause) => {
        crashReporter?.recordError(cause);
        setError(convertToCommandError(cause));
      });
    isSubmittingRef.current = false;
    setIsPending(false);
  }

  return { ...form, formState, submit, error, isPending, isDirty: formState.isDirty };
}
