import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';
import { addHours } from '../../../domain/calendar/timeZones';
import { sandbox, urls } from './testStack';

export interface Fixtures {
  /** Fails the test at its end if any page logged an error that `allowPattern` did not cover. */
  consoleErrors: {
    allowPattern(pattern: RegExp): void;
    watchContext(context: BrowserContext): void;
  };
  /** Opens the app in a new browser context, signed in as `member`, or signed out if it is null. */
  openApp(
    member: { familyId: string; memberId: string } | null,
    options?: BrowserContextOptions & { path?: string },
  ): Promise<Page>;
  /** The clock of the functions and the app. It is reset before and after every test. */
  stackClock: {
    setInstant(instant: string): Promise<void>;
    advanceHours(hourCount: number): Promise<void>;
  };
}

// Chromium logs every failed request, including a refused command and a deliberate offline state.
const EXPECTED_ERROR_PATTERNS = [
  /^Failed to load resource: .* status of 4\d\d .*\/us-central1\/(signIn|family)$/,
  /^Failed to load resource: net::ERR_INTERNET_DISCONNECTED/,
];

async function getSignInUrl(
  { familyId, memberId }: { familyId: string; memberId: string },
  path: string,
) {
  const query = new URLSearchParams({ familyId, memberId });
  const response = await fetch(`${urls.sandbox}/app/sign-in?${query}`, { redirect: 'manual' });
  const location = response.headers.get('location');
  if (!location) throw new Error(`/app/sign-in did not redirect: ${await response.text()}`);

  const url = new URL(path, urls.app);
  new URL(location).searchParams.forEach((value, name) => url.searchParams.set(name, value));
  return url.href;
}

async function setClock(now: string | null) {
  await sandbox.post('/clock', { now });
}

export const test = baseTest.extend<Fixtures>({
  // Playwright requires a destructuring pattern, even an empty one.
  // eslint-disable-next-line no-empty-pattern
  async consoleErrors({}, provideFixture) {
    const messages: string[] = [];
    const allowedPatterns = [...EXPECTED_ERROR_PATTERNS];
    await provideFixture({
      allowPattern: (pattern) => allowedPatterns.push(pattern),
      watchContext(context) {
        context.on('weberror', (webError) =>
          messages.push(webError.error().stack || String(webError.error())),
        );
        context.on('console', (message) => {
          if (message.type() === 'error')
            messages.push(`${message.text()} ${message.location().url}`);
        });
      },
    });
    const unexpectedMessages = messages.filter(
      (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
    );
    expect(unexpectedMessages, 'Unexpected browser console errors').toEqual([]);
  },

  async context({ context, consoleErrors }, provideFixture) {
    consoleErrors.watchContext(context);
    await provideFixture(context);
  },

  async openApp({ browser, consoleErrors }, provideFixture) {
    const contexts: BrowserContext[] = [];
    await provideFixture(async (member, { path = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      consoleErrors.watchContext(context);
      const page = await context.newPage();
      await page.goto(member ? await getSignInUrl(member, path) : path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  stackClock: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture) => {
      // An interrupted run can leave a reused stack's clock moved.
      await setClock(null);
      await provideFixture({
        setInstant: setClock,
        advanceHours: async (hourCount) =>
          setClock(addHours((await sandbox.get('/clock')).now, hourCount)),
      });
      await setClock(null);
    },
    { auto: true },
  ],
});
