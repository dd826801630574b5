import { PurchaseCheckScreen } from '../../screens/kid/PurchaseCheckScreen';
import { CardDetailScreen } from '../../screens/shared/CardDetailScreen';
import { PurchaseDetailScreen } from '../../screens/shared/PurchaseDetailScreen';
import { RepeatingChargesScreen } from '../../screens/shared/RepeatingChargesScreen';
import { RequestDetailScreen } from '../../screens/shared/RequestDetailScreen';
import type { RouteTable } from './RouteTable';

export interface CardsParams {
  CardDetail: { cardId: string };
  PurchaseDetail: { purchaseId: string };
  PurchaseCheck: undefined;
  RepeatingCharges: { kidId: string };
  RequestDetail: { requestId: string };
}

export const cardsRoutes: RouteTable<CardsParams> = {
  CardDetail: { component: CardDetailScreen, path: 'cards/:cardId', audiences: ['parent', 'kid'] },
  PurchaseDetail: {
    component: PurchaseDetailScreen,
    path: 'purchases/:purchaseId',
    audiences: ['parent', 'kid'],
  },
  PurchaseCheck: { component: PurchaseCheckScreen, path: 'purchase-check', audiences: ['kid'] },
  RepeatingCharges: {
    component: RepeatingChargesScreen,
    path: 'repeating-charges/:kidId',
    audiences: ['parent', 'kid'],
  },
  RequestDetail: {
    component: RequestDetailScreen,
    path: 'requests/:requestId',
    audiences: ['parent', 'kid'],
  },
};
