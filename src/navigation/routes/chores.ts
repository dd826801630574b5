import { ChoreDetailScreen } from '../../screens/shared/ChoreDetailScreen';
import type { RouteTable } from './RouteTable';

export interface ChoresParams {
  ChoreDetail: { choreId: string };
}

export const choresRoutes: RouteTable<ChoresParams> = {
  ChoreDetail: {
    component: ChoreDetailScreen,
    path: 'chores/:choreId',
    audiences: ['parent', 'kid'],
  },
};
