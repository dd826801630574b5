import { expect, generateEmail, test } from './support';
import { urls } from './support/testStack';

const INT64_TYPE = 'type.googleapis.com/google.protobuf.Int64Value';

function nestArrays(depth: number) {
  return `{"data":${'['.repeat(depth)}${']'.repeat(depth)}}`;
}

/** These fail in the HTTP framework or the callable SDK, before a handler would see them. */
const BODIES_BY_NAME = {
  'an unknown @type': '{"data":{"@type":"x"}}',
  'an unknown @type in a field': '{"data":{"command":"requestEmailCode","email":[{"@type":1}]}}',
  'an Int64Value that is not a number': `{"data":{"code":{"@type":"${INT64_TYPE}","value":"x"}}}`,
  'an Int64Value that is an object': `{"data":{"@type":"${INT64_TYPE}","value":{"toString":1}}}`,
  'nesting that fits the size limit': nestArrays(30_000),
  'nesting above the size limit': nestArrays(200_000),
  'invalid JSON': '{"data":',
  'no data field': '{}',
  'no content': '',
};

function postBody(functionName: string, body: string) {
  return fetch(`${urls.functions}/${functionName}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

for (const [name, body] of Object.entries(BODIES_BY_NAME)) {
  test(`a body with ${name} gets a client error from every HTTP function`, async () => {
    for (const functionName of [
      'signIn',
      'family',
      'authorizeCard',
      'issuerWebhook',
      'bankWebhook',
    ]) {
      const { status } = await postBody(functionName, body);

      expect.soft([400, 401], `${functionName} answered ${status}`).toContain(status);
    }
  });
}

test('a valid Int64Value, which the native SDKs send for a long, is accepted', async () => {
  const attempt = { '@type': INT64_TYPE, value: '1' };
  const data = { command: 'requestEmailCode', email: generateEmail(), attempt };

  const { status } = await postBody('signIn', JSON.stringify({ data }));

  expect(status).toBe(200);
});
