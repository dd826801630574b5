import { commandContracts } from '../../domain/commands';
import { listJobs } from '../../functions/src/core/jobs';
import { features } from '../../functions/src/features';
import { areas, operations } from './areas';

/** These change no balance, and nothing that decides how much is paid or approved. */
const COMMANDS_THAT_MOVE_NO_MONEY = [
  'changePin',
  'checkPurchase',
  'confirmPhone',
  'declineInvitation',
  'exportFamilyData',
  'exportStatement',
  'inviteParent',
  'listInvitations',
  'pairKid',
  'removePhone',
  'renewPairingCode',
  'requestEmailCode',
  'requestPhoneCode',
  'requestPinReset',
  'resetPin',
  'revealCard',
  'revokeInvitation',
  'setDefaultBankAccount',
  'setLessons',
  'shareDevice',
  'signOut',
  'signOutEverywhere',
  'startBankLink',
  'submitIdentity',
  'unlinkDevice',
  'updateKid',
  'updateProfile',
  'updateSharedDevice',
  'verifyEmailCode',
];

test('every command has an operation, or is listed as moving no money', () => {
  const uncoveredNames = Object.keys(commandContracts).filter((name) => !(name in operations));

  expect(uncoveredNames.sort()).toEqual([...COMMANDS_THAT_MOVE_NO_MONEY].sort());
});

test('every job has a model', () => {
  const modeledNames = areas.flatMap((area) => Object.keys(area.jobs ?? {}));

  expect(modeledNames.sort()).toEqual(
    listJobs({ features })
      .map(({ name }) => name)
      .sort(),
  );
});

test('no two areas define an operation of the same name', () => {
  expect(areas.flatMap((area) => Object.keys(area.operations ?? {}))).toEqual(
    Object.keys(operations),
  );
});
