import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { AdjustableClock } from '../fakes/AdjustableClock';

/** A file lets every worker process read the sandbox's clock synchronously. */
export function readClockFile(filePath: string): AdjustableClock {
  return new AdjustableClock(JSON.parse(readFileSync(filePath, 'utf8')));
}

/** Replaces the file atomically, so that a reader never sees a partial write. */
export function writeClockFile(filePath: string, clock: AdjustableClock): void {
  const temporaryPath = `${filePath}.tmp`;
  writeFileSync(temporaryPath, JSON.stringify(clock.state));
  renameSync(temporaryPath, filePath);
}
