import fc from 'fast-check';
import { ADDRESS } from '../../backend/support/inputs';
import { indexArbitrary, pickItem, pickKid } from '../harness/choices';
import { callerRoleArbitrary, getCaller } from './callers';

const OWNER = ['owner'];
const PARENTS = ['owner', 'coParent'];

/** None of these changes the model, so the comparison of balances shows that they move nothing. */
const REQUEST_BUILDERS = {
  updateProfile: () => ({ roles: PARENTS, input: { familyName: 'The Riveras', address: ADDRESS } }),
  updateKid: ({ kid }) => ({
    roles: PARENTS,
    input: { kidId: kid.id, firstName: 'Avery', avatarColor: 'teal', address: ADDRESS },
    isTargetValid: () => kid.isActive,
  }),
  setLessons: ({ kid }) => ({
    roles: PARENTS,
    input: { kidId: kid.id, enabled: true },
    isTargetValid: () => kid.isActive,
  }),
  removePhone: () => ({ roles: PARENTS, input: {} }),
  startBankLink: () => ({
    roles: OWNER,
    input: { returnUrl: 'pennyburrow://bank' },
    isReadOnly: true,
  }),
  setDefaultBankAccount: ({ account }) => ({
    roles: OWNER,
    input: { bankAccountId: account.id },
    isTargetValid: () => !account.isRemoved,
  }),
  exportFamilyData: () => ({ roles: PARENTS, input: {}, isReadOnly: true }),
};

export const settingsArea = {
  operations: {
    sendSettingsCommand: {
      weight: 6,
      commandNames: Object.keys(REQUEST_BUILDERS),
      choices: {
        name: fc.constantFrom(...Object.keys(REQUEST_BUILDERS)),
        callerRole: callerRoleArbitrary,
        index: indexArbitrary,
      },
      plan(world, { name, callerRole, index }) {
        const kid = pickKid(world.model, index);
        const account = pickItem(world.model.bankAccounts, index);
        const {
          roles,
          input,
          isReadOnly,
          isTargetValid = () => true,
        } = REQUEST_BUILDERS[name]({ kid, account });
        const { member, hasRole } = getCaller(world, callerRole, kid);
        return world.createCommandAction(name, input, {
          member,
          isReadOnly,
          isAllowed: () => hasRole(roles) && isTargetValid(),
        });
      },
    },
  },
};
