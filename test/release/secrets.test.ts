// The emulator lets a function read a secret that it does not declare; Cloud Functions does not.
import { parseProductSource, parseSource } from './support/productSource';
import { listEnvironmentReads } from './support/secrets';

test('server code reads settings through firebase-functions/params, never process.env', () => {
  expect(listEnvironmentReads(parseProductSource(['functions/src', 'domain']))).toEqual([]);
});

test.each(['send(process.env.MAIL_KEY)', "import { env } from 'node:process'"])(
  'the check finds %s',
  (code) => {
    expect(listEnvironmentReads([parseSource('fixture.ts', code)])).toEqual(['fixture.ts:1']);
  },
);
