import { AddKidScreen } from '../../screens/parent/AddKidScreen';
import { KidDetailScreen } from '../../screens/parent/KidDetailScreen';
import { RemoveKidScreen } from '../../screens/parent/RemoveKidScreen';
import type { RouteTable } from './RouteTable';

export interface KidsParams {
  AddKid: undefined;
  KidDetail: { kidId: string; tab?: 'overview' | 'chores' | 'allowance' | 'limits' | 'activity' };
  RemoveKid: { kidId: string };
}

export const kidsRoutes: RouteTable<KidsParams> = {
  AddKid: { component: AddKidScreen, path: 'add-kid', audiences: ['parent'] },
  KidDetail: { component: KidDetailScreen, path: 'kids/:kidId', audiences: ['parent'] },
  RemoveKid: { component: RemoveKidScreen, path: 'kids/:kidId/remove', audiences: ['parent'] },
};
