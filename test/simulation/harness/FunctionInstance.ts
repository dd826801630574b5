export const FAULT_NAMES = [
  'crash before commit',
  'crash after commit',
  'crash before provider call',
  'crash after provider call',
  'timeout before provider call',
  'timeout after provider call',
];

const LOCAL_ADAPTER_METHOD = /^(parse|format)/;

/** Returns a view of `target` whose method calls go through `intercept`. */
function interceptMethods(target, intercept) {
  return new Proxy(target, {
    get(_target, name) {
      if (typeof target[name] !== 'function') return target[name];
      return (...parameters) => intercept(name, () => target[name](...parameters), parameters);
    },
  });
}

/**
 * One function invocation, with a wrapped `runtime` that injects `fault` at the matching point.
 * After a crash every call on it throws, so that no catch block can clean up as a live process would.
 */
export class FunctionInstance {
  injectedFaultName = null;
  matchingPointCount = 0;

  constructor(runtime, { fault, yieldControl, onCommit }) {
    Object.assign(this, { fault, yieldControl, onCommit });
    const { clock, ...providers } = runtime.providers;
    for (const [name, provider] of Object.entries(providers)) {
      providers[name] = interceptMethods(provider, (methodName, invoke) =>
        LOCAL_ADAPTER_METHOD.test(methodName) ? invoke() : this.callProvider(invoke),
      );
    }
    const firestore = interceptMethods(runtime.firestore, (methodName, invoke) => {
      this.assertRunning();
      return methodName === 'batch' ? this.wrapBatch(invoke()) : invoke();
    });
    this.runtime = { ...runtime, firestore, providers: { ...providers, clock } };
  }

  get hasCrashed() {
    return this.injectedFaultName?.startsWith('crash') ?? false;
  }

  assertRunning() {
    if (this.hasCrashed) throw new Error(`Injected ${this.injectedFaultName}`);
  }

  injectFaultAt(pointName) {
    this.assertRunning();
    if (!this.fault?.name.endsWith(pointName)) return;
    this.matchingPointCount += 1;
    if (this.matchingPointCount !== this.fault.occurrence) return;
    this.injectedFaultName = this.fault.name;
    throw new Error(`Injected ${this.fault.name}`);
  }

  async callProvider(invoke) {
    await this.yieldControl();
    this.injectFaultAt('before provider call');
    const result = await invoke();
    this.injectFaultAt('after provider call');
    return result;
  }

  /** Only a batch that writes to a family is a commit. Counters and outbox leases are not. */
  wrapBatch(batch) {
    let isFamilyCommit = false;
    return interceptMethods(batch, (methodName, invoke, [reference]) => {
      isFamilyCommit ||= reference?.path.startsWith('families/');
      return methodName === 'commit' && isFamilyCommit ? this.commitBatch(invoke) : invoke();
    });
  }

  async commitBatch(invoke) {
    await this.yieldControl();
    this.injectFaultAt('before commit');
    const writeResults = await invoke();
    this.onCommit();
    this.injectFaultAt('after commit');
    return writeResults;
  }
}
