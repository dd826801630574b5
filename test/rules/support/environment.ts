import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { readProjectFile } from '../../release/support/productSource';
import { CALLERS, getDevicePath } from './callers';

const projectId = `demo-${randomUUID().slice(0, 18)}`;
const adminApp = initializeApp({ projectId }, projectId);
let environment;

/** Bypasses the rules, as Cloud Functions do. */
export const adminFirestore = getFirestore(adminApp);

/** A client SDK instance for each of `CALLERS`, by name. */
export const clients = {};

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const rules = readProjectFile('firestore.rules');
  environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  for (const [name, caller] of Object.entries(CALLERS)) {
    const context = caller
      ? environment.authenticatedContext(caller.uid, caller.claims)
      : environment.unauthenticatedContext();
    clients[name] = context.firestore();
    if (caller?.isLinked)
      await adminFirestore
        .doc(getDevicePath(caller))
        .set({ memberId: caller.uid, hasFamilyAccess: caller.hasFamilyAccess });
  }
});

afterAll(async () => {
  await environment.cleanup();
  await adminFirestore.terminate();
  await deleteApp(adminApp);
});

/** Rethrows any error other than a denial, so that a broken request never passes as denied. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
