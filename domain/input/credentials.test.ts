import { codeSchema, emailSchema, newPinSchema } from './credentials';

test('normalizes the case and surrounding spaces of an e-mail address', () => {
  expect(emailSchema.parse(' Jordan@Example.COM ')).toBe('jordan@example.com');
});

test('rejects an e-mail address that contains a line break', () => {
  expect(emailSchema.safeParse('a@example.com\nBcc: b@example.com').success).toBe(false);
});

test.each(['123456', '123 456', '123-456', ' 123–456\n'])('accepts the code %j', (text) => {
  expect(codeSchema.parse(text)).toBe('123456');
});

test.each(['12345', '1234567', '12345a'])('rejects the code %j', (text) => {
  expect(codeSchema.safeParse(text).success).toBe(false);
});

test.each(['0000', '1234', '4321', '7777', '1212'])('rejects the obvious PIN %s', (pin) => {
  expect(newPinSchema.safeParse(pin).error.issues[0].message).toContain('too easy');
});

test('keeps the leading zero of a PIN', () => {
  expect(newPinSchema.parse('0472')).toBe('0472');
});
