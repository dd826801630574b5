const DEFAULT_PORTS = {
  app: 8081,
  sandbox: 4600,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  firestoreWebSocket: 9150,
  emulatorHub: 4400,
  emulatorLogging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof DEFAULT_PORTS;

export const PROJECT_ID = 'demo-pennyburrow';

/** Shifts every port by `portOffset`, so that a test stack can run beside the development one. */
export function getPorts(portOffset: number): Ports {
  const entries = Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + portOffset]);
  return Object.fromEntries(entries);
}
