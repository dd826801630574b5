import { DevicesScreen } from '../../screens/parent/DevicesScreen';
import { OnboardingScreen } from '../../screens/parent/OnboardingScreen';
import { RemoveKidScreen } from '../../screens/parent/RemoveKidScreen';
import { WelcomeScreen } from '../../screens/welcome/WelcomeScreen';
import type { RouteTable } from './RouteTable';

export interface AccountParams {
  Welcome: undefined;
  Onboarding: undefined;
  Devices: undefined;
  RemoveKid: { kidId: string };
}

export const accountRoutes: RouteTable<AccountParams> = {
  Welcome: { component: WelcomeScreen, path: 'welcome', audiences: ['signedOut'] },
  Onboarding: { component: OnboardingScreen, path: 'onboarding', audiences: ['onboarding'] },
  Devices: { component: DevicesScreen, path: 'devices', audiences: ['parent'] },
  RemoveKid: { component: RemoveKidScreen, path: 'kids/:kidId/remove', audiences: ['parent'] },
};
