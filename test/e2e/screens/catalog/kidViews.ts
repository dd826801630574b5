import { defineView, fillField, pressButton, selectOption } from './View';

const BLOCKED_PURCHASE_STEPS = [
  fillField('Price', '5'),
  selectOption(/^Gam/),
  pressButton('Check'),
];

export const kidTabViews = [
  defineView('home', '/'),
  defineView('chores', '/chores'),
  defineView('vault', '/vault'),
  defineView('card', '/card'),
  defineView('activity', '/activity'),
];

export const newKidViews = [
  ...kidTabViews,
  defineView('my-money', '/my-money'),
  defineView('inbox', '/inbox'),
  defineView('ordered-card', '/cards/:cardId'),
  defineView('activate-sheet', '/cards/:cardId', pressButton('Activate card')),
];

export const largeFamilyKidViews = [
  ...kidTabViews,
  defineView('camera', '/chores', pressButton(/^Note or photo/), pressButton('Add a photo')),
  defineView(
    'goal-reached-sheet',
    '/vault',
    pressButton('Save toward Stickers'),
    fillField('Amount', '5'),
    pressButton('Save $5.00'),
  ),
];

export const demoKidViews = [
  ...kidTabViews,
  defineView('chore', '/chores/:choreId'),
  defineView('note-sheet', '/chores/:choreId', pressButton(/^Note or photo/)),
  defineView('badges', '/badges/:kidId'),
  defineView('move-in-sheet', '/vault', pressButton('Move in')),
  defineView('move-out-sheet', '/vault', pressButton('Move out')),
  defineView('new-goal-sheet', '/vault', pressButton('New goal')),
  defineView('save-sheet', '/vault', pressButton(/^Save toward/)),
  defineView('budget-sheet', '/vault', pressButton(/this week/i)),
  defineView('goal', '/goals/:goalId'),
  defineView('payday', '/paydays/:paydayId'),
  defineView('card-number-sheet', '/card', pressButton('Show card number')),
  defineView('ask-sheet', '/card', pressButton(/^Ask for money/)),
  defineView('physical-card', '/cards/:cardId'),
  defineView('purchase-check', '/purchase-check'),
  defineView('purchase-check-result', '/purchase-check', ...BLOCKED_PURCHASE_STEPS),
  defineView(
    'pass-sheet',
    '/purchase-check',
    ...BLOCKED_PURCHASE_STEPS,
    pressButton(/one-time pass/),
  ),
  defineView('purchase', '/purchases/:purchaseId'),
  defineView('declined-purchase', '/purchases/:declinedPurchaseId'),
  defineView('repeating-charges', '/repeating-charges/:kidId'),
  defineView('request', '/requests/:requestId'),
  defineView('entry', '/activity/:entryId'),
  defineView('my-money', '/my-money'),
  defineView('lessons', '/lessons/:kidId'),
  defineView('lesson', '/lessons/:kidId/:lessonId'),
  defineView('inbox', '/inbox'),
  defineView('settings', '/settings'),
  defineView('privacy', '/privacy'),
];
