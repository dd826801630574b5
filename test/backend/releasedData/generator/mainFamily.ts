import { rejects } from 'node:assert/strict';
import { CO_PARENT_EMAIL, KID_INPUT } from '../../support/inputs';
import { TestFamily } from '../../support/TestFamily';

const PHONE = '+15185550142';
const SUBSCRIPTION = { merchant: 'Streamly', mcc: '5815', channel: 'online' };

/** Writes a document that the app writes directly, without a command. */
function writeClientDocument(family, collectionName, document) {
  return family.reference.collection(collectionName).doc(document.id).set(document);
}

async function addMembers(backend) {
  backend.clock.setCurrentInstant('2026-11-24T17:00:00.000Z');
  const family = await TestFamily.create(backend, { balanceCents: 22_000 });
  const ava = await family.addKid({ spendCents: 12_000 });
  const ben = await family.addKid({ firstName: 'Ben', dob: '2012-08-19', spendCents: 2000 });
  return { backend, family, owner: family.parent, coParent: await family.addCoParent(), ava, ben };
}

async function addRepeatingCharge({ backend, family, ava }) {
  await family.completePurchase(ava, 999, SUBSCRIPTION);
  await backend.runJobsAt('2026-12-24T17:00:00.000Z');
  await family.completePurchase(ava, 999, SUBSCRIPTION);
}

async function addSavings({ family, owner, ava }) {
  const kidId = ava.id;
  const { goalId } = await ava.run('saveGoal', { kidId, name: 'Bike', targetCents: 9000 });
  const gift = { kidId, name: 'Shelter', targetCents: 500, isGift: true, allowancePercent: 10 };
  const { goalId: giftGoalId } = await owner.run('saveGoal', gift);
  await family.setSavings(ava, { interestPercent: 12, matchPercent: 10, roundUps: true });
  await ava.run('moveVault', { kidId, direction: 'in', amountCents: 3000 });
  await ava.run('assignToGoal', { kidId, goalId, amountCents: 2000 });
  return { goalId, giftGoalId };
}

async function enableOptionalFeatures({ backend, owner, coParent, ava }) {
  await backend.runJobsAt('2027-01-04T17:00:00.000Z');
  await owner.run('setMilestonesEnabled', { kidId: ava.id, enabled: true });
  await owner.run('setLessons', { kidId: ava.id, enabled: true });
  await coParent.run('setWeeklyRecap', { enabled: true, byEmail: true });
}

/** The family balance covers Ava's allowance and never Ben's. */
async function addAllowances({ backend, family, ava, ben }) {
  await family.setAllowance(ava, { startDate: '2027-01-04', vaultPercent: 20 });
  await family.setAllowance(ben, { startDate: '2027-01-04', amountCents: 10_000 });
  await backend.runJobsAt('2027-01-08T17:00:00.000Z');
  await backend.runJobsAt('2027-01-15T17:00:00.000Z');
}

/** Leaves one instance in each status: expired, approved, submitted, rejected and open. */
async function addDailyChore({ backend, family, owner, ava }) {
  const fields = { title: 'Feed the cat', rewardCents: 200, repeat: 'daily' };
  const { seriesId } = await family.createChore(ava, { ...fields, dueDate: '2027-01-15' });
  async function advanceToInstance(dueDate) {
    await backend.runJobsAt(`${dueDate}T17:00:00.000Z`);
    const [chore] = await family.listDocuments('chores', { seriesId, dueDate });
    return chore.id;
  }

  await owner.run('completeChore', { choreId: await advanceToInstance('2027-01-16') });
  const submittedChoreId = await advanceToInstance('2027-01-17');
  await ava.run('submitChore', { choreId: submittedChoreId, note: 'Wet food' });
  const rejectedChoreId = await advanceToInstance('2027-01-18');
  await ava.run('submitChore', { choreId: rejectedChoreId });
  const openChoreId = await advanceToInstance('2027-01-19');
  await owner.run('rejectChore', { choreId: rejectedChoreId, reason: 'The bowl is empty' });
  return { seriesId, submittedChoreId, rejectedChoreId, openChoreId };
}

async function addChoreOptions({ family, owner, ava, ben }) {
  const autoApproval = { delayHours: 2, maxRewardCents: 300 };
  await owner.run('setAutoApproval', { kidId: ben.id, autoApproval });
  const { choreId } = await family.createChore(ben, { rewardCents: 300, dueDate: '2027-01-19' });
  await ben.run('submitChore', { choreId });
  const awayPeriod = { firstDay: '2027-02-13', lastDay: '2027-02-14', repeat: 'none' };
  await owner.run('addAwayPeriod', { kidIds: [ava.id], ...awayPeriod });
  const claimableChore = { title: 'Wash the car', dueDate: '2027-01-23', repeat: 'weekly' };
  const claimableSeriesId = await family.createClaimableSeries(claimableChore);
  return { autoApprovalChoreId: choreId, claimableSeriesId };
}

async function addSettings({ backend, family, owner, coParent, ava }) {
  await owner.run('requestPhoneCode', { phone: PHONE });
  await owner.run('confirmPhone', { phone: PHONE, code: backend.sms.getLatestCode(PHONE) });
  await family.setAlertRule('purchase');
  await family.setAlertRule('low_balance', { thresholdCents: 3000 });
  const coParentView = new TestFamily(backend, coParent);
  await coParentView.setAlertRule('over_amount', { thresholdCents: 1000 });
  await coParentView.setAlertRule('chore_submitted', { enabled: false });

  const kidFields = { id: ava.id, kidId: ava.id };
  await writeClientDocument(family, 'preferences', {
    id: owner.id,
    urgentByEmail: true,
    urgentBySms: true,
  });
  await writeClientDocument(family, 'preferences', {
    id: coParent.id,
    urgentByEmail: true,
    urgentBySms: false,
  });
  await writeClientDocument(family, 'budgets', { ...kidFields, weeklyCents: 1500 });
  await writeClientDocument(family, 'lessonProgress', {
    ...kidFields,
    completedLessonIds: ['earning'],
    dismissedLessonIds: ['card'],
    updatedDay: '2027-01-19',
  });
}

async function addRequests({ family, owner, ava }) {
  const kidId = ava.id;
  await family.setLimits(ava, { perTxnCents: 1500, dailyCents: 2000 });
  await owner.run('blockMerchant', { kidId, merchant: 'Gem Quest' });
  const requestPass = async (amountCents) =>
    (await ava.run('requestPass', { kidId, amountCents, category: 'books' })).requestId;
  await owner.run('approveRequest', { requestId: await requestPass(2500) });
  const { requestId } = await ava.run('requestMoney', { kidId, amountCents: 400, note: 'Bus' });
  return { moneyRequestId: requestId, passRequestId: await requestPass(3000) };
}

async function addLoads({ backend, family, owner }) {
  const { bankAccountId } = family;
  const loadInput = { refId: 'released-load', bankAccountId, amountCents: 8000 };
  const { transferId } = await owner.run('createLoad', loadInput);
  await owner.run('setAutoTopUp', { bankAccountId, monthlyCapCents: 2500, lowBalanceRule: null });
  await backend.runJobs();
  const [topUp] = await family.listDocuments('transfers', { isAutomatic: true });
  return { bankAccountId, loadInput, pendingLoadId: transferId, topUpId: topUp.id };
}

async function addPurchases({ backend, family, ava, ben }) {
  const authorize = async (kid, amountCents) =>
    (await family.authorizePurchase(kid, amountCents)).purchaseId;
  const clearingEvent = backend.issuer.purchases.clearPurchase(await authorize(ben, 500));
  await backend.deliverIssuerEvents(clearingEvent);
  const holdId = await authorize(ava, 650);
  const limitDeclineId = await authorize(ava, 4000);
  const supersededDeclineId = await authorize(ben, 1800);
  return { clearingEvent, holdId, limitDeclineId, supersededDeclineId };
}

async function addSignInState({ backend, family, coParent, ava, ben }) {
  // No job runs after this, so the automatic approval stays due.
  backend.clock.advanceMinutes(125);
  const sharedDeviceCredential = await family.shareDevice([ava, ben]);
  for (let missCount = 0; missCount < 4; missCount += 1) {
    await rejects(coParent.run('changePin', { currentPin: '9051', newPin: '9052' }));
  }
  await backend.runSignIn('requestEmailCode', { email: CO_PARENT_EMAIL });
  return { sharedDeviceCredential, emailCode: backend.mail.getLatestCode(CO_PARENT_EMAIL) };
}

/** Builds eight weeks of history, up to 14:05 on Tuesday, January 19, 2027, in New York. */
export async function createMainFamily(backend) {
  const members = await addMembers(backend);
  const references = {};
  for (const addRecords of [
    addRepeatingCharge,
    addSavings,
    enableOptionalFeatures,
    addAllowances,
    addDailyChore,
    addChoreOptions,
    addSettings,
    addRequests,
    addLoads,
    addPurchases,
    addSignInState,
  ]) {
    Object.assign(references, await addRecords(members));
  }
  return { members, references };
}

/** Call while tasks are suspended, so that each command's outbox entries stay. */
export async function enqueueMainFamilyTasks({ family, owner, ava, ben }) {
  const { purchaseId: balanceDeclineId } = await family.authorizePurchase(ben, 1800);
  const { goalId } = await ava.run('saveGoal', { kidId: ava.id, name: 'Book', targetCents: 300 });
  await ava.run('moveVault', { kidId: ava.id, goalId, direction: 'in', amountCents: 300 });
  const unsubmittedLoadId = await family.createLoad(500);
  const cancellingLoadId = await family.createLoad(700);
  await owner.run('cancelLoad', { transferId: cancellingLoadId });
  const { kidId, pairingCode } = await owner.run('addKid', { ...KID_INPUT, firstName: 'Cleo' });
  return {
    balanceDeclineId,
    unsubmittedLoadId,
    cancellingLoadId,
    unpairedKidId: kidId,
    pairingCode,
  };
}
