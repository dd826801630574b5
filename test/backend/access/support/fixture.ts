import { KID_PIN, PARENT_EMAIL } from '../../support/inputs';
import { TestFamily } from '../../support/TestFamily';

const TODAY = '2027-01-11';
const ID_PLACEHOLDER = /"\$(\w+)"/g;

/** Creates one record of each type that a command can name, and returns their ids. */
async function createRecords(family, kid) {
  const { backend, parent, bankAccountId } = family;
  const kidId = kid.id;
  const { choreId } = await parent.run('createChore', {
    kidId,
    title: 'Dishes',
    rewardCents: 100,
    dueDate: TODAY,
    repeat: 'daily',
  });
  await kid.run('submitChore', { choreId });
  await parent.run('setAllowance', {
    kidId,
    amountCents: 50_000,
    frequency: 'weekly',
    dayOfPeriod: 2,
    startDate: TODAY,
    enabled: true,
  });
  await backend.runJobsAt('2027-01-12T17:00:00.000Z');

  return {
    kidId,
    bankAccountId,
    choreId,
    cardId: backend.issuer.getLatestCard(kidId).cardId,
    claimableSeriesId: await family.createClaimableSeries({ dueDate: '2027-01-12' }),
    deviceId: kid.claims.deviceId,
    goalId: (await kid.run('saveGoal', { kidId, name: 'Bike', targetCents: 9000 })).goalId,
    paydayId: (await family.listDocuments('paydays'))[0].id,
    purchaseId: (await family.authorizePurchase(kid, 1500)).purchaseId,
    requestId: (await kid.run('requestMoney', { kidId, amountCents: 100 })).requestId,
    seriesId: (await family.getDocument('chores', choreId)).seriesId,
    sharedDeviceId: (await family.shareDevice([kid])).sharedDeviceId,
    transferId: (await parent.run('createLoad', { bankAccountId, amountCents: 500 })).transferId,
  };
}

async function createCallers(family, kid) {
  const { backend, parent } = family;
  const unlinkedOwner = await backend.signInParent(PARENT_EMAIL);
  const { pairingCode } = await parent.run('renewPairingCode', { kidId: kid.id, pin: KID_PIN });
  const unlinkedKid = await backend.signInKid(pairingCode, KID_PIN);
  for (const { claims } of [unlinkedOwner, unlinkedKid]) {
    await parent.run('unlinkDevice', { deviceId: claims.deviceId });
  }
  return {
    owner: parent,
    coParent: await family.addCoParent(),
    kid,
    sibling: await family.addKid({ firstName: 'Ben' }),
    unlinkedOwner,
    unlinkedKid,
    otherFamilyOwner: (await TestFamily.create(backend, { email: 'lee@example.com' })).parent,
  };
}

export async function createAccessFixture(backend) {
  const family = await TestFamily.create(backend, { balanceCents: 5000 });
  const kid = await family.addKid({ spendCents: 1000 });
  const ids = await createRecords(family, kid);
  const callers = await createCallers(family, kid);
  return { family, ids: { ...ids, coParentId: callers.coParent.id }, callers };
}

export function hasIdPlaceholder(input) {
  return JSON.stringify(input).match(ID_PLACEHOLDER) !== null;
}

/** Replaces each '$name' string in `input` with `getId(name)`. */
export function resolveInput(input, getId) {
  return JSON.parse(
    JSON.stringify(input).replace(ID_PLACEHOLDER, (_placeholder, name) => {
      if (!getId(name)) throw new Error(`createRecords returns no id named "${name}"`);
      return JSON.stringify(getId(name));
    }),
  );
}
