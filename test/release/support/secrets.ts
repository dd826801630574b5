import ts from 'typescript';
import { findNodes, formatLocation } from './productSource';

/** All functions share one runtime, so each can read, and must declare, every defined secret. */
export function listUndeclaredSecrets({ params, endpoints }) {
  const secretNames = params.filter(({ type }) => type === 'secret').map(({ name }) => name);
  return Object.entries(endpoints).flatMap(([functionName, { secretEnvironmentVariables }]) =>
    secretNames
      .filter((secretName) => !secretEnvironmentVariables?.some(({ key }) => key === secretName))
      .map((secretName) => ({ functionName, secretName })),
  );
}

/** A secret that is read from `process.env` is absent from the manifest, so it cannot be checked. */
export function listEnvironmentReads(sourceFiles) {
  return findNodes(sourceFiles, (node) => ts.isIdentifier(node) && node.text === 'env').map(
    formatLocation,
  );
}
