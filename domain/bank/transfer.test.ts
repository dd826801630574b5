import { getLatestRequestDay } from './transfer';

describe('getLatestRequestDay', () => {
  it.each([
    ['a Friday', '2027-01-15', '2027-01-12'],
    ['a Sunday', '2027-01-17', '2027-01-12'],
    ['a bank holiday', '2027-01-18', '2027-01-12'],
    ['the day after a bank holiday', '2027-01-19', '2027-01-13'],
    ['a Wednesday', '2027-01-27', '2027-01-24'],
  ])('to settle by %s, %s, is %s', (_description, settlementDay, expectedDay) => {
    expect(getLatestRequestDay(settlementDay)).toBe(expectedDay);
  });
});
