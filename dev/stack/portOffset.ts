import { getPorts } from '../ports';
import { StartupError } from './StartupError';

export const DEV_PORT_OFFSET = 0;
export const TEST_PORT_OFFSET = 10_000;

const MAX_PORT_OFFSET = 65_535 - Math.max(...Object.values(getPorts(0)));

export function readPortOffset(defaultOffset: number): number {
  const text = process.env.PORT_OFFSET?.trim();
  if (!text) return defaultOffset;
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT_OFFSET) {
    throw new StartupError(
      `PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, not "${text}".`,
    );
  }
  return Number(text);
}
