import { addDays } from '../../domain/calendar/days';
import { getDayInTimeZone } from '../../domain/calendar/timeZones';
import type { Sandbox } from '../sandbox/createSandbox';
import { DemoDriver } from './DemoDriver';
import { HISTORY_DAY_COUNT, historySteps } from './history';
import { createMembers, DEMO_TIME_ZONE } from './members';

const SIGN_UP_HOUR = 9;
const ACTIVITY_HOUR = 16;

async function setTriggersEnabled({ urls }: Sandbox, isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  const response = await fetch(`${urls.emulatorHub}/functions/${action}`, { method: 'PUT' });
  if (!response.ok) throw new Error(`${action} returned HTTP ${response.status}`);
}

async function replayHistory(sandbox: Sandbox): Promise<string> {
  const driver = new DemoDriver(sandbox, DEMO_TIME_ZONE);
  const today = getDayInTimeZone(sandbox.clock.getCurrentInstant(), DEMO_TIME_ZONE);
  driver.setLocalTime(addDays(today, -HISTORY_DAY_COUNT - 1), SIGN_UP_HOUR);
  const members = await createMembers(driver, today);

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const day = addDays(today, -daysAgo);
    driver.setLocalTime(day, 0);
    await driver.runJobs();

    if (day === today) driver.clock.setCurrentInstant(sandbox.clock.getCurrentInstant());
    else driver.setLocalTime(day, ACTIVITY_HOUR);
    for (const step of historySteps) {
      if (step.daysAgo === daysAgo) await step.run({ ...members, driver, day });
    }
  }
  await driver.runJobs();
  return members.parent.familyId;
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
