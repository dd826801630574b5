import { addDays, type Day, getWeekday } from '../../domain/calendar/days';
import { getDayInTimeZone } from '../../domain/calendar/timeZones';
import type { Sandbox } from '../sandbox/createSandbox';
import { DemoDriver } from './DemoDriver';
import {
  DAILY_JOBS_DAY_COUNT,
  EVERY_DAY,
  HISTORY_DAY_COUNT,
  type HistoryStep,
} from './HistoryStep';
import { createMembers, DEMO_TIME_ZONE } from './members';
import { getSeededFraction } from './seededRandom';
import { cardSteps } from './steps/cards';
import { choreSteps } from './steps/chores';
import { ALLOWANCE_WEEKDAY, fundingSteps, linkBankAndLoad } from './steps/funding';
import { inboxSteps } from './steps/inbox';
import { learningSteps } from './steps/learning';
import { purchaseSteps } from './steps/purchases';
import { requestSteps } from './steps/requests';
import { savingSteps } from './steps/saving';
import { spendingHabitSteps } from './steps/spendingHabits';

/** Early enough for the first load to settle before the history starts. */
const SIGN_UP_DAYS_AGO = HISTORY_DAY_COUNT + 7;
const SIGN_UP_HOUR = 9;
const JOB_HOUR = 8;

const STEPS = [
  ...fundingSteps,
  ...cardSteps,
  ...choreSteps,
  ...savingSteps,
  ...spendingHabitSteps,
  ...purchaseSteps,
  ...requestSteps,
  ...learningSteps,
  ...inboxSteps,
].sort((first, second) => first.hour - second.hour);

function listSteps(daysAgo: number): HistoryStep[] {
  return STEPS.filter((step) => [step.daysAgo].flat().includes(daysAgo));
}

/** Jobs take about half of the replay's time, and they catch up on the days that they skip. */
function shouldRunJobs(day: Day, daysAgo: number): boolean {
  const isPayday = getWeekday(day) === ALLOWANCE_WEEKDAY || day.endsWith('-01');
  return isPayday || daysAgo <= DAILY_JOBS_DAY_COUNT;
}

/** Creates the family and replays its history up to the sandbox's current time. Returns `familyId`. */
export async function replayHistory(sandbox: Sandbox): Promise<string> {
  const driver = new DemoDriver(sandbox, DEMO_TIME_ZONE);
  const today = getDayInTimeZone(sandbox.clock.getCurrentInstant(), DEMO_TIME_ZONE);
  driver.setLocalTime(addDays(today, -SIGN_UP_DAYS_AGO), SIGN_UP_HOUR);
  const members = await createMembers(driver, today);
  const bankAccountId = await linkBankAndLoad(driver, members.parent);
  const familyContext = { ...members, driver, bankAccountId, unclearedPurchaseIds: [] };

  for (const daysAgo of EVERY_DAY) {
    const day = addDays(today, -daysAgo);
    driver.setLocalTime(day, JOB_HOUR);
    if (shouldRunJobs(day, daysAgo)) await driver.runJobs();

    for (const { hour, run } of listSteps(daysAgo)) {
      driver.setLocalTime(day, hour + getSeededFraction('minute', daysAgo, hour));
      await run({ ...familyContext, day, daysAgo });
    }
  }
  await driver.runJobs();
  return members.parent.familyId;
}
