import { AutoTopUpScreen } from '../../screens/parent/AutoTopUpScreen';
import { ForecastScreen } from '../../screens/parent/ForecastScreen';
import { LinkBankScreen } from '../../screens/parent/LinkBankScreen';
import { TransferDetailScreen } from '../../screens/parent/TransferDetailScreen';
import { TransfersScreen } from '../../screens/parent/TransfersScreen';
import type { RouteTable } from './RouteTable';

export interface BankParams {
  LinkBank: undefined;
  Transfers: undefined;
  TransferDetail: { transferId: string };
  Forecast: undefined;
  AutoTopUp: undefined;
}

export const bankRoutes: RouteTable<BankParams> = {
  LinkBank: { component: LinkBankScreen, path: 'banks', audiences: ['parent'] },
  Transfers: { component: TransfersScreen, path: 'transfers', audiences: ['parent'] },
  TransferDetail: {
    component: TransferDetailScreen,
    path: 'transfers/:transferId',
    audiences: ['parent'],
  },
  Forecast: { component: ForecastScreen, path: 'forecast', audiences: ['parent'] },
  AutoTopUp: { component: AutoTopUpScreen, path: 'top-up', audiences: ['parent'] },
};
