import { AlertSettingsScreen } from '../../screens/parent/AlertSettingsScreen';
import { EntryDetailScreen } from '../../screens/shared/EntryDetailScreen';
import { InboxScreen } from '../../screens/shared/InboxScreen';
import type { RouteTable } from './RouteTable';

export interface ActivityParams {
  EntryDetail: { entryId: string };
  Inbox: undefined;
  AlertSettings: undefined;
}

export const activityRoutes: RouteTable<ActivityParams> = {
  EntryDetail: {
    component: EntryDetailScreen,
    path: 'activity/:entryId',
    audiences: ['parent', 'kid'],
  },
  Inbox: { component: InboxScreen, path: 'inbox', audiences: ['parent', 'kid'] },
  AlertSettings: { component: AlertSettingsScreen, path: 'alerts', audiences: ['parent'] },
};
