import type { SpendingState } from '../cards/decision';
import { isRequestOpen, type KidRequest } from './request';

export type RequestDisplayStatus =
  | 'pending'
  | 'expired'
  | 'denied'
  | 'cancelled'
  | 'money_sent'
  | 'pass_available'
  | 'pass_used'
  | 'pass_ended';

export function getRequestDisplayStatus(
  request: KidRequest,
  { limits, today, now }: SpendingState,
): RequestDisplayStatus {
  if (request.status === 'pending') return isRequestOpen(request, today) ? 'pending' : 'expired';
  if (request.status !== 'approved') return request.status;
  if (!request.passTerms) return 'money_sent';

  const pass = limits.passes.find(({ requestId }) => requestId === request.id);
  if (pass?.purchaseId) return 'pass_used';
  return pass && pass.expiresAt > now ? 'pass_available' : 'pass_ended';
}
