import { z } from 'zod';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';
import { centsSchema } from '../money/cents';

export const alertKindSchema = z.enum([
  'purchase',
  'over_amount',
  'declined',
  'low_balance',
  'chore_submitted',
]);
export type AlertKind = z.infer<typeof alertKindSchema>;

/** One parent's override of a default. Its id comes from `getAlertRuleId`. */
const alertRuleSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  parentId: z.string(),
  kind: alertKindSchema,
  thresholdCents: centsSchema.nullable(),
  enabled: z.boolean(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;

export const alertRulesCollection = defineCollection('alertRules', alertRuleSchema);

export const alertRulesQuery: CollectionQuery<AlertRule> = { collection: alertRulesCollection };

export function getAlertRuleId(parentId: string, kind: AlertKind): string {
  return `${parentId}_${kind}`;
}

export type AlertSettings = Record<AlertKind, Pick<AlertRule, 'enabled' | 'thresholdCents'>>;

const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  purchase: { enabled: false, thresholdCents: null },
  over_amount: { enabled: false, thresholdCents: 2500 },
  declined: { enabled: true, thresholdCents: null },
  low_balance: { enabled: false, thresholdCents: 2000 },
  chore_submitted: { enabled: true, thresholdCents: null },
};

export function resolveAlertSettings(rules: readonly AlertRule[], parentId: string): AlertSettings {
  const settings = { ...DEFAULT_ALERT_SETTINGS };
  for (const rule of rules) {
    if (rule.parentId === parentId) settings[rule.kind] = rule;
  }
  return settings;
}

/** An event that alerts a parent only if one of their rules matches it. */
export type AlertEvent =
  | { type: 'purchase'; amountCents: number }
  | { type: 'declined' }
  | { type: 'chore_submitted' }
  | { type: 'balance_change'; beforeCents: number; afterCents: number };

/** The settings that `matchesAlertSettings` consults for each type of event. */
export const ALERT_KINDS_BY_EVENT_TYPE: Record<AlertEvent['type'], readonly AlertKind[]> = {
  purchase: ['purchase', 'over_amount'],
  declined: ['declined'],
  chore_submitted: ['chore_submitted'],
  balance_change: ['low_balance'],
};

function getEnabledThreshold(setting: AlertSettings[AlertKind]): number | null {
  return setting.enabled ? setting.thresholdCents : null;
}

export function matchesAlertSettings(event: AlertEvent, settings: AlertSettings): boolean {
  switch (event.type) {
    case 'purchase': {
      const threshold = getEnabledThreshold(settings.over_amount);
      return settings.purchase.enabled || (threshold !== null && event.amountCents > threshold);
    }
    case 'balance_change': {
      const threshold = getEnabledThreshold(settings.low_balance);
      return threshold !== null && event.beforeCents >= threshold && event.afterCents < threshold;
    }
    case 'declined':
    case 'chore_submitted':
      return settings[event.type].enabled;
  }
}
