import { addDays, type Day } from '../../domain/calendar/days';
import type { AvatarColor } from '../../domain/family/kid';
import { setIdentityResult } from '../sandbox/identityReviews';
import { SANDBOX_DEVICE_NAME } from '../sandbox/signInLinks';
import type { SignedInMember } from '../SignedInMember';
import { DEMO_LOGIN } from './demoLogin';
import type { DemoDriver } from './DemoDriver';

export const DEMO_TIME_ZONE = 'America/New_York';

export type DemoMembers = Record<'parent' | 'ava' | 'leo' | 'mia', SignedInMember>;

const ADDRESS = { line1: '48 Maple Street', city: 'Montclair', state: 'NJ', zip: '07042' };

async function signUpParent(driver: DemoDriver): Promise<SignedInMember> {
  const { email, parentPin } = DEMO_LOGIN;
  await driver.sendSignInCommand('requestEmailCode', { email });
  const { token } = await driver.sendSignInCommand('verifyEmailCode', {
    email,
    code: driver.sandbox.mailSender.getLatestCode(email),
    deviceName: SANDBOX_DEVICE_NAME,
  });
  const parent = driver.createMember(token);
  await parent.sendCommand('submitIdentity', {
    legalName: 'Jordan Rivera',
    dob: '1986-04-12',
    address: ADDRESS,
    idLast4: '4821',
    timeZone: DEMO_TIME_ZONE,
    pin: parentPin,
  });
  await setIdentityResult(driver.sandbox, { familyId: parent.familyId, result: 'verified' });
  return parent;
}

/** Birth dates are relative to `today`, so that the kids' ages are the same in any year. */
export async function createMembers(driver: DemoDriver, today: Day): Promise<DemoMembers> {
  const parent = await signUpParent(driver);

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
    ava: await addKid('Ava', 14, 'pink'),
    leo: await addKid('Leo', 10, 'teal'),
    mia: await addKid('Mia', 7, 'amber'),
  };
}
