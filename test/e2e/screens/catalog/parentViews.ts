import { defineView, pressButton, pressSwitch } from './View';

export const parentTabViews = [
  defineView('home', '/'),
  defineView('chores', '/chores'),
  defineView('activity', '/activity'),
  defineView('insights', '/insights'),
  defineView('settings', '/settings'),
];

const kidDetailViews = ['overview', 'chores', 'allowance', 'limits', 'activity'].map((tab) =>
  defineView(`kid-${tab}`, `/kids/:kidId?tab=${tab}`),
);

export const newParentViews = [
  ...parentTabViews,
  defineView('banks', '/banks'),
  defineView('transfers', '/transfers'),
  defineView('forecast', '/forecast'),
  defineView('statements', '/statements'),
  defineView('inbox', '/inbox'),
  defineView('recap', '/recap'),
  defineView('add-kid', '/add-kid'),
  defineView('members', '/members'),
  defineView('invite-sheet', '/members', pressButton('Invite a parent')),
  defineView(
    'threshold-sheet',
    '/alerts',
    pressSwitch(/^Purchase over/),
    pressButton(/^Change amount/),
  ),
  defineView('missing-record', '/purchases/unknown'),
];

export const firstKidParentViews = [
  defineView('home', '/'),
  defineView('chores', '/chores'),
  defineView('insights', '/insights'),
  ...kidDetailViews,
  defineView('repeating-charges', '/repeating-charges/:kidId'),
];

const demoMoneyViews = [
  defineView('load-sheet', '/', pressButton('Load money')),
  defineView('banks', '/banks'),
  defineView('bank-sheet', '/banks', pressButton(/^Everyday Checking/)),
  defineView('transfers', '/transfers'),
  defineView('send-to-bank-sheet', '/transfers', pressButton('Send to bank')),
  defineView('transfer', '/transfers/:transferId'),
  defineView('forecast', '/forecast'),
  defineView('top-up', '/top-up'),
  defineView('top-up-sheet', '/top-up', pressButton(/^(Set up|Change settings)$/)),
  defineView('statements', '/statements'),
  defineView('entry', '/activity/:entryId'),
];

const demoKidDetailViews = [
  ...kidDetailViews,
  defineView('send-sheet', '/kids/:kidId', pressButton('Send money')),
  defineView('take-back-sheet', '/kids/:kidId', pressButton('Take back')),
  defineView('kid-menu-sheet', '/kids/:kidId', pressButton('More options')),
  defineView(
    'edit-kid-sheet',
    '/kids/:kidId',
    pressButton('More options'),
    pressButton(/^Edit details/),
  ),
  defineView('boosts-sheet', '/kids/:kidId', pressButton(/^Edit boosts/)),
  defineView('allowance-sheet', '/kids/:kidId?tab=allowance', pressButton(/^Edit/)),
  defineView('limit-sheet', '/kids/:kidId?tab=limits', pressButton(/^Each day/)),
  defineView('payday', '/paydays/:paydayId'),
  defineView('goal', '/goals/:goalId'),
  defineView('card', '/cards/:cardId'),
  defineView('purchase', '/purchases/:purchaseId'),
  defineView('declined-purchase', '/purchases/:declinedPurchaseId'),
  defineView('repeating-charges', '/repeating-charges/:teenId'),
  defineView('request', '/requests/:requestId'),
  defineView('badges', '/badges/:kidId'),
  defineView('lessons', '/lessons/:kidId'),
  defineView('lesson', '/lessons/:kidId/:lessonId'),
  defineView('remove-kid', '/kids/:kidId/remove'),
];

const demoChoreViews = [
  defineView('new-chore-sheet', '/chores', pressButton('New chore')),
  defineView('offer-sheet', '/chores', pressButton(/^Wash the car Once/)),
  defineView('chore', '/chores/:choreId'),
  defineView('edit-chore-sheet', '/chores/:submittedChoreId', pressButton('Edit')),
  defineView('submitted-chore', '/chores/:submittedChoreId'),
  defineView('send-back-sheet', '/chores/:submittedChoreId', pressButton('Send back')),
  defineView('chore-settings', '/chore-settings/:kidId'),
  defineView('approval-sheet', '/chore-settings/:kidId', pressSwitch(/^Approve automatically/)),
  defineView('condition-sheet', '/chore-settings/:kidId', pressButton(/^Tie payday/)),
  defineView('away-days-sheet', '/chore-settings/:kidId', pressButton('Add away days')),
];

const demoAccountViews = [
  defineView('inbox', '/inbox'),
  defineView('recap', '/recap/:recapId'),
  defineView('alerts', '/alerts'),
  defineView('phone-sheet', '/alerts', pressSwitch(/^By text/)),
  defineView('profile', '/profile'),
  defineView('members', '/members'),
  defineView('devices', '/devices'),
  defineView('pairing-sheet', '/devices', pressButton(/^Pair a device/)),
  defineView('share-device-sheet', '/devices', pressButton(/^Share this device/)),
  defineView('kid-account-sheet', '/settings', pressButton(/^Leo/)),
  defineView('time-zone-sheet', '/settings', pressButton(/^Time zone/)),
  defineView('change-pin-sheet', '/settings', pressButton(/^Change PIN/)),
  defineView('reset-pin-sheet', '/settings', pressButton(/^Forgot your PIN/)),
  defineView('privacy', '/privacy'),
  defineView('close-family', '/close-family'),
];

export const demoParentViews = [
  ...parentTabViews,
  ...demoMoneyViews,
  ...demoKidDetailViews,
  ...demoChoreViews,
  ...demoAccountViews,
];

export const largeFamilyParentViews = [
  ...parentTabViews,
  defineView('approve-all-dialog', '/chores', pressButton(/^Approve all/)),
  defineView('new-chore-sheet', '/chores', pressButton('New chore')),
  defineView('kid-overview', '/kids/:kidId'),
  defineView('send-sheet', '/kids/:kidId', pressButton('Send money')),
  defineView('request', '/requests/:requestId'),
  defineView('say-no-sheet', '/requests/:requestId', pressButton('Say no with a reason')),
  defineView('toast', '/kids/:kidId', pressSwitch(/^Lock card/)),
  defineView('failed-transfer', '/transfers/:transferId'),
  defineView('inbox', '/inbox'),
  defineView('devices', '/devices'),
  defineView('close-family', '/close-family'),
];
