import {
  createAutoTopUp,
  createForecastFamily,
  createPendingLoad,
} from '../../test/support/createForecastFamily';
import { findUnalertedShortfall, findUrgentShortfall } from './warning';

const MONDAY = '2027-01-11';
const PAYDAY = '2027-01-15';

describe('findUrgentShortfall', () => {
  it('is null three days before the deadline', () => {
    expect(findUrgentShortfall(createForecastFamily(), '2027-01-09')).toBeNull();
  });

  it('warns two days before the deadline', () => {
    expect(findUrgentShortfall(createForecastFamily(), '2027-01-10').day).toBe(PAYDAY);
  });

  it('is null when automatic top-up will cover the payday', () => {
    expect(
      findUrgentShortfall(createForecastFamily({ autoTopUp: createAutoTopUp() }), MONDAY),
    ).toBeNull();
  });

  it.each([
    ['is paused', { autoTopUp: createAutoTopUp({ pauseReason: 'load_failed' }) }],
    ['has too little of its cap left', { topUpUsage: { month: '2027-01', loadedCents: 19_100 } }],
    [
      'is blocked by a pending top-up',
      { pendingLoads: [createPendingLoad(500, '2027-01-14', { isAutomatic: true })] },
    ],
  ])('warns when automatic top-up %s', (_description, fields) => {
    const family = createForecastFamily({ autoTopUp: createAutoTopUp(), ...fields });

    expect(findUrgentShortfall(family, MONDAY).day).toBe(PAYDAY);
  });
});

describe('findUnalertedShortfall', () => {
  it('is null for a payday that an alert has included', () => {
    expect(
      findUnalertedShortfall(createForecastFamily({ lastAlertedPayday: PAYDAY }), MONDAY),
    ).toBeNull();
  });

  it('returns a payday after the last alerted one', () => {
    const family = createForecastFamily({ lastAlertedPayday: '2027-01-08' });

    expect(findUnalertedShortfall(family, MONDAY).day).toBe(PAYDAY);
  });

  it('is null on the payday itself', () => {
    expect(findUnalertedShortfall(createForecastFamily(), PAYDAY)).toBeNull();
  });
});
