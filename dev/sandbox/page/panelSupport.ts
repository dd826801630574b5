import { parseAmount } from '../../../domain/input/amount';
import type { Cents } from '../../../domain/money/cents';
import type { DeliveryMode, DeliveryResult, FamilyDetail } from '../api';

export interface FamilyPanelProps {
  detail: FamilyDetail;
  delivery: DeliveryMode;
}

export function describeDelivery({ webhookStatus }: Partial<DeliveryResult>): string {
  if (webhookStatus === undefined) return 'Saved for the next identity check.';
  if (webhookStatus === null) return 'Event withheld. Send it from Webhooks when you are ready.';
  return webhookStatus === 200 ? 'Event delivered.' : `Event refused with HTTP ${webhookStatus}.`;
}

export function parseCents(amountText: string): Cents {
  const result = parseAmount(amountText);
  if (!result.ok) throw new Error(result.message);
  return result.value;
}

/** Turns "purchase_cleared" into "Purchase cleared". */
export function formatIdentifier(identifier: string): string {
  return identifier.charAt(0).toUpperCase() + identifier.slice(1).replaceAll('_', ' ');
}

export function getKidName(kids: FamilyDetail['kids'], kidId: string): string {
  return kids.find(({ id }) => id === kidId)?.firstName ?? 'Removed kid';
}
