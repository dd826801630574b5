import ts from 'typescript';
import {
  createAnalysisError,
  findNodes,
  listAlternatives,
  listStringAlternatives,
} from './productSource';

function isCollectionDefinition(node) {
  return ts.isCallExpression(node) && node.expression.getText() === 'defineCollection';
}

/** Describes every `defineCollection` call in `sourceFiles`. */
export function listCollections(sourceFiles) {
  return findNodes(sourceFiles, isCollectionDefinition).map((call) => {
    const [name] = listStringAlternatives(call.arguments[0]);
    const [schema] = listAlternatives(call.arguments[1]);
    if (ts.isIdentifier(schema)) throw createAnalysisError(schema, 'a schema defined in this file');
    return {
      name,
      variableName: call.parent.name?.getText(),
      hasDeleteAt: /\bdeleteAt\b/.test(schema.getText()),
    };
  });
}
