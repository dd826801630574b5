import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { computeKeyedHash } from '../core/hashing';
import type { Runtime } from '../core/runtime';

const scryptAsync = promisify<string, string, number, Buffer>(scrypt);
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

// A PIN has only 10,000 values, so the server's key (the pepper) is what protects a leaked hash.
function derivePinKey(runtime: Runtime, pin: string, salt: string): Promise<Buffer> {
  return scryptAsync(computeKeyedHash(runtime, 'pin', pin), salt, KEY_BYTE_COUNT);
}

/** Returns "scrypt:<salt>:<key>". */
export async function hashPin(runtime: Runtime, pin: string): Promise<string> {
  const salt = randomBytes(SALT_BYTE_COUNT).toString('hex');
  const key = await derivePinKey(runtime, pin, salt);
  return `scrypt:${salt}:${key.toString('hex')}`;
}

export async function matchesPinHash(
  runtime: Runtime,
  pin: string,
  pinHash: string,
): Promise<boolean> {
  const [, salt = '', expectedKey = ''] = pinHash.split(':');
  return timingSafeEqual(await derivePinKey(runtime, pin, salt), Buffer.from(expectedKey, 'hex'));
}
