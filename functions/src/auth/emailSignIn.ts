import type { CommandResult, ParsedCommandInput } from '../../../domain/commands';
import { parentsCollection } from '../../../domain/family/parent';
import { notifyParentsUrgently } from '../alerts/notify';
import { commitFamilyChange } from '../core/commit';
import { createStateError } from '../core/errors';
import { AttemptCounter, consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { requireProvider, type Runtime } from '../core/runtime';
import { findOrCreateAccount } from './accounts';
import { mailVerificationCode } from './codeMail';
import { buildMemberDevicesQuery, createDeviceToken, registerDevice } from './devices';
import { consumeVerificationCode } from './verificationCodes';

// High enough for the many phones that share one address behind a carrier's NAT.
const CODE_REQUESTS_PER_CALLER: RateLimit = {
  name: 'codeRequestsPerCaller',
  maxAttemptCount: 150,
  windowMinutes: 15,
  message: 'Too many codes were requested. Try again in 15 minutes',
};

// Without it, one caller could spread guesses over any number of addresses.
const CODE_FAILURES_PER_CALLER: RateLimit = {
  name: 'codeFailuresPerCaller',
  maxAttemptCount: 100,
  windowMinutes: 15,
  message: 'Too many wrong codes. Try again in 15 minutes',
};

/** Does not look the account up, so neither the reply nor its timing reveals whether one exists. */
export async function requestEmailCode(
  runtime: Runtime,
  { email }: ParsedCommandInput<'requestEmailCode'>,
  callerAddress: string,
): Promise<void> {
  requireProvider(runtime, 'mailSender');
  await consumeRateLimit(runtime, CODE_REQUESTS_PER_CALLER, callerAddress);
  await mailVerificationCode(runtime, 'signIn', email);
}

export async function verifyEmailCode(
  runtime: Runtime,
  { email, code, deviceName }: ParsedCommandInput<'verifyEmailCode'>,
  callerAddress: string,
): Promise<CommandResult<'verifyEmailCode'>> {
  const callerCounter = new AttemptCounter(runtime, CODE_FAILURES_PER_CALLER, callerAddress);
  await consumeVerificationCode(runtime, { purpose: 'signIn', address: email }, code, [
    callerCounter,
  ]);
  const { account, isNew } = await findOrCreateAccount(runtime, email);
  const { familyId, parentId } = account;

  const device = await commitFamilyChange(
    runtime,
    {
      familyId,
      refId: 'signIn',
      prefetch: [[parentsCollection, parentId], buildMemberDevicesQuery(parentId)],
    },
    async (transaction) => {
      const parent = await transaction.get(parentsCollection, parentId);
      if (!parent || transaction.family.status === 'closed') {
        throw createStateError(
          'Your old account is still being erased. Try again in a few minutes',
        );
      }
      const newDevice = await registerDevice(transaction, {
        memberId: parentId,
        role: 'parent',
        name: deviceName,
      });
      if (!isNew) {
        const content = {
          title: 'New sign-in to your account',
          body: `${deviceName} signed in. If that wasn't you, unlink it now.`,
          refType: 'device',
          refId: newDevice.id,
        } as const;
        notifyParentsUrgently(transaction, content, [parentId]);
      }
      return newDevice;
    },
  );
  return createDeviceToken(runtime, familyId, device);
}
