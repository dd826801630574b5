import type { Feature } from '../core/feature';
import {
  finishBankLink,
  removeBankAccount,
  setDefaultBankAccount,
  startBankLink,
} from './accountCommands';
import { disableAutoTopUp, setAutoTopUp } from './autoTopUpCommands';
import { cancelLoad, createLoad, dismissFailedLoad, retryLoad, withdraw } from './transferCommands';
import { cancelLoadTask, submitTransferTask } from './transferTasks';

export const bankFeature: Feature = {
  commands: [
    startBankLink,
    finishBankLink,
    setDefaultBankAccount,
    removeBankAccount,
    createLoad,
    cancelLoad,
    retryLoad,
    dismissFailedLoad,
    withdraw,
    setAutoTopUp,
    disableAutoTopUp,
  ],
  tasks: [submitTransferTask, cancelLoadTask],
};
