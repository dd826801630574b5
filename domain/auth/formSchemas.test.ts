import {
  changePinFormSchema,
  onboardingFormSchema,
  renewPairingFormSchema,
  resetPinFormSchema,
} from './formSchemas';

const PIN = '2580';
const IDENTITY = {
  legalName: 'Jordan Rivera',
  dob: '4/12/1986',
  idLast4: '4821',
  address: { line1: '12 Elm Street', city: 'Albany', state: 'NY', zip: '12207' },
  timeZone: 'America/New_York',
};

describe.each([
  ['renewPairingFormSchema', renewPairingFormSchema, { kidId: 'ava', pin: PIN }],
  ['onboardingFormSchema', onboardingFormSchema, { ...IDENTITY, pin: PIN }],
  ['changePinFormSchema', changePinFormSchema, { currentPin: '1379', newPin: PIN }],
  ['resetPinFormSchema', resetPinFormSchema, { code: '123456', newPin: PIN }],
])('%s', (_name, schema, values) => {
  test('accepts a matching confirmation', () => {
    expect(schema.safeParse({ ...values, pinConfirmation: PIN }).success).toBe(true);
  });

  test('reports a mismatch on pinConfirmation', () => {
    expect(schema.safeParse({ ...values, pinConfirmation: '2581' }).error?.issues).toMatchObject([
      { path: ['pinConfirmation'], message: "The PINs don't match" },
    ]);
  });
});
