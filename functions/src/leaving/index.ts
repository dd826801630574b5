import type { Feature } from '../core/feature';
import { closeFamily } from './closeFamily';
import { eraseFamilyTask } from './eraseFamily';
import { removeKid, returnKidFunds } from './kidRemoval';
import { mailClosedFamilyTask, settleClosedFamilyBalance } from './lateMoney';

export const leavingFeature: Feature = {
  commands: [returnKidFunds, removeKid, closeFamily],
  tasks: [eraseFamilyTask, mailClosedFamilyTask],
  onFamilyBalanceChange: settleClosedFamilyBalance,
};
