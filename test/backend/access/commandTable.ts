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
const PARENTS_AND_UNVERIFIED = [...PARENTS, 'unverifiedOwner', 'unverifiedCoParent'];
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
const CREDENTIAL = { familyId: 'rivera', sharedDeviceId: 'tablet', secret: 'a'.repeat(64) };

// `resolveInput` replaces '$name' with the id of that name in `createAccessFixture`.
const kidId = '$kidId';
const bankAccountId = '$bankAccountId';
const sharedDeviceId = '$sharedDeviceId';

/** One row per command: the callers that it admits, and a valid input. All others are denied. */
export const FAMILY_COMMAND_TABLE = {
  acceptInvitation: [PARENTS_AND_UNVERIFIED, { invitationId: 'expired' }],
  activateCard: [PARENTS_AND_KID, { cardId: '$cardId', last4: '1234' }],
  addAwayPeriod: [
    PARENTS,
    { kidIds: [kidId], firstDay: '2027-02-01', lastDay: '2027-02-03', repeat: 'none' },
  ],
  addKid: [PARENTS, KID_INPUT],
  approveChore: [PARENTS, { choreId: '$choreId' }],
  approveChores: [PARENTS, { choreIds: ['$choreId'] }],
  approveRequest: [PARENTS, { requestId: '$requestId' }],
  assignChore: [PARENTS, { ...CHORE, kidIds: [kidId] }],
  assignToGoal: [PARENTS_AND_KID, { kidId, goalId: '$goalId', amountCents: 100 }],
  blockMerchant: [PARENTS_AND_KID, { kidId, merchant: 'Spotify' }],
  cancelLoad: [PARENTS, { transferId: '$transferId' }],
  cancelRequest: [['kid'], { requestId: '$requestId' }],
  changePin: [PARENTS, { currentPin: PARENT_PIN, newPin: NEW_PIN }],
  checkPurchase: [PARENTS_AND_KID, { kidId, amountCents: 100, category: 'food' }],
  claimChore: [PARENTS_AND_KID, { kidId, seriesId: '$claimableSeriesId', dueDate: '2027-01-12' }],
  closeFamily: [[...OWNER, 'unverifiedOwner'], { pin: PARENT_PIN }],
  completeChore: [PARENTS, { choreId: '$choreId' }],
  confirmGift: [PARENTS, { kidId, goalId: '$goalId' }],
  confirmPhone: [PARENTS, { phone: PHONE, code: CODE }],
  createChore: [PARENTS, { ...CHORE, kidId }],
  createLoad: [PARENTS, { bankAccountId, amountCents: 500 }],
  declineInvitation: [PARENTS_AND_UNVERIFIED, { invitationId: 'expired' }],
  deleteChore: [PARENTS, { seriesId: '$seriesId' }],
  deleteGoal: [PARENTS_AND_KID, { kidId, goalId: '$goalId' }],
  denyRequest: [PARENTS, { requestId: '$requestId', reply: 'Not today' }],
  disableAutoTopUp: [OWNER, {}],
  dismissDecline: [PARENTS, { purchaseId: '$purchaseId' }],
  dismissFailedLoad: [PARENTS, { transferId: '$transferId' }],
  disputePurchase: [PARENTS_AND_KID, { purchaseId: '$purchaseId' }],
  exportFamilyData: [PARENTS, {}],
  exportStatement: [PARENTS, { kidId, month: '2027-01' }],
  finishBankLink: [OWNER, { publicToken: 'expired-token' }],
  fixDecline: [PARENTS, { purchaseId: '$purchaseId' }],
  inviteParent: [OWNER, { email: 'alex@example.com' }],
  leaveFamily: [['coParent', 'unverifiedCoParent'], {}],
  listInvitations: [PARENTS_AND_UNVERIFIED, {}],
  moveVault: [PARENTS_AND_KID, { kidId, direction: 'in', amountCents: 100, goalId: '$goalId' }],
  payPayday: [PARENTS, { paydayId: '$paydayId' }],
  reclaimFromKid: [PARENTS, { kidId, amountCents: 100 }],
  rejectChore: [PARENTS, { choreId: '$choreId', reason: 'The bowl is empty' }],
  releaseChore: [PARENTS_AND_KID, { choreId: '$choreId' }],
  removeAwayPeriod: [PARENTS, { kidId, periodId: 'period' }],
  removeBankAccount: [OWNER, { bankAccountId }],
  removeKid: [PARENTS, { kidId }],
  removeParent: [OWNER, { parentId: '$coParentId' }],
  removePhone: [PARENTS, {}],
  renewPairingCode: [PARENTS, { kidId, pin: NEW_PIN }],
  replaceCard: [PARENTS, { cardId: '$cardId' }],
  requestMoney: [['kid'], { kidId, amountCents: 200, note: 'Lunch', purchaseId: '$purchaseId' }],
  requestPass: [
    ['kid'],
    { kidId, amountCents: 200, category: 'atm', merchant: 'Bank', note: 'Fair' },
  ],
  requestPhoneCode: [PARENTS, { phone: PHONE }],
  requestPinReset: [PARENTS_AND_UNVERIFIED, {}],
  resetPin: [PARENTS_AND_UNVERIFIED, { code: CODE, newPin: NEW_PIN }],
  retryLoad: [PARENTS, { transferId: '$transferId' }],
  returnKidFunds: [PARENTS, { kidId }],
  revealCard: [PARENTS_AND_KID, { cardId: '$cardId', pin: PARENT_PIN }],
  revokeInvitation: [OWNER, {}],
  revokePass: [PARENTS, { kidId, requestId: '$requestId' }],
  saveGoal: [
    PARENTS_AND_KID,
    {
      kidId,
      goalId: '$goalId',
      name: 'Bike',
      targetCents: 5000,
      isGift: false,
      allowancePercent: 10,
    },
  ],
  sendToKid: [PARENTS, { kidId, amountCents: 100 }],
  setAllowance: [PARENTS, { ...ALLOWANCE, kidId }],
  setAllowanceCondition: [PARENTS, { kidId, requiredPercent: 75 }],
  setAutoApproval: [PARENTS, { kidId, autoApproval: { delayHours: 24, maxRewardCents: 200 } }],
  setAutoTopUp: [
    OWNER,
    {
      bankAccountId,
      monthlyCapCents: 20_000,
      lowBalanceRule: { thresholdCents: 2000, amountCents: 5000 },
    },
  ],
  setCardLock: [PARENTS_AND_KID, { kidId, locked: true }],
  setCategoryBlock: [PARENTS, { kidId, block: 'gaming', blocked: true }],
  setChorePaused: [PARENTS, { seriesId: '$seriesId', isPaused: true }],
  setDefaultBankAccount: [OWNER, { bankAccountId }],
  setLessons: [PARENTS, { kidId, enabled: true }],
  setLimits: [PARENTS, { kidId, dailyCents: 500, blockedCategories: ['gaming'], atmAllowed: true }],
  setSavings: [
    PARENTS,
    { kidId, interestPercent: 12, matchPercent: 50, matchCapCents: 500, roundUps: true },
  ],
  setMilestonesEnabled: [PARENTS, { kidId, enabled: true }],
  setSpendingLimit: [PARENTS, { kidId, field: 'dailyCents', limitCents: 500 }],
  setTimeZone: [PARENTS, { timeZone: 'America/Chicago' }],
  setWeeklyRecap: [PARENTS, { enabled: true, byEmail: true }],
  shareDevice: [PARENTS, { name: 'Tablet', memberIds: [kidId] }],
  signOut: [[...PARENTS_AND_UNVERIFIED, 'kid', 'sibling'], {}],
  signOutEverywhere: [PARENTS_AND_UNVERIFIED, {}],
  startBankLink: [OWNER, { returnUrl: 'pennyburrow://bank' }],
  submitChore: [PARENTS_AND_KID, { choreId: '$choreId', note: 'Done', photoUrl: 'photo.jpg' }],
  submitIdentity: [PARENTS_AND_UNVERIFIED, IDENTITY_INPUT],
  unblockMerchant: [PARENTS, { kidId, merchant: 'Spotify' }],
  unlinkDevice: [PARENTS, { deviceId: '$deviceId' }],
  unlinkSharedDevice: [PARENTS, { sharedDeviceId }],
  updateChore: [PARENTS, { ...CHORE, seriesId: '$seriesId' }],
  updateKid: [PARENTS, { kidId, firstName: 'Ava', avatarColor: 'teal', address: ADDRESS }],
  updateProfile: [PARENTS, { familyName: 'Rivera family', address: ADDRESS }],
  updateSharedDevice: [PARENTS, { sharedDeviceId, name: 'Tablet', memberIds: [kidId] }],
  withdraw: [OWNER, { bankAccountId, amountCents: 100, pin: PARENT_PIN }],
};

/** A valid input for each command that needs no session. */
export const SIGN_IN_COMMAND_TABLE = {
  lockSharedDevice: CREDENTIAL,
  pairKid: { code: CODE, pin: KID_PIN, deviceName: 'Tablet' },
  requestEmailCode: { email: PARENT_EMAIL },
  unlockSharedDevice: { ...CREDENTIAL, memberId: kidId, pin: KID_PIN },
  verifyEmailCode: { email: PARENT_EMAIL, code: CODE, deviceName: 'Phone' },
};
