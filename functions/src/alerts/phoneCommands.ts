import { parentsCollection } from '../../../domain/family/parent';
import { consumeVerificationCode, issueVerificationCode } from '../auth/verificationCodes';
import { defineCommand } from '../core/command';
import { requireProvider } from '../core/runtime';

export const requestPhoneCode = defineCommand('requestPhoneCode', {
  roles: ['parent'],
  rateLimit: {
    maxAttemptCount: 10,
    windowMinutes: 24 * 60,
    message: 'Too many codes were requested. Try again tomorrow',
  },
  providers: ['smsSender'],
  async prepare({ runtime }, { phone }) {
    const code = await issueVerificationCode(runtime, { purpose: 'confirmPhone', address: phone });
    await requireProvider(runtime, 'smsSender').send({
      to: phone,
      text: `${code} is your Pennyburrow code.`,
    });
  },
});

export const confirmPhone = defineCommand('confirmPhone', {
  roles: ['parent'],
  prepare: ({ runtime }, { phone, code }) =>
    consumeVerificationCode(runtime, { purpose: 'confirmPhone', address: phone }, code),
  async execute(transaction, { phone }, { session }) {
    transaction.update(parentsCollection, session.memberId, { phone });
  },
});

export const removePhone = defineCommand('removePhone', {
  roles: ['parent'],
  async execute(transaction, _input, { session }) {
    transaction.update(parentsCollection, session.memberId, { phone: null });
  },
});
