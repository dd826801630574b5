import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '../../../domain/input/credentials';

export const MAX_CODE_ATTEMPT_COUNT = 5;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}
