import { createTextSchema, idSchema } from './text';

const titleSchema = createTextSchema(60, 'Required');

test.each(['José', "D'Arcy", 'O’Neil', '美咲', 'مریم', '<b>x</b>', '=1+1'])(
  'keeps %s as typed',
  (text) => {
    expect(titleSchema.parse(text)).toBe(text);
  },
);

test('counts a multi-code-point emoji as one character', () => {
  const title = '👨‍👩‍👧‍👦'.repeat(60);
  expect(titleSchema.parse(title)).toBe(title);
});

test('rejects one character past the limit', () => {
  expect(titleSchema.safeParse('🐶'.repeat(61)).error.issues[0].message).toBe(
    'Use 60 characters or fewer',
  );
});

test('collapses line breaks and repeated spaces', () => {
  expect(titleSchema.parse('  Feed\r\nthe   dog ')).toBe('Feed the dog');
});

test('rejects text that is only whitespace', () => {
  expect(titleSchema.safeParse(' \u200b ').error.issues[0].message).toBe('Required');
});

test.each(['', 'a/b', '..', '__name__'])('rejects %j as a document id', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});
