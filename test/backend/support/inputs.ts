export const PARENT_EMAIL = 'jordan@example.com';
export const PARENT_PIN = '4821';
export const CO_PARENT_EMAIL = 'sam@example.com';
export const CO_PARENT_PIN = '6047';
export const KID_PIN = '7305';
export const ADDRESS = { line1: '12 Elm St', city: 'Albany', state: 'NY', zip: '12207' };

export const IDENTITY_INPUT = {
  legalName: 'Jordan Rivera',
  dob: '1988-04-02',
  address: ADDRESS,
  idLast4: '6789',
  timeZone: 'America/New_York',
  pin: PARENT_PIN,
};

export const CO_PARENT_IDENTITY_INPUT = {
  ...IDENTITY_INPUT,
  legalName: 'Sam Okafor',
  timeZone: 'America/Denver',
  pin: CO_PARENT_PIN,
};

export const KID_INPUT = {
  firstName: 'Ava',
  dob: '2015-03-07',
  avatarColor: 'pink',
  address: ADDRESS,
  pin: KID_PIN,
  consent: true,
};

export const FRIDAY_ALLOWANCE = {
  amountCents: 1000,
  frequency: 'weekly',
  dayOfPeriod: 5,
  startDate: '2027-01-11',
  enabled: true,
};

export const NO_SAVINGS = {
  interestPercent: 0,
  matchPercent: 0,
  matchCapCents: null,
  roundUps: false,
};

export const CHORE_INPUT = {
  title: 'Walk the dog',
  rewardCents: 500,
  dueDate: '2027-01-11',
  repeat: 'none',
};

export const NO_LIMITS = {
  perTxnCents: null,
  dailyCents: null,
  weeklyCents: null,
  blockedCategories: [],
  atmAllowed: false,
};
