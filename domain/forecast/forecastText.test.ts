import {
  createAllowanceInput,
  createForecastFamily,
} from '../../test/support/createForecastFamily';
import { calculateForecast } from './forecast';
import { describeShortfall } from './forecastText';

function getShortfallText(today, fields) {
  return describeShortfall(calculateForecast(createForecastFamily(fields), today).shortfall, today);
}

describe('describeShortfall', () => {
  it('names the amount, the deadline and the payday', () => {
    const allowances = [
      createAllowanceInput(),
      createAllowanceInput({ id: 'leo', amountCents: 2500 }),
    ];

    expect(getShortfallText('2027-01-11', { allowances })).toMatchObject({
      action: 'Load $35 by Tuesday',
      purpose: "to cover Friday's allowances",
    });
  });

  it('says "today" on the deadline', () => {
    expect(getShortfallText('2027-01-12').action).toBe('Load $10 today');
  });

  it('gives the arrival day once the deadline has passed', () => {
    expect(getShortfallText('2027-01-13').explanation).toBe(
      'A load made today arrives Tue, Jan 19, so payday waits until then.',
    );
  });

  it('uses a date for a payday that is a week or more away', () => {
    expect(getShortfallText('2027-01-08').purpose).toBe('to cover the Jan 15 allowance');
  });

  it('describes a waiting payday without a day', () => {
    const waitingPaydays = [{ id: 'payday', kidId: 'ava', kind: 'allowance', amountCents: 800 }];

    expect(getShortfallText('2027-01-11', { waitingPaydays }).purpose).toBe(
      'to cover the waiting allowance',
    );
  });
});
