import { SIGNATURE_FAULTS, type SignatureFault } from '../../dev/fakes/webhookSigning';
import type { WebhookRequest } from '../../functions/src/providers/webhook';

/** Creates one webhook delivery as the provider sends it, or with `fault` applied. */
export type SignRequest = (fault?: SignatureFault) => WebhookRequest;

export function testWebhookVerification(
  raiseEvent: () => Promise<SignRequest>,
  parseRequest: (request: WebhookRequest) => Promise<unknown>,
) {
  test.each(SIGNATURE_FAULTS)('rejects a request with fault %s', async (fault) => {
    const signRequest = await raiseEvent();
    await expect(parseRequest(signRequest(fault))).rejects.toThrow();
  });

  test('rejects a body that changed after signing', async () => {
    const { headers, rawBody } = (await raiseEvent())();
    const modifiedBody = Buffer.concat([rawBody, Buffer.from(' ')]);
    await expect(parseRequest({ headers, rawBody: modifiedBody })).rejects.toThrow();
  });

  test('rejects an unsigned request', async () => {
    const { rawBody } = (await raiseEvent())();
    await expect(parseRequest({ headers: {}, rawBody })).rejects.toThrow();
  });

  test('parses a redelivery to the same value, eventId included', async () => {
    const signRequest = await raiseEvent();
    expect(await parseRequest(signRequest())).toEqual(await parseRequest(signRequest()));
  });
}
