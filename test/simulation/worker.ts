import { runScenario } from './harness/runScenario';

process.on('message', async ({ seed }) => process.send(await runScenario(seed)));
