import { addressSchema } from './address';

const address = { line1: '12 Elm St', city: 'Albany', state: 'NY', zip: '12207' };

test.each(['ny', 'N.Y.', ' new  york '])('normalizes the state %j', (state) => {
  expect(addressSchema.parse({ ...address, state }).state).toBe('NY');
});

test.each(['12207-1234', '12207 1234', '122071234'])('normalizes the ZIP code %j', (zip) => {
  expect(addressSchema.parse({ ...address, zip }).zip).toBe('12207-1234');
});

test.each([
  ['state', 'XX'],
  ['zip', '1220'],
  ['city', ' '],
])('reports an invalid %s at its own field', (field, value) => {
  expect(addressSchema.safeParse({ ...address, [field]: value }).error.issues[0].path).toEqual([
    field,
  ]);
});
