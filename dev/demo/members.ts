import { addDays, type Day } from '../../domain/calendar/days';
import type { AvatarColor } from '../../domain/family/kid';
import { setIdentityResult } from '../sandbox/identityReviews';
import { SANDBOX_DEVICE_NAME } from '../sandbox/signInLinks';
import type { SignedInMember } from '../SignedInMember';
import { DEMO_LOGIN } from './demoLogin';
import type { DemoDriver } from './DemoDriver';

export const DEMO_TIME_ZONE = 'America/New_York';

export type DemoMembers = Record<'parent' | 'coParent' | 'ava' | 'leo' | 'mia', SignedInMember>;

const ADDRESS = { line1: '48 Maple Street', city: 'Montclair', state: 'NJ', zip: '07042' };

async function signIn(driver: DemoDriver, email: string): Promise<SignedInMember> {
  await driver.sendSignInCommand('requestEmailCode', { email });
  const { token } = await driver.sendSignInCommand('verifyEmailCode', {
    email,
    code: driver.sandbox.mailSender.getLatestCode(email),
    deviceName: SANDBOX_DEVICE_NAME,
  });
  return driver.createMember(token);
}

async function verifyIdentity(
  driver: DemoDriver,
  parent: SignedInMember,
  identity: { legalName: string; dob: Day; idLast4: string },
): Promise<void> {
  await parent.sendCommand('submitIdentity', {
    ...identity,
    address: ADDRESS,
    timeZone: DEMO_TIME_ZONE,
    pin: DEMO_LOGIN.parentPin,
  });
  await setIdentityResult(driver.sandbox, { familyId: parent.familyId, result: 'verified' });
}

async function addCoParent(driver: DemoDriver, owner: SignedInMember): Promise<SignedInMember> {
  const email = DEMO_LOGIN.coParentEmail;
  await owner.sendCommand('inviteParent', { email });
  const invitee = await signIn(driver, email);
  const [invitation] = (await invitee.sendCommand('listInvitations', {})).invitations;
  if (!invitation) throw new Error(`listInvitations returned no invitation for ${email}`);

  const { token } = await invitee.sendCommand('acceptInvitation', { invitationId: invitation.id });
  const coParent = driver.createMember(token);
  await verifyIdentity(driver, coParent, {
    legalName: 'Sam Rivera',
    dob: '1985-09-23',
    idLast4: '7306',
  });
  return coParent;
}

/** Birth dates are relative to `today`, so that the kids' ages are the same in any year. */
export async function createMembers(driver: DemoDriver, today: Day): Promise<DemoMembers> {
  const parent = await signIn(driver, DEMO_LOGIN.email);
  await verifyIdentity(driver, parent, {
    legalName: 'Jordan Rivera',
    dob: '1986-04-12',
    idLast4: '4821',
  });

  async function addKid(
    firstName: string,
    age: number,
    avatarColor: AvatarColor,
  ): Promise<SignedInMember> {
    const pin = DEMO_LOGIN.kidPin;
    const dob = addDays(today, -Math.round((age + 0.5) * 365));
    const kid = { firstName, dob, avatarColor, address: ADDRESS, pin, consent: true };
    const { pairingCode } = await parent.sendCommand('addKid', kid);
    const pairing = { code: pairingCode, pin, deviceName: SANDBOX_DEVICE_NAME };
    const { token } = await driver.sendSignInCommand('pairKid', pairing);
    return driver.createMember(token);
  }

  return {
    parent,
    coParent: await addCoParent(driver, parent),
    ava: await addKid('Ava', 14, 'pink'),
    leo: await addKid('Leo', 10, 'teal'),
    mia: await addKid('Mia', 7, 'amber'),
  };
}
