import { getDisplayStatus, listSubmittableChores, listUpcomingChores } from './displayStatus';

const WEEKLY_CHORE = {
  title: 'Vacuum',
  status: 'open',
  firstDay: '2027-01-11',
  lastDay: '2027-01-17',
};

describe('getDisplayStatus', () => {
  test.each([
    ['open', '2027-01-10', 'upcoming'],
    ['open', '2027-01-11', 'open'],
    ['open', '2027-01-17', 'open'],
    ['open', '2027-01-18', 'expired'],
    ['rejected', '2027-01-17', 'rejected'],
    ['rejected', '2027-01-18', 'expired'],
    ['submitted', '2027-01-18', 'submitted'],
    ['approved', '2027-01-18', 'approved'],
  ])('status %s on %s is %s', (status, today, expectedStatus) => {
    expect(getDisplayStatus({ ...WEEKLY_CHORE, status }, today)).toBe(expectedStatus);
  });
});

describe('chore lists', () => {
  const rejectedChore = { ...WEEKLY_CHORE, status: 'rejected', lastDay: '2027-01-13' };
  const overdueChore = { ...WEEKLY_CHORE, lastDay: '2027-01-11' };
  const upcomingChore = { ...WEEKLY_CHORE, firstDay: '2027-01-13' };
  const chores = [WEEKLY_CHORE, upcomingChore, overdueChore, rejectedChore];

  test('listSubmittableChores returns chores in their period, earliest deadline first', () => {
    expect(listSubmittableChores(chores, '2027-01-12')).toEqual([rejectedChore, WEEKLY_CHORE]);
  });

  test('listUpcomingChores returns chores whose period has not started', () => {
    expect(listUpcomingChores(chores, '2027-01-12')).toEqual([upcomingChore]);
  });
});
