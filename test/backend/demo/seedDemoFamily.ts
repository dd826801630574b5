import { replayHistory } from '../../../dev/demo/history';
import { TestFamily } from '../support/TestFamily';

/** Replays the demo history on `backend`, up to its current time. */
export async function seedDemoFamily(backend) {
  const familyId = await replayHistory({
    ...backend.runtime.providers,
    runtime: backend.runtime,
    state: {
      cardIssuer: backend.issuer.state,
      bankLink: backend.bank.state,
      eventRecords: [],
      identityResults: {},
    },
  });
  return new TestFamily(backend, { claims: { familyId } });
}
