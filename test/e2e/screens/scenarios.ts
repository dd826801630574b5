import type { Page } from '@playwright/test';
import { cardsCollection } from '../../../domain/cards/card';
import {
  createFamily,
  createVerifiedParent,
  generateEmail,
  PARENT_PIN,
  sandbox,
  signUpParent,
  submitIdentity,
} from '../support';
import { getButton } from '../support/accountSteps';
import type { Fixtures } from '../support/fixtures';
import type { ScenarioName } from './catalog';
import { seedDemoFamily } from './demoFamily';
import { findDocumentId } from './findDocumentId';
import { createLargeFamily } from './largeFamily';
import { waitUntilRendered } from './openView';
import { crashAtLaunch, restartWithoutBalances, stallAtLaunch } from './startupStates';

type Member = { familyId: string; memberId: string };

interface Scenario {
  /** Null is signed out. */
  member: Member | null;
  parameters?: Record<string, string>;
  /** Runs once after the page loads. */
  preparePage?: (page: Page) => Promise<void>;
  /** Matches the console errors that the scenario causes on purpose. */
  expectedErrorPattern?: RegExp;
}

interface FamilyFixture {
  parent: Member;
  kid: Member;
  parameters: Record<string, string>;
}

function selectMember(role: 'parent' | 'kid', family: FamilyFixture): Scenario {
  return { member: family[role], parameters: family.parameters };
}

async function createUnfundedFamily(): Promise<FamilyFixture> {
  const { familyId, parent, kids } = await createFamily({ balanceCents: 0 });
  const { kidId } = kids[0];
  await sandbox.post('/card/ship', { familyId, kidId });
  const cardId = await findDocumentId(familyId, cardsCollection, { type: 'physical' });
  return { parent, kid: kids[0], parameters: { kidId, cardId } };
}

async function createInvitationScenario(): Promise<Scenario> {
  const owner = await createVerifiedParent();
  const invitee = await signUpParent();
  await owner.sendCommand('inviteParent', { email: invitee.email });
  return { member: invitee };
}

async function createIdentityScenario(result: 'pending' | 'rejected'): Promise<Scenario> {
  const parent = await signUpParent();
  await sandbox.post('/identity', { familyId: parent.familyId, result: 'pending' });
  await submitIdentity(parent);
  await sandbox.post('/identity', { familyId: parent.familyId, result });
  return { member: parent };
}

async function shareDevice(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Devices/).click();
  await getButton(page, /^Share this device/).click();
  await page.getByLabel('Device name').fill('Kitchen tablet');
  await getButton(page, 'Share and lock').click();
  await page.getByRole('heading', { name: "Who's here?" }).waitFor();
}

async function shareAndUnlockDevice(page: Page) {
  await shareDevice(page);
  await getButton(page, /^Jordan/).click();
  await page.getByLabel('Your PIN').fill(PARENT_PIN);
  await getButton(page, 'Switch person').waitFor();
}

async function createSharedDeviceScenario(preparePage: Scenario['preparePage']): Promise<Scenario> {
  const { parent } = await createFamily({ kids: [{ firstName: 'Ava' }, { firstName: 'Leo' }] });
  return { member: parent, preparePage };
}

async function disconnectNetwork(page: Page) {
  await page.context().setOffline(true);
  await page.getByText(/^Updated /).waitFor();
}

async function createOfflineScenario(role: 'parent' | 'kid'): Promise<Scenario> {
  const { parent, kids } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 825 }] });
  return { member: role === 'parent' ? parent : kids[0], preparePage: disconnectNetwork };
}

const SCENARIO_FACTORIES: Record<ScenarioName, () => Promise<Scenario>> = {
  'signed-out': async () => ({ member: null, parameters: { email: generateEmail() } }),
  onboarding: async () => ({ member: await signUpParent() }),
  'invited-parent': createInvitationScenario,
  'pending-identity': () => createIdentityScenario('pending'),
  'rejected-identity': () => createIdentityScenario('rejected'),
  'locked-device': () => createSharedDeviceScenario(shareDevice),
  'unlocked-device': () => createSharedDeviceScenario(shareAndUnlockDevice),
  'new-parent': async () => ({ member: await createVerifiedParent() }),
  'first-kid-parent': async () => selectMember('parent', await createUnfundedFamily()),
  'new-kid': async () => selectMember('kid', await createUnfundedFamily()),
  'large-family-parent': async () => selectMember('parent', await createLargeFamily()),
  'large-family-kid': async () => selectMember('kid', await createLargeFamily()),
  'offline-parent': () => createOfflineScenario('parent'),
  'offline-kid': () => createOfflineScenario('kid'),
  'first-launch': async () => ({ member: null, preparePage: stallAtLaunch }),
  'cached-launch': async () => ({
    member: (await createLargeFamily()).parent,
    preparePage: stallAtLaunch,
  }),
  connecting: async () => ({
    member: await createVerifiedParent(),
    preparePage: restartWithoutBalances,
    expectedErrorPattern: /Could not reach Cloud Firestore backend/,
  }),
  crash: async () => ({
    member: null,
    preparePage: crashAtLaunch,
    expectedErrorPattern: /AppRoot/,
  }),
  'demo-parent': async () => selectMember('parent', await seedDemoFamily()),
  'demo-kid': async () => selectMember('kid', await seedDemoFamily()),
};

/** Creates the scenario's data and loads the app once, with no animations to wait for. */
export async function startScenario(
  name: ScenarioName,
  { openApp, consoleErrors }: Pick<Fixtures, 'openApp' | 'consoleErrors'>,
) {
  const {
    member,
    parameters = {},
    preparePage,
    expectedErrorPattern,
  } = await SCENARIO_FACTORIES[name]();
  if (expectedErrorPattern) consoleErrors.allowPattern(expectedErrorPattern);
  const page = await openApp(member, { reducedMotion: 'reduce' });
  await page.getByRole('button').first().waitFor();
  await waitUntilRendered(page);
  await preparePage?.(page);
  return { page, parameters };
}
