import { runFamilyCommand } from '../../../functions/src/core/commandRunner';
import { TestBackend } from '../../backend/support/TestBackend';
import { TestFamily } from '../../backend/support/TestFamily';
import { Model } from './Model';
import { SimulatedClock } from './SimulatedClock';

const MAX_OUTBOX_BACKOFF_MINUTES = 60;

/** One scenario's state: a real family on the emulator, the fake providers and the model. */
export class World {
  backend = new TestBackend();
  clock = new SimulatedClock();
  /** Deliveries of events that a provider has recorded and not yet sent. */
  delayedActions = [];
  /** Every action that has taken effect, with its first result. */
  resultsByAction = new Map();
  countsByName = {};
  traceLines = [];
  refIdCount = 0;

  constructor(areas) {
    this.model = new Model(this.clock, areas);
    this.backend.runtime.providers.clock = this.clock;
  }

  async createFamily() {
    this.family = await TestFamily.create(this.backend);
    this.model.runHooks('onFamilyCreated', this.family);
  }

  /** Builds an action whose executions share one refId. `member` defaults to the account owner. */
  createCommandAction(name, input, { member = this.family.parent, ...expectations } = {}) {
    this.refIdCount += 1;
    const request = {
      auth: { uid: member.id, token: member.claims },
      data: { command: name, refId: `ref-${this.refIdCount}`, ...input },
    };
    return {
      name,
      input,
      execute: (runtime) => runFamilyCommand(runtime, request),
      ...expectations,
    };
  }

  /** Returns `action` to deliver it now, or queues it for a later step and returns null. */
  deliverOrDelay(action, isDelayed) {
    if (!isDelayed) return action;
    this.delayedActions.push(action);
    return null;
  }

  async drainOutbox() {
    this.clock.advanceMinutes(MAX_OUTBOX_BACKOFF_MINUTES);
    await this.backend.drainOutbox();
  }

  incrementCount(name, increment = 1) {
    this.countsByName[name] = (this.countsByName[name] ?? 0) + increment;
  }

  recordCalls(calls) {
    const actionCount = new Set(calls.map(({ action }) => action)).size;
    this.incrementCount('operations', actionCount);
    this.incrementCount('concurrent duplicates', calls.length - actionCount);
    if (actionCount > 1) this.incrementCount('races');

    this.traceLines.push(`${new Date(this.clock.nowMs).toISOString()} (${this.model.today})`);
    for (const { action, faultName, error } of calls) {
      if (faultName) this.incrementCount(faultName);
      const details = [JSON.stringify(action.input), faultName, error?.message].filter(Boolean);
      this.traceLines.push(`  ${action.name} ${details.join(' | ')}`);
    }
  }
}
