import { once } from 'node:events';

const MAX_FAILURE_COUNT = 10;

/** Assigns consecutive seeds to worker processes, and totals their results. */
export class SimulationRun {
  totals = { operations: 0, scenarios: 0 };
  failedSeeds = [];
  startMs = Date.now();

  constructor({ count, seed }) {
    this.targetCount = count;
    this.nextSeed = seed;
  }

  get isFinished() {
    return (
      this.totals.operations >= this.targetCount || this.failedSeeds.length >= MAX_FAILURE_COUNT
    );
  }

  /** Starts scenarios until `operationCount` more operations have run, and awaits all of them. */
  async runBatch(workers, operationCount) {
    const endCount = this.totals.operations + operationCount;
    await Promise.all(
      workers.map(async (worker) => {
        while (!this.isFinished && this.totals.operations < endCount)
          await this.runNextScenario(worker);
      }),
    );
  }

  async runNextScenario(worker) {
    const seed = this.nextSeed;
    this.nextSeed += 1;
    worker.send({ seed });
    const [{ countsByName, failure }] = await once(worker, 'message');
    if (failure) {
      console.error(failure);
      this.failedSeeds.push(seed);
    }

    for (const [name, value] of Object.entries({ ...countsByName, scenarios: 1 }))
      this.totals[name] = (this.totals[name] ?? 0) + value;
    this.printProgress();
  }

  printProgress() {
    const { operations } = this.totals;
    const elapsedSeconds = (Date.now() - this.startMs) / 1000;
    const rate = Math.round(operations / elapsedSeconds);
    console.log(
      `${operations}/${this.targetCount} operations, ${Math.round(elapsedSeconds)} s, ${rate}/s`,
    );
  }
}
