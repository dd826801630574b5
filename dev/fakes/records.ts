import { randomUUID } from 'node:crypto';

/** A request that a provider would reject: an unknown record or an impossible transition. */
export class ProviderRequestError extends Error {}

export function generateRef(prefix: string): string {
  return `${prefix}_${randomUUID().replaceAll('-', '')}`;
}

export function findRecord<Value>(records: Record<string, Value>, key: string): Value | undefined {
  return Object.hasOwn(records, key) ? records[key] : undefined;
}

export function requireRecord<Value>(
  records: Record<string, Value>,
  keyName: string,
  key: string,
): Value {
  const record = findRecord(records, key);
  if (!record) throw new ProviderRequestError(`Unknown ${keyName} "${key}"`);
  return record;
}
