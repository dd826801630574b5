import { describeChoreForKid, describeChoreForParent } from './choreText';

const TODAY = '2027-01-11';
const TOMORROW = '2027-01-12';
const CHORE = {
  status: 'open',
  repeat: 'daily',
  rewardCents: 50,
  firstDay: TODAY,
  dueDate: TODAY,
  lastDay: TODAY,
};

describe('describeChoreForKid', () => {
  test.each([
    ['Earn $0.50 · due today', {}],
    ['Earn $0.50 · starts tomorrow', { firstDay: TOMORROW, dueDate: TOMORROW, lastDay: TOMORROW }],
    ['Earn $0.50 · due Sunday', { dueDate: '2027-01-17', lastDay: '2027-01-17' }],
    ['Earn $0.50 · due Mon, Jan 18', { dueDate: '2027-01-18', lastDay: '2027-01-18' }],
    ['Try again by tomorrow', { status: 'rejected', lastDay: TOMORROW }],
    ['Waiting for a parent', { status: 'submitted' }],
    ['You earned $0.50', { status: 'approved' }],
    ['You earned $0.50 · Fri, Jan 8', { status: 'approved', dueDate: '2027-01-08' }],
  ])('returns "%s"', (expectedText, overrides) => {
    expect(describeChoreForKid({ ...CHORE, ...overrides }, TODAY)).toBe(expectedText);
  });
});

describe('describeChoreForParent', () => {
  test.each([
    ['Daily, due today', {}],
    ['Due today', { repeat: 'none' }],
    ['Sent back, due tomorrow', { status: 'rejected', lastDay: TOMORROW }],
  ])('returns "%s"', (expectedText, overrides) => {
    expect(describeChoreForParent({ ...CHORE, ...overrides }, TODAY)).toBe(expectedText);
  });
});
