import { LESSON_IDS } from '../../domain/lessons/progress';
import { FAMILY_ID } from './support/callers';

const PARENTS = ['parent', 'coParent'];
const PARENTS_AND_KID = [...PARENTS, 'kid'];
const MEMBERS = [...PARENTS_AND_KID, 'sibling'];

function allowReads(callerNames) {
  return { get: callerNames, getMissing: callerNames, list: callerNames };
}

const SERVER_ONLY = {};
const TOP_LEVEL_SERVER_ONLY = { isTopLevel: true };
const PARENT_RECORD = { ...allowReads(PARENTS), listAll: PARENTS };
/** Its `kidId` field names the kid. */
const KID_RECORD = { ...allowReads(PARENTS_AND_KID), getMissing: MEMBERS, listAll: PARENTS };
/** Its document id is the kid's id. */
const KEYED_BY_KID = {
  ...PARENT_RECORD,
  id: 'kid',
  get: PARENTS_AND_KID,
  getMissing: PARENTS_AND_KID,
};

/**
 * One row per collection, naming the callers that each operation admits. All others are denied.
 *
 * - `get`, `create`, `update`, `delete`: on the row's document, built from `id` and `fields`.
 * - `getMissing`: a get after that document's deletion.
 * - `list`: a query filtered on `ownerField` (by default `kidId`). `listAll`: an unfiltered query.
 * - `changes`: a valid update. `invalidChanges`: updates that even the owner is denied.
 */
export const ACCESS_TABLE = {
  accounts: TOP_LEVEL_SERVER_ONLY,
  activationCodes: SERVER_ONLY,
  alertRules: {
    ...PARENT_RECORD,
    create: ['parent'],
    update: ['parent'],
    id: 'parent_over_amount',
    fields: {
      familyId: FAMILY_ID,
      parentId: 'parent',
      kind: 'over_amount',
      thresholdCents: 2500,
      enabled: true,
    },
    ownerField: 'parentId',
    changes: { thresholdCents: 10_000_000, enabled: false },
    invalidChanges: [
      { id: 'other' },
      { familyId: 'chen' },
      { parentId: 'coParent' },
      { kind: 'declined' },
      { thresholdCents: -1 },
      { thresholdCents: 0.5 },
      { thresholdCents: 10_000_001 },
      { enabled: 'yes' },
    ],
  },
  allowances: KEYED_BY_KID,
  bankAccounts: PARENT_RECORD,
  bankTokens: SERVER_ONLY,
  budgets: {
    ...KEYED_BY_KID,
    create: ['kid'],
    update: ['kid'],
    delete: ['kid'],
    fields: { kidId: 'kid', weeklyCents: 1000 },
    changes: { weeklyCents: 1500 },
    invalidChanges: [
      { id: 'sibling' },
      { kidId: 'sibling' },
      { weeklyCents: -1 },
      { weeklyCents: '5' },
    ],
  },
  cards: KID_RECORD,
  chores: KID_RECORD,
  choreSeries: KID_RECORD,
  closures: SERVER_ONLY,
  devices: PARENT_RECORD,
  families: { isTopLevel: true, id: FAMILY_ID, get: PARENTS, getMissing: PARENTS },
  fundingReviews: SERVER_ONLY,
  goals: KID_RECORD,
  idempotencyRecords: SERVER_ONLY,
  invitations: PARENT_RECORD,
  kids: KEYED_BY_KID,
  ledger: KID_RECORD,
  ledgerCheckpoints: SERVER_ONLY,
  lessonProgress: {
    ...KEYED_BY_KID,
    create: ['kid'],
    update: ['kid'],
    fields: {
      kidId: 'kid',
      completedLessonIds: ['payday'],
      dismissedLessonIds: [],
      updatedDay: '2027-01-11',
    },
    changes: { completedLessonIds: LESSON_IDS, dismissedLessonIds: LESSON_IDS },
    invalidChanges: [
      { id: 'sibling' },
      { kidId: 'sibling' },
      { completedLessonIds: ['unknown'] },
      { completedLessonIds: ['payday', 'payday'] },
      { dismissedLessonIds: 'payday' },
      { updatedDay: 'yesterday' },
      { updatedDay: 20270111 },
    ],
  },
  limits: KEYED_BY_KID,
  memberSecrets: { ...SERVER_ONLY, id: 'parent' },
  milestoneProgress: KEYED_BY_KID,
  merchantHistories: KID_RECORD,
  notifications: {
    ...allowReads(['kid']),
    getMissing: MEMBERS,
    update: ['kid'],
    fields: { recipientId: 'kid', title: 'Chore approved', read: false },
    ownerField: 'recipientId',
    changes: { read: true },
    invalidChanges: [{ read: 'yes' }, { title: 'Edited' }, { recipientId: 'sibling' }],
  },
  outbox: TOP_LEVEL_SERVER_ONLY,
  pairingCodes: TOP_LEVEL_SERVER_ONLY,
  parents: { ...PARENT_RECORD, id: 'parent' },
  paydays: KID_RECORD,
  pinCounters: TOP_LEVEL_SERVER_ONLY,
  preferences: {
    get: ['parent'],
    getMissing: ['parent'],
    create: ['parent'],
    update: ['parent'],
    id: 'parent',
    fields: { urgentByEmail: false, urgentBySms: false },
    ownerField: 'id',
    changes: { urgentByEmail: true },
    invalidChanges: [{ id: 'coParent' }, { urgentByEmail: 'yes' }, { urgentBySms: null }],
  },
  purchases: KID_RECORD,
  rateLimits: TOP_LEVEL_SERVER_ONLY,
  recaps: PARENT_RECORD,
  recapSubscriptions: { ...PARENT_RECORD, id: 'parent' },
  reconciliationRequests: SERVER_ONLY,
  requests: KID_RECORD,
  rollups: KID_RECORD,
  sharedDevices: PARENT_RECORD,
  transfers: PARENT_RECORD,
  verificationCodes: TOP_LEVEL_SERVER_ONLY,
};
