import { FunctionsError } from 'firebase/functions';
import { type ErrorDetails, errorDetailsSchema } from '../../domain/commands/errorDetails';

const HTTP_STATUS_SUFFIX = / \[\d+\]$/;
const UNREACHABLE_MESSAGE = "We couldn't reach Pennyburrow. Check your connection and try again.";
const TIMEOUT_MESSAGE = "That's taking too long. Try again. It won't happen twice.";

export interface CommandError extends ErrorDetails {
  /** An `HttpsError` code, such as "failed-precondition". */
  code: string;
  /** Shown to the user as is. */
  message: string;
}

export function convertToCommandError(error: unknown): CommandError {
  if (!(error instanceof FunctionsError))
    return { code: 'unavailable', message: UNREACHABLE_MESSAGE };

  const code = error.code.replace('functions/', '');
  const message = error.message.replace(HTTP_STATUS_SUFFIX, '');
  // The SDK uses the code as the message when the server sent none.
  if (message.toLowerCase() === code) {
    return { code, message: code === 'deadline-exceeded' ? TIMEOUT_MESSAGE : UNREACHABLE_MESSAGE };
  }
  return { ...errorDetailsSchema.safeParse(error.details).data, code, message };
}
