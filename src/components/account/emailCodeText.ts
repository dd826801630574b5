import { VERIFICATION_CODE_LIFETIME_MINUTES } from '../../../domain/auth/commands';

export const EMAIL_CODE_HINT = `It works for ${VERIFICATION_CODE_LIFETIME_MINUTES} minutes. Not there? Look in spam.`;
export const CODE_RESENT_MESSAGE = 'We sent a new code. Use the latest one.';
