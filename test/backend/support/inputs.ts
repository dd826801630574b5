export const PARENT_EMAIL = 'jordan@example.com';
export const PARENT_PIN = '4821';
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

export const KID_INPUT = {
  firstName: 'Ava',
  dob: '2015-03-07',
  avatarColor: 'pink',
  address: ADDRESS,
  pin: KID_PIN,
  consent: true,
};
