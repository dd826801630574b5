import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { AdjustableClock } from '../../../dev/fakes/AdjustableClock';
import { FakeBank } from '../../../dev/fakes/FakeBank';
import { FakeCardIssuer } from '../../../dev/fakes/FakeCardIssuer';
import { FakeMailSender } from '../../../dev/fakes/FakeMailSender';
import { FakeSmsSender } from '../../../dev/fakes/FakeSmsSender';
import { runSignInCommand } from '../../../functions/src/auth/signInRunner';
import { handleBankWebhook } from '../../../functions/src/bank/bankWebhook';
import { handleAuthorizationRequest } from '../../../functions/src/cards/authorization';
import { handleIssuerWebhook } from '../../../functions/src/cards/issuerWebhook';
import { dispatchJob, listJobs } from '../../../functions/src/core/jobs';
import { sweepOutbox } from '../../../functions/src/core/outbox';
import { createRuntime } from '../../../functions/src/createRuntime';
import { TestMember } from './TestMember';

/** Monday, January 11, 2027, at noon in New York. */
const START_INSTANT = '2027-01-11T17:00:00.000Z';

/** The real handlers, called in-process, on an emulator project and fake providers of their own. */
export class TestBackend {
  clock = new AdjustableClock();
  issuer = new FakeCardIssuer();
  bank = new FakeBank();
  mail = new FakeMailSender();
  sms = new FakeSmsSender();
  pushMessages = [];
  push = {
    send: async (recipientId, title, body, refType, refId) => {
      this.pushMessages.push({ recipientId, title, body, refType, refId });
    },
  };
  projectId = `demo-${randomUUID().slice(0, 18)}`;
  app = initializeApp({ projectId: this.projectId }, this.projectId);
  runtime = createRuntime(
    this.app,
    {
      cardIssuer: this.issuer,
      bankLink: this.bank,
      mailSender: this.mail,
      smsSender: this.sms,
      pushSender: this.push,
      clock: this.clock,
    },
    () => 'test-hashing-key',
  );

  constructor(now = START_INSTANT) {
    this.clock.setCurrentInstant(now);
  }

  runSignIn(command, input, callerAddress = 'test-caller') {
    return runSignInCommand(this.runtime, { data: { command, ...input }, callerAddress });
  }

  async signInParent(email) {
    await this.runSignIn('requestEmailCode', { email });
    const code = this.mail.getLatestCode(email);
    const { token } = await this.runSignIn('verifyEmailCode', { email, code });
    return new TestMember(this.runtime, token);
  }

  async signInKid(code, pin) {
    const { token } = await this.runSignIn('pairKid', { code, pin });
    return new TestMember(this.runtime, token);
  }

  async unlockSharedDevice(credential, member, pin) {
    const input = { ...credential, memberId: member.id, pin };
    const { token } = await this.runSignIn('unlockSharedDevice', input);
    return new TestMember(this.runtime, token);
  }

  deliverBankEvents(...events) {
    return handleBankWebhook(this.runtime, this.bank.signEvents(events));
  }

  deliverIssuerEvents(...events) {
    return handleIssuerWebhook(this.runtime, this.issuer.signEvents(events));
  }

  /** Each delivery has its own runtime, as on separate instances, so concurrent ones conflict. */
  deliverAuthorization(request) {
    return handleAuthorizationRequest({ ...this.runtime }, this.issuer.signAuthorization(request));
  }

  /** Does the outbox trigger's work. Entries that are backing off stay until the clock moves. */
  async drainOutbox() {
    let dueEntryCount;
    do dueEntryCount = await sweepOutbox(this.runtime);
    while (dueEntryCount > 0);
  }

  async runJobs() {
    await Promise.all(listJobs(this.runtime).map((job) => dispatchJob(this.runtime, job)));
    await this.drainOutbox();
  }

  async runJobsAt(instant) {
    this.clock.setCurrentInstant(instant);
    await this.runJobs();
  }

  async listOutboxEntries() {
    const snapshot = await this.runtime.firestore.collection('outbox').get();
    return snapshot.docs.map((document) => document.data());
  }

  async dispose() {
    await this.runtime.firestore.terminate();
    await deleteApp(this.app);
  }
}
