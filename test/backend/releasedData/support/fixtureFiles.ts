import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures');

export function listReleasedVersions() {
  return readdirSync(FIXTURES_DIRECTORY);
}

export function readFixtureFile(version, fileName) {
  return readFileSync(path.join(FIXTURES_DIRECTORY, version, fileName), 'utf8');
}
