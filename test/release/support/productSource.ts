import { readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

export function readProjectFile(relativePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

export function parseSource(fileName, text) {
  return ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest, true);
}

/** Parses every TypeScript file in `directories`, tests excepted. */
export function parseProductSource(directories = ['domain', 'functions/src', 'src']) {
  return ts.sys
    .readDirectory(ROOT_DIRECTORY, ['.ts', '.tsx'], ['**/*.test.*'], directories)
    .map((absolutePath) => path.relative(ROOT_DIRECTORY, absolutePath))
    .map((fileName) => parseSource(fileName, readProjectFile(fileName)));
}

/** Lists the nodes in and under `roots` that satisfy `predicate`. */
export function findNodes(roots, predicate) {
  const matches = [];
  function visitNode(node) {
    if (predicate(node)) matches.push(node);
    ts.forEachChild(node, visitNode);
  }
  roots.forEach(visitNode);
  return matches;
}

export function formatLocation(node) {
  const sourceFile = node.getSourceFile();
  const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  return `${sourceFile.fileName}:${line + 1}`;
}

export function createAnalysisError(node, expectedShape) {
  return new Error(
    `${formatLocation(node)}: cannot analyze \`${node.getText()}\`. Expected ${expectedShape}.`,
  );
}

/** Returns the initializer of the enclosing scopes' nearest `const` named `identifier`, if any. */
function findConstantInitializer(identifier) {
  const hasSameName = ({ name }) => name.getText() === identifier.text;
  for (let scope = identifier.parent; scope; scope = scope.parent) {
    if (scope.parameters?.some(hasSameName)) return undefined;
    const declaration = scope.statements
      ?.filter(ts.isVariableStatement)
      .flatMap(({ declarationList }) => declarationList.declarations)
      .find(hasSameName);
    if (declaration) {
      return declaration.parent.flags & ts.NodeFlags.Const ? declaration.initializer : undefined;
    }
  }
  return undefined;
}

/** Lists the expressions that `node` can evaluate to, through conditionals, casts and constants. */
export function listAlternatives(node) {
  if (ts.isConditionalExpression(node)) {
    return [...listAlternatives(node.whenTrue), ...listAlternatives(node.whenFalse)];
  }
  if (
    ts.isParenthesizedExpression(node) ||
    ts.isAsExpression(node) ||
    ts.isSatisfiesExpression(node)
  ) {
    return listAlternatives(node.expression);
  }
  const initializer = ts.isIdentifier(node) && findConstantInitializer(node);
  return initializer ? listAlternatives(initializer) : [node];
}

export function listStringAlternatives(node) {
  return listAlternatives(node).map((alternative) => {
    if (!ts.isStringLiteral(alternative))
      throw createAnalysisError(alternative, 'a string literal');
    return alternative.text;
  });
}
