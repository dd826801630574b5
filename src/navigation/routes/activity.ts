import { MoneySummaryScreen } from '../../screens/kid/MoneySummaryScreen';
import { AlertSettingsScreen } from '../../screens/parent/AlertSettingsScreen';
import { StatementsScreen } from '../../screens/parent/StatementsScreen';
import { EntryDetailScreen } from '../../screens/shared/EntryDetailScreen';
import { InboxScreen } from '../../screens/shared/InboxScreen';
import type { RouteTable } from './RouteTable';

export interface ActivityParams {
  EntryDetail: { entryId: string };
  Inbox: undefined;
  AlertSettings: undefined;
  Statements: undefined;
  MoneySummary: undefined;
}

export const activityRoutes: RouteTable<ActivityParams> = {
  EntryDetail: {
    component: EntryDetailScreen,
    path: 'activity/:entryId',
    audiences: ['parent', 'kid'],
  },
  Inbox: { component: InboxScreen, path: 'inbox', audiences: ['parent', 'kid'] },
  AlertSettings: { component: AlertSettingsScreen, path: 'alerts', audiences: ['parent'] },
  Statements: { component: StatementsScreen, path: 'statements', audiences: ['parent'] },
  MoneySummary: { component: MoneySummaryScreen, path: 'my-money', audiences: ['kid'] },
};
