import { CO_PARENT_PIN, KID_PIN } from '../support/inputs';
import { setUpFamily } from '../support/setup';

let backend, family, parent, kid, coParent;

beforeEach(async () => {
  ({ backend, family, parent, kid } = await setUpFamily());
  coParent = await family.addCoParent();
});

describe.each([
  ['is removed', () => parent.run('removeParent', { parentId: coParent.id })],
  [
    'is later rejected by the issuer',
    () => backend.deliverIssuerEvents(backend.issuer.reviewIdentity(family.id, 'rejected')),
  ],
])('a second parent who %s', (_description, revokeAccess) => {
  test('cannot unlock a shared device', async () => {
    const credential = await family.shareDevice([coParent, kid]);
    await revokeAccess();

    const signIn = backend.unlockSharedDevice(credential, coParent, CO_PARENT_PIN);

    await expect(signIn).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('cannot sign in as a kid with a pairing code that they issued', async () => {
    const { pairingCode } = await coParent.run('renewPairingCode', { kidId: kid.id, pin: KID_PIN });
    await revokeAccess();

    const signIn = backend.signInKid(pairingCode, KID_PIN);

    await expect(signIn).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('gets no weekly recap', async () => {
    await coParent.run('setWeeklyRecap', { enabled: true, byEmail: true });
    await revokeAccess();

    await backend.runJobsAt('2027-01-18T13:00:00Z');

    expect(await family.listNotifications(coParent, { refType: 'recap' })).toEqual([]);
  });
});
