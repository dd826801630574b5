import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session } from '../../domain/auth/session';
import type { Instant } from '../../domain/calendar/timeZones';
import type { Family } from '../../domain/family/family';
import type { Kid } from '../../domain/family/kid';
import type { Parent } from '../../domain/family/parent';
import type { SharedDeviceCredential } from '../../domain/household/sharedDevice';
import type { ColorScheme } from '../theme/colors';

// Items are read before zod loads, so they are not validated. Bump the version to change a format.
const KEY_PREFIX = 'pennyburrow/v1';

interface StorageItem<Value> {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

function createStorageItem<Value>(key: string): StorageItem<Value> {
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}

function getMemberKeyPrefix(memberId: string): string {
  return `${KEY_PREFIX}/members/${memberId}/`;
}

/** A JSON value that belongs to one member, and is removed when that member signs out. */
function getMemberItem<Value>(memberId: string, name: string): StorageItem<Value> {
  return createStorageItem(getMemberKeyPrefix(memberId) + name);
}

export async function removeMemberItems(memberId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(getMemberKeyPrefix(memberId))),
  );
}

/** The last balances that the server confirmed. A kid's copy holds only that kid. */
export interface CachedBalances {
  updatedAt: Instant;
  family: Family | null;
  parent: Parent | null;
  kids: Kid[];
}

export function getBalancesItem(memberId: string): StorageItem<CachedBalances> {
  return getMemberItem(memberId, 'balances');
}

interface FormattedBalance {
  label: string;
  amount: string;
}

/** `CachedBalances` as display text, so that the first paint needs no formatting code. */
export interface LaunchSummary {
  title: string;
  mainBalance: FormattedBalance;
  otherBalances: FormattedBalance[];
}

export function getLaunchSummaryItem(memberId: string): StorageItem<LaunchSummary> {
  return getMemberItem(memberId, 'launchSummary');
}

export function getSessionItem(profileName: string): StorageItem<Session> {
  return createStorageItem(`${KEY_PREFIX}/profiles/${profileName}/session`);
}

export interface SharedDeviceRegistration {
  credential: SharedDeviceCredential;
  /** The members whose chore photos this device keeps between their sessions. */
  memberIds: string[];
}

export function getSharedDeviceItem(profileName: string): StorageItem<SharedDeviceRegistration> {
  return createStorageItem(`${KEY_PREFIX}/profiles/${profileName}/sharedDevice`);
}

export type ThemeSetting = ColorScheme | 'system';

export const themeSettingItem = createStorageItem<ThemeSetting>(`${KEY_PREFIX}/theme`);
