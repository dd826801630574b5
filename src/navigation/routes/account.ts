import { KidSettingsScreen } from '../../screens/kid/KidSettingsScreen';
import { CloseFamilyScreen } from '../../screens/parent/CloseFamilyScreen';
import { DevicesScreen } from '../../screens/parent/DevicesScreen';
import { FamilyMembersScreen } from '../../screens/parent/FamilyMembersScreen';
import { OnboardingScreen } from '../../screens/parent/OnboardingScreen';
import { ParentProfileScreen } from '../../screens/parent/ParentProfileScreen';
import { PrivacyNoticeScreen } from '../../screens/shared/PrivacyNoticeScreen';
import { KidSignInScreen } from '../../screens/welcome/KidSignInScreen';
import { LockScreen } from '../../screens/welcome/LockScreen';
import { ParentSignInScreen } from '../../screens/welcome/ParentSignInScreen';
import { WelcomeScreen } from '../../screens/welcome/WelcomeScreen';
import type { RouteTable } from './RouteTable';

export interface AccountParams {
  Welcome: undefined;
  ParentSignIn: undefined;
  ParentSignUp: undefined;
  KidSignIn: undefined;
  Lock: undefined;
  Onboarding: undefined;
  PrivacyNotice: undefined;
  Profile: undefined;
  FamilyMembers: undefined;
  Devices: undefined;
  KidSettings: undefined;
  CloseFamily: undefined;
}

export const accountRoutes: RouteTable<AccountParams> = {
  Welcome: { component: WelcomeScreen, path: 'welcome', audiences: ['signedOut'] },
  ParentSignIn: {
    component: ParentSignInScreen,
    path: 'sign-in',
    audiences: ['signedOut', 'locked'],
  },
  ParentSignUp: { component: ParentSignInScreen, path: 'sign-up', audiences: ['signedOut'] },
  KidSignIn: { component: KidSignInScreen, path: 'pair', audiences: ['signedOut'] },
  Lock: { component: LockScreen, path: 'locked', audiences: ['locked'] },
  Onboarding: { component: OnboardingScreen, path: 'onboarding', audiences: ['onboarding'] },
  PrivacyNotice: {
    component: PrivacyNoticeScreen,
    path: 'privacy',
    audiences: ['signedOut', 'locked', 'onboarding', 'parent', 'kid'],
  },
  Profile: { component: ParentProfileScreen, path: 'profile', audiences: ['parent'] },
  FamilyMembers: { component: FamilyMembersScreen, path: 'members', audiences: ['parent'] },
  Devices: { component: DevicesScreen, path: 'devices', audiences: ['parent'] },
  KidSettings: { component: KidSettingsScreen, path: 'settings', audiences: ['kid'] },
  CloseFamily: { component: CloseFamilyScreen, path: 'close-family', audiences: ['parent'] },
};
