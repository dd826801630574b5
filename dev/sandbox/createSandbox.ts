import { initializeApp } from 'firebase-admin/app';
import type { Runtime } from '../../functions/src/core/runtime';
import { createRuntime } from '../../functions/src/createRuntime';
import type { WebhookRequest, WebhookResponse } from '../../functions/src/providers/webhook';
import { AdjustableClock } from '../fakes/AdjustableClock';
import { FakeBank } from '../fakes/FakeBank';
import { FakeCardIssuer } from '../fakes/FakeCardIssuer';
import { FakeMailSender } from '../fakes/FakeMailSender';
import { FakeSmsSender } from '../fakes/FakeSmsSender';
import { writeClockFile } from '../functions/clockFile';
import { DEV_HASHING_KEY } from '../functions/hashingKey';
import { PROJECT_ID } from '../ports';
import type { StackUrls } from '../urls';
import type { SandboxState } from './state';

export interface Sandbox {
  urls: StackUrls;
  clockFilePath: string;
  state: SandboxState;
  cardIssuer: FakeCardIssuer;
  bankLink: FakeBank;
  mailSender: FakeMailSender;
  smsSender: FakeSmsSender;
  clock: AdjustableClock;
  /** In-process access to the emulators, for the page's listings, sign-in links and the demo. */
  runtime: Runtime;
  sendWebhook(
    functionName: 'authorizeCard' | 'issuerWebhook' | 'bankWebhook',
    request: WebhookRequest,
  ): Promise<WebhookResponse>;
}

async function postWebhook(url: string, request: WebhookRequest): Promise<WebhookResponse> {
  const response = await fetch(url, {
    method: 'POST',
    headers: request.headers as Record<string, string>,
    body: request.rawBody.toString(),
  });
  return { status: response.status, body: await (response.ok ? response.json() : response.text()) };
}

export function createSandbox({
  urls,
  clockFilePath,
  savedState,
}: Pick<Sandbox, 'urls' | 'clockFilePath'> & { savedState?: SandboxState }): Sandbox {
  const fakes = {
    cardIssuer: new FakeCardIssuer(savedState?.cardIssuer),
    bankLink: new FakeBank(savedState?.bankLink, `${urls.sandbox}/bank/page`),
    mailSender: new FakeMailSender(savedState?.mailSender),
    smsSender: new FakeSmsSender(savedState?.smsSender),
    clock: new AdjustableClock(savedState?.clock),
  };
  writeClockFile(clockFilePath, fakes.clock);

  return {
    ...fakes,
    urls,
    clockFilePath,
    state: savedState ?? {
      cardIssuer: fakes.cardIssuer.state,
      bankLink: fakes.bankLink.state,
      mailSender: fakes.mailSender.state,
      smsSender: fakes.smsSender.state,
      clock: fakes.clock.state,
      eventRecords: [],
      identityResults: {},
      demoFamilyId: null,
    },
    runtime: createRuntime(initializeApp({ projectId: PROJECT_ID }), fakes, () => DEV_HASHING_KEY),
    sendWebhook: (functionName, request) =>
      postWebhook(`${urls.functions}/${functionName}`, request),
  };
}
