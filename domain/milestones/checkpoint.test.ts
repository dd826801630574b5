import fc from 'fast-check';
import { addDays, getWeekStart } from '../calendar/days';
import { advanceCheckpoint, createInitialCheckpoint } from './checkpoint';
import { calculateMilestoneStats } from './stats';

const FIRST_DAY = '2027-01-04';

function createHistory(overrides) {
  return {
    checkpoint: createInitialCheckpoint(FIRST_DAY),
    countersByDay: {},
    unfinishedChores: [],
    awayPeriods: [],
    awayWeeks: [],
    today: '2027-04-05',
    ...overrides,
  };
}

test('resuming from a checkpoint gives the same stats as replaying all days', () => {
  const dayArbitrary = fc.nat(90).map((dayOffset) => addDays(FIRST_DAY, dayOffset));
  const countersArbitrary = fc.record({
    count_chore_approved: fc.nat(2),
    count_chore_expired: fc.constantFrom(0, 0, 0, 1),
    moved_vault_in: fc.nat(500),
    moved_vault_out: fc.nat(300),
  });
  const historyArbitrary = fc
    .record({
      countersByDay: fc.dictionary(dayArbitrary, countersArbitrary, {
        size: 'medium',
        maxKeys: 40,
      }),
      awayWeeks: fc.array(dayArbitrary.map(getWeekStart)),
    })
    .map(createHistory);

  fc.assert(
    fc.property(historyArbitrary, dayArbitrary, (history, refreshDay) => {
      const checkpoint = advanceCheckpoint({ ...history, today: refreshDay });

      expect(calculateMilestoneStats({ ...history, checkpoint })).toEqual(
        calculateMilestoneStats(history),
      );
    }),
  );
});

test('a checkpoint stops before the days that an away period can be backdated to', () => {
  expect(advanceCheckpoint(createHistory()).resumeDay).toBe('2027-03-01');
});

test('a checkpoint stops before the due date of an unfinished chore', () => {
  const unfinishedChores = [{ status: 'submitted', dueDate: '2027-01-20' }];

  expect(advanceCheckpoint(createHistory({ unfinishedChores })).resumeDay).toBe('2027-01-18');
});
