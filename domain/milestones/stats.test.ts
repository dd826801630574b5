import { createInitialCheckpoint } from './checkpoint';
import { calculateMilestoneStats, listAwayWeeks } from './stats';

const APPROVED = { count_chore_approved: 1 };

/** January 4, 11, 18 and 25, 2027, are Mondays. */
function calculateStats(countersByDay, overrides) {
  return calculateMilestoneStats({
    checkpoint: createInitialCheckpoint('2027-01-04'),
    countersByDay,
    unfinishedChores: [],
    awayPeriods: [],
    awayWeeks: [],
    today: '2027-01-25',
    ...overrides,
  });
}

function createChore(status, day) {
  return { status, dueDate: day, firstDay: day, lastDay: day };
}

describe('the chore streak', () => {
  test('continues over days without chores', () => {
    const { choreStreak } = calculateStats({ '2027-01-04': APPROVED, '2027-01-11': APPROVED });

    expect(choreStreak.currentLength).toBe(2);
  });

  test('resets on a day with an expired chore, and keeps its best length', () => {
    const { choreStreak } = calculateStats({
      '2027-01-04': APPROVED,
      '2027-01-05': { ...APPROVED, count_chore_expired: 1 },
    });

    expect(choreStreak).toEqual({ currentLength: 0, bestLength: 1 });
  });

  test('is not reset by a submitted chore', () => {
    const unfinishedChores = [createChore('submitted', '2027-01-05')];

    expect(
      calculateStats({ '2027-01-04': APPROVED }, { unfinishedChores }).choreStreak.currentLength,
    ).toBe(1);
  });

  test('does not count a day that still has an open chore', () => {
    const unfinishedChores = [createChore('open', '2027-01-25')];

    expect(
      calculateStats({ '2027-01-25': APPROVED }, { unfinishedChores }).choreStreak.currentLength,
    ).toBe(0);
  });
});

describe('saving', () => {
  const DEPOSIT = { moved_vault_in: 500 };

  test('counts each ended week with new savings', () => {
    const stats = calculateStats({
      '2027-01-11': DEPOSIT,
      '2027-01-24': DEPOSIT,
      '2027-01-25': DEPOSIT,
    });

    expect(stats.savingStreak.currentLength).toBe(2);
  });

  test('resets the streak after a week without new savings', () => {
    const stats = calculateStats({ '2027-01-04': DEPOSIT, '2027-01-18': DEPOSIT });

    expect(stats.savingStreak.currentLength).toBe(1);
  });

  test('keeps the streak over a week with an away day', () => {
    const stats = calculateStats(
      { '2027-01-04': DEPOSIT, '2027-01-18': DEPOSIT },
      { awayWeeks: ['2027-01-11'] },
    );

    expect(stats.savingStreak.currentLength).toBe(2);
  });

  test('ignores money that is withdrawn and deposited again', () => {
    const stats = calculateStats({
      '2027-01-04': DEPOSIT,
      '2027-01-10': { moved_vault_out: 500 },
      '2027-01-11': DEPOSIT,
    });

    expect(stats).toEqual(calculateStats({ '2027-01-04': DEPOSIT }));
  });
});

test('listAwayWeeks lists every ended week that a period overlaps', () => {
  const period = { firstDay: '2027-01-10', lastDay: '2027-01-11', repeat: 'none' };

  expect(listAwayWeeks([period], '2026-12-28', '2027-02-01')).toEqual(['2027-01-04', '2027-01-11']);
});
