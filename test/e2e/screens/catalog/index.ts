import type { Audience } from '../../../../src/navigation/routes/RouteTable';
import {
  invitedParentViews,
  lockedDeviceViews,
  onboardingViews,
  pendingIdentityViews,
  rejectedIdentityViews,
  signedOutViews,
  startupViews,
  unlockedDeviceViews,
} from './accountViews';
import { demoKidViews, kidTabViews, largeFamilyKidViews, newKidViews } from './kidViews';
import {
  demoParentViews,
  firstKidParentViews,
  largeFamilyParentViews,
  newParentViews,
  parentTabViews,
} from './parentViews';
import type { View } from './View';

/** Every view, grouped by scenario: the data and session that one page load starts with. */
export const CATALOG = {
  'signed-out': { audience: 'signedOut', views: signedOutViews },
  onboarding: { audience: 'onboarding', views: onboardingViews },
  'invited-parent': { audience: 'onboarding', views: invitedParentViews },
  'pending-identity': { audience: 'onboarding', views: pendingIdentityViews },
  'rejected-identity': { audience: 'onboarding', views: rejectedIdentityViews },
  'locked-device': { audience: 'locked', views: lockedDeviceViews },
  'unlocked-device': { audience: 'parent', views: unlockedDeviceViews },
  'new-parent': { audience: 'parent', views: newParentViews },
  'first-kid-parent': { audience: 'parent', views: firstKidParentViews },
  'new-kid': { audience: 'kid', views: newKidViews },
  'large-family-parent': { audience: 'parent', views: largeFamilyParentViews },
  'large-family-kid': { audience: 'kid', views: largeFamilyKidViews },
  'offline-parent': { audience: 'parent', views: parentTabViews },
  'offline-kid': { audience: 'kid', views: kidTabViews },
  'first-launch': { audience: 'signedOut', views: startupViews },
  'cached-launch': { audience: 'parent', views: startupViews },
  connecting: { audience: 'parent', views: startupViews },
  crash: { audience: 'signedOut', views: startupViews },
  'demo-parent': { audience: 'parent', views: demoParentViews },
  'demo-kid': { audience: 'kid', views: demoKidViews },
} satisfies Record<string, { audience: Audience; views: View[] }>;

export type ScenarioName = keyof typeof CATALOG;

export const SCENARIO_NAMES = Object.keys(CATALOG) as ScenarioName[];
