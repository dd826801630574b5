import { defineView, fillField, pressButton } from './View';

const IDENTITY_STEPS = [
  fillField('Legal name', 'Jordan Rivera'),
  fillField('Date of birth', '4/12/1986'),
  fillField('Last 4 digits', '4821'),
  pressButton('Continue'),
];
const ADDRESS_STEPS = [
  fillField('Street address', '12 Elm Street'),
  fillField('City', 'Albany'),
  fillField('State', 'NY'),
  fillField('ZIP code', '12207'),
  pressButton('Continue'),
];
const PIN_STEPS = [
  fillField('New PIN', '2580'),
  fillField('Confirm PIN', '2580'),
  pressButton('Continue'),
];

export const signedOutViews = [
  defineView('welcome', '/welcome'),
  defineView('sign-up', '/sign-up'),
  defineView('sign-in-error', '/sign-in', pressButton('Send code')),
  defineView(
    'email-code',
    '/sign-in',
    fillField('mail address', ':email'),
    pressButton('Send code'),
  ),
  defineView('pairing', '/pair'),
  defineView('privacy', '/privacy'),
];

export const onboardingViews = [
  defineView('identity', '/onboarding'),
  defineView('privacy', '/privacy'),
  defineView('address', '/onboarding', ...IDENTITY_STEPS),
  defineView('pin', '/onboarding', ...IDENTITY_STEPS, ...ADDRESS_STEPS),
  defineView('time-zone', '/onboarding', ...IDENTITY_STEPS, ...ADDRESS_STEPS, ...PIN_STEPS),
];

export const invitedParentViews = [defineView('invitation', '/onboarding')];

export const pendingIdentityViews = [defineView('status', '/onboarding')];

export const rejectedIdentityViews = [
  defineView('status', '/onboarding'),
  defineView('close-account-sheet', '/onboarding', pressButton('Close my account')),
];

export const lockedDeviceViews = [
  defineView('members', '/locked'),
  defineView('pin', '/locked', pressButton(/^Ava/)),
  defineView('sign-in', '/sign-in'),
  defineView('privacy', '/privacy'),
];

export const unlockedDeviceViews = [
  defineView('home', '/'),
  defineView('shared-device-sheet', '/devices', pressButton(/^Kitchen tablet/)),
];

/** For the screens that show before the navigator mounts, whatever the path is. */
export const startupViews = [defineView('screen', '/')];
