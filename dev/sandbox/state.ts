import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { AdjustableClock } from '../fakes/AdjustableClock';
import type { FakeBank } from '../fakes/FakeBank';
import type { FakeCardIssuer } from '../fakes/FakeCardIssuer';
import type { FakeMailSender } from '../fakes/FakeMailSender';
import type { FakeSmsSender } from '../fakes/FakeSmsSender';
import type { EventRecord, IdentityResult } from './api';

export interface SandboxState {
  cardIssuer: FakeCardIssuer['state'];
  bankLink: FakeBank['state'];
  mailSender: FakeMailSender['state'];
  smsSender: FakeSmsSender['state'];
  clock: AdjustableClock['state'];
  /** Oldest first. */
  eventRecords: EventRecord[];
  /** Overrides of the automatic identity review, keyed by `familyId`. */
  identityResults: Record<string, IdentityResult>;
  demoFamilyId: string | null;
}

const STATE_FILE_NAME = 'sandbox.json';

export function loadSandboxState(dataDirectory: string): SandboxState | undefined {
  const filePath = path.join(dataDirectory, STATE_FILE_NAME);
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : undefined;
}

export function saveSandboxState(dataDirectory: string, state: SandboxState): void {
  mkdirSync(dataDirectory, { recursive: true });
  writeFileSync(path.join(dataDirectory, STATE_FILE_NAME), JSON.stringify(state));
}
