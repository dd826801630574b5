import type { RecordReference } from '../../domain/activity/entrySource';
import type { RefType } from '../../domain/alerts/notification';
import { useAppNavigation, useOpenTab } from './useAppNavigation';

/** Returns a function that opens the screen of a notification's or an entry's record. */
export function useOpenRecord(): (reference: RecordReference) => void {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();

  const openersByType: Record<RefType, (refId: string) => void> = {
    autoTopUp: () => navigation.navigate('AutoTopUp'),
    card: (cardId) => navigation.navigate('CardDetail', { cardId }),
    chore: (choreId) => navigation.navigate('ChoreDetail', { choreId }),
    choreOffer: () => openTab('Chores'),
    device: () => navigation.navigate('Devices'),
    family: () => openTab('Home'),
    forecast: () => navigation.navigate('Forecast'),
    goal: (goalId) => navigation.navigate('GoalDetail', { goalId }),
    kid: (kidId) => navigation.navigate('KidDetail', { kidId }),
    ledger: (entryId) => navigation.navigate('EntryDetail', { entryId }),
    member: () => navigation.navigate('FamilyMembers'),
    milestones: (kidId) => navigation.navigate('Milestones', { kidId }),
    payday: (paydayId) => navigation.navigate('PaydayDetail', { paydayId }),
    purchase: (purchaseId) => navigation.navigate('PurchaseDetail', { purchaseId }),
    recap: (recapId) => navigation.navigate('Recap', { recapId }),
    sharedDevice: () => navigation.navigate('Devices'),
    repeatingCharges: (kidId) => navigation.navigate('RepeatingCharges', { kidId }),
    request: (requestId) => navigation.navigate('RequestDetail', { requestId }),
    transfer: (transferId) => navigation.navigate('TransferDetail', { transferId }),
  };
  return ({ refType, refId }) => openersByType[refType](refId);
}
