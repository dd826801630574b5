import { VERIFICATION_CODE_LIFETIME_MINUTES } from '../../../domain/auth/commands';
import { requireProvider, type Runtime } from '../core/runtime';
import { issueVerificationCode } from './verificationCodes';

const SUBJECTS = {
  signIn: 'Your Pennyburrow sign-in code',
  resetPin: 'Your code to reset your Pennyburrow PIN',
};

export async function mailVerificationCode(
  runtime: Runtime,
  purpose: keyof typeof SUBJECTS,
  email: string,
): Promise<void> {
  const mailSender = requireProvider(runtime, 'mailSender');
  const code = await issueVerificationCode(runtime, { purpose, address: email });
  await mailSender.send({
    to: email,
    subject: SUBJECTS[purpose],
    text: [
      `${SUBJECTS[purpose]} is ${code}.`,
      `It works once, for ${VERIFICATION_CODE_LIFETIME_MINUTES} minutes. We will never ask you for it.`,
      "If you didn't ask for this code, you can ignore this message.",
    ].join('\n\n'),
  });
}
