import { GoalDetailScreen } from '../../screens/shared/GoalDetailScreen';
import { PaydayDetailScreen } from '../../screens/shared/PaydayDetailScreen';
import type { RouteTable } from './RouteTable';

export interface SavingsParams {
  PaydayDetail: { paydayId: string };
  GoalDetail: { goalId: string };
}

export const savingsRoutes: RouteTable<SavingsParams> = {
  PaydayDetail: {
    component: PaydayDetailScreen,
    path: 'paydays/:paydayId',
    audiences: ['parent', 'kid'],
  },
  GoalDetail: { component: GoalDetailScreen, path: 'goals/:goalId', audiences: ['parent', 'kid'] },
};
