import { randomUUID } from 'node:crypto';
import type { Day } from '../../domain/calendar/days';
import { addHours, getStartOfDay, type Instant } from '../../domain/calendar/timeZones';
import type { CommandInput, CommandResult, SignInCommandName } from '../../domain/commands';
import { runSignInCommand } from '../../functions/src/auth/signInRunner';
import { handleBankWebhook } from '../../functions/src/bank/bankWebhook';
import { handleAuthorizationRequest } from '../../functions/src/cards/authorization';
import { handleIssuerWebhook } from '../../functions/src/cards/issuerWebhook';
import { runFamilyCommand } from '../../functions/src/core/commandRunner';
import { dispatchJob, listJobs } from '../../functions/src/core/jobs';
import { sweepOutbox } from '../../functions/src/core/outbox';
import { AdjustableClock } from '../fakes/AdjustableClock';
import type { Sandbox } from '../sandbox/createSandbox';
import { createSignedInMember, type SignedInMember } from '../SignedInMember';

const WEBHOOK_HANDLERS = {
  authorizeCard: handleAuthorizationRequest,
  issuerWebhook: handleIssuerWebhook,
  bankWebhook: handleBankWebhook,
};

/** Runs the real handlers in this process, with the sandbox's fakes and a private clock. */
export class DemoDriver {
  private readonly clock: AdjustableClock;
  /** Pass this to the sandbox's operations, such as `authorizePurchase`, to run them in-process. */
  readonly sandbox: Sandbox;
  private readonly endInstant: Instant;

  constructor(
    sandbox: Sandbox,
    private readonly timeZone: string,
  ) {
    const clock = new AdjustableClock({ ...sandbox.clock.state });
    const runtime = { ...sandbox.runtime, providers: { ...sandbox.runtime.providers, clock } };
    this.clock = clock;
    this.endInstant = sandbox.clock.getCurrentInstant();
    this.sandbox = {
      ...sandbox,
      clock,
      runtime,
      sendWebhook: (functionName, request) => WEBHOOK_HANDLERS[functionName](runtime, request),
    };
  }

  /** Clamps to `endInstant`, so that today's records are not dated in the future. */
  setLocalTime(day: Day, hour: number): void {
    const instant = addHours(getStartOfDay(day, this.timeZone), hour);
    this.clock.setCurrentInstant(instant < this.endInstant ? instant : this.endInstant);
  }

  async sendSignInCommand<Name extends SignInCommandName>(
    command: Name,
    input: CommandInput<Name>,
  ): Promise<CommandResult<Name>> {
    const request = { data: { command, refId: randomUUID(), ...input }, callerAddress: 'demo' };
    return (await runSignInCommand(this.sandbox.runtime, request)) as CommandResult<Name>;
  }

  createMember(customToken: string): SignedInMember {
    return createSignedInMember(customToken, (data, session) =>
      runFamilyCommand(this.sandbox.runtime, {
        auth: { uid: session.memberId, token: session },
        data,
      }),
    );
  }

  /** Runs every scheduled job, then the outbox until no entry is due. */
  async runJobs(): Promise<void> {
    const { runtime } = this.sandbox;
    await Promise.all(listJobs(runtime).map((job) => dispatchJob(runtime, job)));
    let processedCount: number;
    do processedCount = await sweepOutbox(runtime);
    while (processedCount > 0);
  }
}
