import type { Feature } from '../core/feature';
import { activateCard, replaceCard, revealCard, setCardLock } from './cardCommands';
import { issueCardTask } from './cardOrders';
import { syncCardStateTask } from './cardState';
import { checkPurchase } from './checkPurchase';
import { dismissDecline, fixDecline } from './declineCommands';
import { supersedeDeclinesTask } from './declines';
import { disputePurchase, openDisputeTask } from './disputes';
import {
  blockMerchant,
  setCategoryBlock,
  setLimits,
  setSpendingLimit,
  unblockMerchant,
} from './limitCommands';
import { revokePass } from './passes';

export const cardsFeature: Feature = {
  commands: [
    setCardLock,
    activateCard,
    replaceCard,
    revealCard,
    setLimits,
    setSpendingLimit,
    setCategoryBlock,
    blockMerchant,
    unblockMerchant,
    revokePass,
    checkPurchase,
    fixDecline,
    dismissDecline,
    disputePurchase,
  ],
  tasks: [issueCardTask, syncCardStateTask, supersedeDeclinesTask, openDisputeTask],
};
