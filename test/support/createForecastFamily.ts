import { EMPTY_FORECAST_INPUTS } from '../../domain/forecast/inputs';

/** $10 every Friday from January 15, 2027. */
export function createAllowanceInput(fields = {}) {
  return {
    id: 'ava',
    amountCents: 1000,
    vaultPercent: 0,
    frequency: 'weekly',
    dayOfPeriod: 5,
    startDate: '2027-01-01',
    nextPayday: '2027-01-15',
    ...fields,
  };
}

export function createPendingLoad(amountCents, expectedAt, { isAutomatic = false } = {}) {
  return { id: 'load', amountCents, expectedAt, isAutomatic };
}

export function createAutoTopUp(fields = {}) {
  return {
    bankAccountId: 'checking',
    monthlyCapCents: 20_000,
    lowBalanceRule: null,
    pauseReason: null,
    ...fields,
  };
}

/** The fields of a family that the forecast reads. By default: no money, and one allowance. */
export function createForecastFamily({
  familyBalanceCents = 0,
  autoTopUp = null,
  topUpUsage = null,
  lastAlertedPayday = null,
  ...inputs
} = {}) {
  const forecastInputs = {
    ...EMPTY_FORECAST_INPUTS,
    allowances: [createAllowanceInput()],
    ...inputs,
  };
  return { familyBalanceCents, autoTopUp, topUpUsage, lastAlertedPayday, forecastInputs };
}
