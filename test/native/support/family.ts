import { devicesCollection } from '../../../domain/auth/device';
import { bankAccountsCollection } from '../../../domain/bank/bankAccount';
import { cardsCollection } from '../../../domain/cards/card';
import { choresCollection } from '../../../domain/chores/chore';
import { getCollectionPath, getFamilyPath } from '../../../domain/data/collection';
import { familySchema } from '../../../domain/family/family';
import { kidsCollection } from '../../../domain/family/kid';
import { parentsCollection } from '../../../domain/family/parent';
import { ledgerCollection } from '../../../domain/ledger/entry';
import { createLedgerEntry } from '../../support/createLedgerEntry';
import { writeDocument } from './firebase/firestore';

export const NOW = '2027-01-11T17:00:00.000Z';
const TODAY = '2027-01-11';
const FAMILY_ID = 'rivera';
const COMMON_FIELDS = {
  familyId: FAMILY_ID,
  timeZone: 'America/New_York',
  status: 'active',
  createdAt: NOW,
  updatedAt: NOW,
};
const EMPTY_VALUES = [undefined, null, false, 0, '', [], {}];

export const PARENT_SESSION = {
  role: 'parent',
  familyId: FAMILY_ID,
  memberId: 'jordan',
  deviceId: 'jordan-phone',
};

export const KID_SESSION = {
  role: 'kid',
  familyId: FAMILY_ID,
  memberId: 'ava',
  kidId: 'ava',
  deviceId: 'ava-phone',
};

function createEmptyValue(schema) {
  if (!schema.shape) return EMPTY_VALUES.find((value) => schema.safeParse(value).success);
  return Object.fromEntries(
    Object.entries(schema.shape).map(([name, field]) => [name, createEmptyValue(field)]),
  );
}

/** Builds a valid record, in which each field that `fields` omits has an empty value. */
function buildRecord(schema, fields) {
  return schema.parse({ ...createEmptyValue(schema), ...COMMON_FIELDS, ...fields });
}

function writeRecord(collection, fields) {
  const path = `${getCollectionPath(FAMILY_ID, collection)}/${fields.id}`;
  writeDocument(path, buildRecord(collection.schema, fields));
}

export function writeParent(changes = {}) {
  writeRecord(parentsCollection, {
    id: 'jordan',
    email: 'jordan@rivera.example',
    legalName: 'Jordan Rivera',
    kycStatus: 'verified',
    isOwner: true,
    ...changes,
  });
}

export function writeKid(changes = {}) {
  writeRecord(kidsCollection, {
    id: 'ava',
    firstName: 'Ava',
    dob: '2013-06-01',
    avatarColor: 'pink',
    spendCents: 825,
    vaultCents: 300,
    deviceLinked: true,
    ...changes,
  });
}

export function writeChore(changes = {}) {
  writeRecord(choresCollection, {
    id: 'dishes',
    kidId: 'ava',
    title: 'Dishes',
    rewardCents: 500,
    repeat: 'none',
    status: 'open',
    dueDate: TODAY,
    firstDay: TODAY,
    lastDay: TODAY,
    ...changes,
  });
}

export function writeChoreEntry(changes = {}) {
  writeRecord(ledgerCollection, createLedgerEntry('chore', 500, { id: 'reward', ...changes }));
}

export function writeFamilyRecord(changes = {}) {
  writeDocument(
    getFamilyPath(FAMILY_ID),
    buildRecord(familySchema, {
      id: FAMILY_ID,
      name: 'Rivera family',
      ownerParentId: 'jordan',
      parentIds: ['jordan'],
      kidCount: 1,
      familyBalanceCents: 4250,
      ...changes,
    }),
  );
}

/** Stores a verified parent with $42.50 and a bank account, and one kid with a card. */
export function writeFamily() {
  writeFamilyRecord();
  writeParent();
  writeRecord(bankAccountsCollection, {
    id: 'checking',
    nickname: 'Everyday Checking',
    last4: '6789',
    isDefault: true,
  });
  writeKid();
  writeRecord(cardsCollection, {
    id: 'virtual-card',
    kidId: 'ava',
    type: 'virtual',
    state: 'active',
    last4: '4242',
  });
  for (const { deviceId, memberId, role } of [PARENT_SESSION, KID_SESSION]) {
    writeRecord(devicesCollection, {
      id: deviceId,
      memberId,
      role,
      name: 'Test phone',
      hasFamilyAccess: true,
    });
  }
}
