import type { Feature } from '../core/feature';
import { closeFamily } from './closeFamily';
import { eraseFamilyTask, eraseUnusedFamilyTask } from './eraseFamily';
import { eraseParentTask } from './eraseParent';
import { removeKid, returnKidFunds } from './kidRemoval';
import { mailClosedFamilyTask, settleClosedFamilyBalance } from './lateMoney';
import { leaveFamily, mailRemovedParentTask, removeParent } from './parentRemoval';

export const leavingFeature: Feature = {
  commands: [returnKidFunds, removeKid, removeParent, leaveFamily, closeFamily],
  tasks: [
    eraseFamilyTask,
    eraseUnusedFamilyTask,
    eraseParentTask,
    mailRemovedParentTask,
    mailClosedFamilyTask,
  ],
  onFamilyBalanceChange: settleClosedFamilyBalance,
};
