import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Runtime } from './runtime';

export function generateId(): string {
  return randomBytes(12).toString('hex');
}

/** Derives a valid document id from arbitrary, non-secret text. */
export function deriveId(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}

/** HMAC under the server's key, so a low-entropy value cannot be brute-forced from a database dump. */
export function computeKeyedHash(runtime: Runtime, ...parts: string[]): string {
  return createHmac('sha256', runtime.getHashingKey()).update(JSON.stringify(parts)).digest('hex');
}
