import type { Sandbox } from '../sandbox/createSandbox';
import { replayHistory } from './history';

async function setTriggersEnabled({ urls }: Sandbox, isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  const response = await fetch(`${urls.emulatorHub}/functions/${action}`, { method: 'PUT' });
  if (!response.ok) throw new Error(`${action} returned HTTP ${response.status}`);
}

/** Creates the Riveras through the real commands, and returns their `familyId`. */
export async function createDemoFamily(sandbox: Sandbox): Promise<string> {
  // The emulator's outbox trigger would run the history's tasks at the sandbox's current time.
  await setTriggersEnabled(sandbox, false);
  try {
    return await replayHistory(sandbox);
  } finally {
    await setTriggersEnabled(sandbox, true);
  }
}
