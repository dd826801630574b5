import { parentsCollection } from '../../../domain/family/parent';
import { type CommandContext, defineCommand } from '../core/command';
import { mailVerificationCode } from './codeMail';
import { storePinHash } from './memberSecrets';
import { resetPinCounter } from './pinAttempts';
import { hashPin } from './pinHash';
import { consumeVerificationCode } from './verificationCodes';
import { verifyOwnPin } from './verifyPin';

async function getCallerEmail({ reader, session }: CommandContext): Promise<string> {
  const parent = await reader.require(parentsCollection, session.memberId);
  return parent.email;
}

export const changePin = defineCommand('changePin', {
  roles: ['parent'],
  async prepare(context, { currentPin, newPin }) {
    await verifyOwnPin(context, currentPin, 'currentPin');
    return hashPin(context.runtime, newPin);
  },
  async execute(transaction, _input, { session, prepared: pinHash }) {
    storePinHash(transaction, session.memberId, pinHash);
  },
});

// An unverified parent can reset the PIN, because `closeFamily` needs it.
export const requestPinReset = defineCommand('requestPinReset', {
  roles: ['parent'],
  allowsUnverified: true,
  providers: ['mailSender'],
  async prepare(context) {
    await mailVerificationCode(context.runtime, 'resetPin', await getCallerEmail(context));
  },
});

export const resetPin = defineCommand('resetPin', {
  roles: ['parent'],
  allowsUnverified: true,
  async prepare(context, { code, newPin }) {
    const { runtime, session } = context;
    const address = await getCallerEmail(context);
    await consumeVerificationCode(runtime, { purpose: 'resetPin', address }, code);
    await resetPinCounter(runtime, { memberId: session.memberId, target: 'own' });
    return hashPin(runtime, newPin);
  },
  async execute(transaction, _input, { session, prepared: pinHash }) {
    storePinHash(transaction, session.memberId, pinHash);
  },
});
