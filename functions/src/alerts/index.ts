import type { Feature } from '../core/feature';
import { sendPushTask, sendUrgentMailTask, sendUrgentSmsTask } from './deliveryTasks';
import { notifyOnLowBalance } from './lowBalance';
import { confirmPhone, removePhone, requestPhoneCode } from './phoneCommands';

export const alertsFeature: Feature = {
  commands: [requestPhoneCode, confirmPhone, removePhone],
  tasks: [sendPushTask, sendUrgentMailTask, sendUrgentSmsTask],
  onFamilyBalanceChange: notifyOnLowBalance,
};
