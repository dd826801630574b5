import { posix } from 'node:path';

const SERVER_METADATA = { fromCache: false, hasPendingWrites: false };

const PREDICATES_BY_OPERATOR = {
  '==': (actual, expected) => actual === expected,
  '!=': (actual, expected) => actual !== expected,
  '<': (actual, expected) => actual < expected,
  '<=': (actual, expected) => actual <= expected,
  '>': (actual, expected) => actual > expected,
  '>=': (actual, expected) => actual >= expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual.includes(expected),
};

const documentsByPath = new Map<string, object>();
const snapshotListeners = new Set<{ path: string; emitSnapshot: () => void }>();
let areSnapshotsSuspended = false;

/** Stores `data` at `path` as the server would, and notifies every listener. */
export function writeDocument(path, data) {
  documentsByPath.set(path, data);
  snapshotListeners.forEach(({ emitSnapshot }) => emitSnapshot());
}

export function deleteDocument(path) {
  documentsByPath.delete(path);
  snapshotListeners.forEach(({ emitSnapshot }) => emitSnapshot());
}

export function resetFirestore() {
  documentsByPath.clear();
  areSnapshotsSuspended = false;
}

/** From now on listeners receive nothing, as when the server is slow to answer. */
export function suspendSnapshots() {
  areSnapshotsSuspended = true;
}

export function countListeners(collectionName) {
  return [...snapshotListeners].filter(({ path }) => posix.basename(path) === collectionName)
    .length;
}

function createDocumentSnapshot(path) {
  const data = documentsByPath.get(path);
  return {
    id: posix.basename(path),
    metadata: SERVER_METADATA,
    exists: () => data !== undefined,
    data: () => data,
  };
}

function createQuerySnapshot({ path, constraints }) {
  const allDocuments = [...documentsByPath.keys()]
    .filter((documentPath) => posix.dirname(documentPath) === path)
    .map(createDocumentSnapshot);
  const docs = constraints.reduce((documents, constrain) => constrain(documents), allDocuments);
  return { docs, metadata: SERVER_METADATA };
}

/** Supports listening only. Each query constraint is a function from documents to documents. */
export const firestoreModule = {
  getFirestore: () => ({}),
  enableNetwork: jest.fn(),
  disableNetwork: jest.fn(),
  doc: (_firestore, ...segments) => ({ path: posix.join(...segments) }),
  collection: (_firestore, path) => ({ path }),
  query: ({ path }, ...constraints) => ({ path, constraints }),
  where: (field, operator, expected) => (documents) =>
    documents.filter(({ data }) => PREDICATES_BY_OPERATOR[operator](data()[field], expected)),
  orderBy: (field, direction) => (documents) => {
    documents.sort((first, second) => (first.data()[field] < second.data()[field] ? -1 : 1));
    return direction === 'desc' ? documents.reverse() : documents;
  },
  limit: (count) => (documents) => documents.slice(0, count),
  onSnapshot: (target, _options, onNext) => {
    function emitSnapshot() {
      if (areSnapshotsSuspended) return;
      onNext(
        target.constraints ? createQuerySnapshot(target) : createDocumentSnapshot(target.path),
      );
    }
    const listener = { path: target.path, emitSnapshot };
    snapshotListeners.add(listener);
    void Promise.resolve().then(emitSnapshot);
    return () => snapshotListeners.delete(listener);
  },
};
