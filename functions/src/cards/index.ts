import type { Feature } from '../core/feature';
import { activateCard, replaceCard, revealCard, setCardLock } from './cardCommands';
import { issueCardTask } from './cardOrders';
import { syncCardStateTask } from './cardState';
import { dismissDecline, fixDecline } from './declineCommands';
import { disputePurchase, openDisputeTask } from './disputes';
import { checkPurchase, setLimits } from './limitCommands';

export const cardsFeature: Feature = {
  commands: [
    setCardLock,
    activateCard,
    replaceCard,
    revealCard,
    setLimits,
    checkPurchase,
    fixDecline,
    dismissDecline,
    disputePurchase,
  ],
  tasks: [issueCardTask, syncCardStateTask, openDisputeTask],
};
