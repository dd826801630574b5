import { z } from 'zod';
import { signInCommands } from '../../../domain/auth/commands';
import { parseInput } from '../core/parseInput';
import type { Runtime } from '../core/runtime';
import { lockSharedDevice, unlockSharedDevice } from '../household/sharedDeviceSignIn';
import { requestEmailCode, verifyEmailCode } from './emailSignIn';
import { pairKid } from './pairKid';

const envelopeSchema = z.object({
  command: z.enum([
    'requestEmailCode',
    'verifyEmailCode',
    'pairKid',
    'lockSharedDevice',
    'unlockSharedDevice',
  ]),
});

/** Sign-in commands keep no refId record, because their inputs and results are secrets. */
export async function runSignInCommand(
  runtime: Runtime,
  { data, callerAddress }: { data: unknown; callerAddress: string },
): Promise<unknown> {
  const { command } = parseInput(envelopeSchema, data);
  switch (command) {
    case 'requestEmailCode':
      return requestEmailCode(
        runtime,
        parseInput(signInCommands[command].input, data),
        callerAddress,
      );
    case 'verifyEmailCode':
      return verifyEmailCode(
        runtime,
        parseInput(signInCommands[command].input, data),
        callerAddress,
      );
    case 'pairKid':
      return pairKid(runtime, parseInput(signInCommands[command].input, data), callerAddress);
    case 'lockSharedDevice':
      return lockSharedDevice(runtime, parseInput(signInCommands[command].input, data));
    case 'unlockSharedDevice':
      return unlockSharedDevice(runtime, parseInput(signInCommands[command].input, data));
  }
}
