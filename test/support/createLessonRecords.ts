/** The records of a 10-year-old with no history, on January 11, 2027. */
export function createLessonRecords({ kid, ...records } = {}) {
  return {
    kid: {
      dob: '2016-06-01',
      timeZone: 'America/New_York',
      spendCents: 0,
      cardLocked: false,
      ...kid,
    },
    today: '2027-01-11',
    entries: [],
    goals: [],
    pendingPurchases: [],
    merchantHistories: [],
    ...records,
  };
}
