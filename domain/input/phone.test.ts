import { formatPhone, phoneSchema } from './phone';

test.each(['2125550123', '(212) 555-0123', '212.555.0123', '1-212-555-0123', '+1 212 555 0123'])(
  'normalizes %j to E.164',
  (text) => {
    expect(phoneSchema.parse(text)).toBe('+12125550123');
  },
);

test.each(['555-0123', '+44 20 7946 0958'])('rejects %j', (text) => {
  expect(phoneSchema.safeParse(text).success).toBe(false);
});

test('formats an E.164 number for display', () => {
  expect(formatPhone('+12125550123')).toBe('(212) 555-0123');
});
