import { runScenario } from './harness/runScenario';

process.on('message', ({ seed }) => {
  runScenario(seed).then(
    (countsByName) => process.send({ countsByName }),
    (error) => process.send({ failure: error.message }),
  );
});
