import { CardDetailScreen } from '../../screens/shared/CardDetailScreen';
import { PurchaseDetailScreen } from '../../screens/shared/PurchaseDetailScreen';
import type { RouteTable } from './RouteTable';

export interface CardsParams {
  CardDetail: { cardId: string };
  PurchaseDetail: { purchaseId: string };
}

export const cardsRoutes: RouteTable<CardsParams> = {
  CardDetail: { component: CardDetailScreen, path: 'cards/:cardId', audiences: ['parent', 'kid'] },
  PurchaseDetail: {
    component: PurchaseDetailScreen,
    path: 'purchases/:purchaseId',
    audiences: ['parent', 'kid'],
  },
};
