import {
  ADDRESS,
  IDENTITY_INPUT,
  KID_INPUT,
  KID_PIN,
  PARENT_EMAIL,
  PARENT_PIN,
} from '../support/inputs';

const OWNER = ['owner'];
const PARENTS = [...OWNER, 'coParent'];
const PARENTS_AND_UNVERIFIED = [...PARENTS, 'unverifiedOwner'];
/** `kid` is the kid whose records the input names. */
const PARENTS_AND_KID = [...PARENTS, 'kid'];

const CHORE = { title: 'Feed the dog', rewardCents: 100, dueDate: '2027-01-12', repeat: 'none' };
const ALLOWANCE = {
  amountCents: 500,
  frequency: 'weekly',
  dayOfPeriod: 5,
  startDate: '2027-01-15',
  enabled: true,
};
const PHONE = '2125550123';
const CODE = '135790';
const NEW_PIN = '9053';

// `resolveInput` replaces '$name' with the id of that name in `createAccessFixture`.
const kidId = '$kidId';
const bankAccountId = '$bankAccountId';

/** One row per command: the callers that it admits, and a valid input. All others are denied. */
export const FAMILY_COMMAND_TABLE = {
  activateCard: [PARENTS_AND_KID, { cardId: '$cardId', last4: '1234' }],
  addKid: [PARENTS, KID_INPUT],
  approveChore: [PARENTS, { choreId: '$choreId' }],
  approveChores: [PARENTS, { choreIds: ['$choreId'] }],
  assignChore: [PARENTS, { ...CHORE, kidIds: [kidId] }],
  assignToGoal: [PARENTS_AND_KID, { kidId, goalId: '$goalId', amountCents: 100 }],
  cancelLoad: [PARENTS, { transferId: '$transferId' }],
  changePin: [PARENTS, { currentPin: PARENT_PIN, newPin: NEW_PIN }],
  checkPurchase: [PARENTS_AND_KID, { kidId, amountCents: 100, category: 'food' }],
  closeFamily: [[...OWNER, 'unverifiedOwner'], { pin: PARENT_PIN }],
  completeChore: [PARENTS, { choreId: '$choreId' }],
  confirmPhone: [PARENTS, { phone: PHONE, code: CODE }],
  createChore: [PARENTS, { ...CHORE, kidId }],
  createLoad: [PARENTS, { bankAccountId, amountCents: 500 }],
  deleteChore: [PARENTS, { seriesId: '$seriesId' }],
  deleteGoal: [PARENTS_AND_KID, { kidId, goalId: '$goalId' }],
  dismissDecline: [PARENTS, { purchaseId: '$purchaseId' }],
  dismissFailedLoad: [PARENTS, { transferId: '$transferId' }],
  disputePurchase: [PARENTS_AND_KID, { purchaseId: '$purchaseId' }],
  exportFamilyData: [PARENTS, {}],
  exportStatement: [PARENTS, { kidId, month: '2027-01' }],
  finishBankLink: [OWNER, { publicToken: 'expired-token' }],
  fixDecline: [PARENTS, { purchaseId: '$purchaseId' }],
  moveVault: [PARENTS_AND_KID, { kidId, direction: 'in', amountCents: 100, goalId: '$goalId' }],
  payPayday: [PARENTS, { paydayId: '$paydayId' }],
  reclaimFromKid: [PARENTS, { kidId, amountCents: 100 }],
  rejectChore: [PARENTS, { choreId: '$choreId', reason: 'The bowl is empty' }],
  removeBankAccount: [OWNER, { bankAccountId }],
  removeKid: [PARENTS, { kidId }],
  removePhone: [PARENTS, {}],
  renewPairingCode: [PARENTS, { kidId, pin: NEW_PIN }],
  replaceCard: [PARENTS, { cardId: '$cardId' }],
  requestPhoneCode: [PARENTS, { phone: PHONE }],
  requestPinReset: [PARENTS_AND_UNVERIFIED, {}],
  resetPin: [PARENTS_AND_UNVERIFIED, { code: CODE, newPin: NEW_PIN }],
  retryLoad: [PARENTS, { transferId: '$transferId' }],
  returnKidFunds: [PARENTS, { kidId }],
  revealCard: [PARENTS_AND_KID, { cardId: '$cardId', pin: PARENT_PIN }],
  saveGoal: [PARENTS_AND_KID, { kidId, goalId: '$goalId', name: 'Bike', targetCents: 5000 }],
  sendToKid: [PARENTS, { kidId, amountCents: 100 }],
  setAllowance: [PARENTS, { ...ALLOWANCE, kidId }],
  setCardLock: [PARENTS_AND_KID, { kidId, locked: true }],
  setChorePaused: [PARENTS, { seriesId: '$seriesId', isPaused: true }],
  setDefaultBankAccount: [OWNER, { bankAccountId }],
  setLimits: [PARENTS, { kidId, dailyCents: 500, blockedCategories: ['gaming'], atmAllowed: true }],
  setTimeZone: [PARENTS, { timeZone: 'America/Chicago' }],
  signOut: [[...PARENTS_AND_UNVERIFIED, 'kid', 'sibling'], {}],
  signOutEverywhere: [PARENTS_AND_UNVERIFIED, {}],
  startBankLink: [OWNER, { returnUrl: 'pennyburrow://bank' }],
  submitChore: [PARENTS_AND_KID, { choreId: '$choreId', note: 'Done', photoUrl: 'photo.jpg' }],
  submitIdentity: [PARENTS_AND_UNVERIFIED, IDENTITY_INPUT],
  unlinkDevice: [PARENTS, { deviceId: '$deviceId' }],
  updateChore: [PARENTS, { ...CHORE, seriesId: '$seriesId' }],
  updateKid: [PARENTS, { kidId, firstName: 'Ava', avatarColor: 'teal', address: ADDRESS }],
  updateProfile: [PARENTS, { familyName: 'Rivera family', address: ADDRESS }],
  withdraw: [OWNER, { bankAccountId, amountCents: 100, pin: PARENT_PIN }],
};

/** A valid input for each command that needs no session. */
export const SIGN_IN_COMMAND_TABLE = {
  pairKid: { code: CODE, pin: KID_PIN, deviceName: 'Tablet' },
  requestEmailCode: { email: PARENT_EMAIL },
  verifyEmailCode: { email: PARENT_EMAIL, code: CODE, deviceName: 'Phone' },
};
