import { describeArrival, formatTransferAmount, getTransferStatusLabel } from './transferLabels';

describe('describeArrival', () => {
  it.each([
    ['2027-01-14', 'arrives Wed, Jan 20'],
    ['2027-01-20', 'arrives today'],
    ['2027-01-21', 'is running late'],
  ])('on %s, a transfer expected on January 20 %s', (today, expectedText) => {
    expect(describeArrival('2027-01-20', today)).toBe(expectedText);
  });
});

describe('formatTransferAmount', () => {
  it.each([
    ['in', 'pending', '$50.00'],
    ['in', 'settled', '+$50.00'],
    ['in', 'returned', '$50.00'],
    ['out', 'pending', '−$50.00'],
    ['out', 'settled', '−$50.00'],
    ['out', 'failed', '$50.00'],
  ] as const)('formats direction %s and status %s as %s', (direction, status, expectedText) => {
    expect(formatTransferAmount({ direction, status, amountCents: 5000 })).toBe(expectedText);
  });
});

describe('getTransferStatusLabel', () => {
  it('shows a cancellation that is in progress', () => {
    expect(getTransferStatusLabel({ status: 'pending', isCancelling: true })).toBe('Canceling');
  });

  it('shows a settlement that precedes the cancellation', () => {
    expect(getTransferStatusLabel({ status: 'settled', isCancelling: true })).toBe('Arrived');
  });
});
