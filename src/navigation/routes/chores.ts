import { ChoreSettingsScreen } from '../../screens/parent/ChoreSettingsScreen';
import { ChoreDetailScreen } from '../../screens/shared/ChoreDetailScreen';
import { MilestonesScreen } from '../../screens/shared/MilestonesScreen';
import type { RouteTable } from './RouteTable';

export interface ChoresParams {
  ChoreDetail: { choreId: string };
  ChoreSettings: { kidId: string };
  Milestones: { kidId: string };
}

export const choresRoutes: RouteTable<ChoresParams> = {
  ChoreDetail: {
    component: ChoreDetailScreen,
    path: 'chores/:choreId',
    audiences: ['parent', 'kid'],
  },
  ChoreSettings: {
    component: ChoreSettingsScreen,
    path: 'chore-settings/:kidId',
    audiences: ['parent'],
  },
  Milestones: { component: MilestonesScreen, path: 'badges/:kidId', audiences: ['parent', 'kid'] },
};
