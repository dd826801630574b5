import type { FunctionsErrorCode } from 'firebase-functions/https';
import type { ErrorDetails } from '../../../domain/commands/errorDetails';

/** An expected rejection. `message` is shown to the user, so it is written in their words. */
export class CommandError extends Error {
  constructor(
    readonly code: FunctionsErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'CommandError';
  }
}

/** The request is well-formed, but the current state does not allow it. */
export function createStateError(message: string, details?: ErrorDetails): CommandError {
  return new CommandError('failed-precondition', message, details);
}

export function createFieldError(field: string, message: string): CommandError {
  return new CommandError('invalid-argument', message, { field });
}

export function createNotFoundError(): CommandError {
  return new CommandError('not-found', "We couldn't find that. It may have been removed");
}

export function createSignedOutError(): CommandError {
  return new CommandError('unauthenticated', 'You are signed out. Please sign in again');
}
