// The predeploy hook in firebase.json. A missing required provider stops the deployment.
import { productionProviders } from '../productionProviders';
import { listMissingProviders } from './missingProviders';

const missingProviders = listMissingProviders(productionProviders);

for (const { name, isRequired, consequence } of missingProviders) {
  const severity = isRequired ? 'error' : 'warning';
  process.stderr.write(`${severity}: ${name} is missing, so ${consequence}.\n`);
}

if (missingProviders.some(({ isRequired }) => isRequired)) {
  process.stderr.write('Add the adapters to functions/src/productionProviders.ts.\n');
  process.exitCode = 1;
}
