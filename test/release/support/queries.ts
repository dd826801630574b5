import ts from 'typescript';
import { listCollections } from './collections';
import {
  createAnalysisError,
  findNodes,
  formatLocation,
  listAlternatives,
  listStringAlternatives,
} from './productSource';

// These execute the queries and jobs that other files declare.
const QUERY_EXECUTOR_FILES = [
  'functions/src/core/jobs.ts',
  'functions/src/core/queries.ts',
  'src/hooks/useCollection.ts',
  'src/hooks/useLiveBalances.ts',
  'src/services/watchDocuments.ts',
];
const SDK_QUERY_FUNCTIONS = ['where', 'orderBy', 'collectionGroup'];
const QUERY_SHAPE = 'a `{ collection, where, orderBy }` literal with no spread';

function getPropertyValue(objectLiteral, name) {
  const property = objectLiteral.properties.find((candidate) => candidate.name?.text === name);
  return property?.initializer ?? property?.name;
}

function isQueryLiteral(node) {
  return (
    ts.isObjectLiteralExpression(node) &&
    ['where', 'orderBy'].some((name) => getPropertyValue(node, name))
  );
}

/** Returns the Cartesian product of `lists`. */
function combineAlternatives(lists) {
  return lists.reduce(
    (combinations, list) => combinations.flatMap((head) => list.map((item) => [...head, item])),
    [[]],
  );
}

/** Lists each sequence of elements that the array `node` can have. Undefined counts as empty. */
function listElementSequences(node) {
  if (!node) return [[]];
  return listAlternatives(node).flatMap((array) => {
    if (array.getText() === 'undefined') return [[]];
    if (!ts.isArrayLiteralExpression(array)) throw createAnalysisError(array, 'an array literal');
    assertNotMutated(array);
    const segments = array.elements.map((element) =>
      ts.isSpreadElement(element) ? listElementSequences(element.expression) : [[element]],
    );
    return combineAlternatives(segments).map((sequence) => sequence.flat());
  });
}

function assertNotMutated(array) {
  if (!ts.isVariableDeclaration(array.parent)) return;
  const mutators = ['push', 'unshift', 'splice'].map((name) => `${array.parent.name.text}.${name}`);
  const [mutation] = findNodes(
    [array.getSourceFile()],
    (node) => ts.isCallExpression(node) && mutators.includes(node.expression.getText()),
  );
  if (mutation) throw createAnalysisError(mutation, 'a conditional spread in the array literal');
}

/** Lists the values of a tuple's first two elements: field and operator, or field and direction. */
function listStringPairs(elements) {
  return combineAlternatives(elements.slice(0, 2).map(listStringAlternatives));
}

function listTuples(node) {
  return listElementSequences(node).flatMap(listStringPairs);
}

function expandQueryLiteral(literal, collections) {
  const collectionNode = getPropertyValue(literal, 'collection');
  if (!collectionNode || literal.properties.some(ts.isSpreadAssignment)) {
    throw createAnalysisError(literal, QUERY_SHAPE);
  }
  const collection = collections.find(
    ({ variableName }) => variableName === collectionNode.getText(),
  );
  if (!collection) throw createAnalysisError(collectionNode, 'a `defineCollection` constant');

  const filterLists = listElementSequences(getPropertyValue(literal, 'where')).flatMap((filters) =>
    combineAlternatives(filters.map(listTuples)),
  );
  const orderings = listTuples(getPropertyValue(literal, 'orderBy'));
  return combineAlternatives([filterLists, orderings]).map(([where, orderBy]) => ({
    collectionName: collection.name,
    where,
    orderBy,
    location: formatLocation(literal),
  }));
}

function getCalleeName({ expression }) {
  return (expression.name ?? expression).text;
}

function listDeclaringFiles(sourceFiles) {
  return sourceFiles.filter(({ fileName }) => !QUERY_EXECUTOR_FILES.includes(fileName));
}

function isSdkQueryCall(node) {
  return ts.isCallExpression(node) && SDK_QUERY_FUNCTIONS.includes(getCalleeName(node));
}

function isGroupQueryCall(node) {
  return ts.isCallExpression(node) && getCalleeName(node) === 'collectionGroup';
}

function parseGroupQuery(call, collections) {
  const collection = collections.find(
    ({ variableName }) => call.arguments[0]?.getText() === `${variableName}.name`,
  );
  const filterCall = call.parent.parent;
  if (!collection || !ts.isCallExpression(filterCall) || getCalleeName(filterCall) !== 'where') {
    throw createAnalysisError(call, '`collectionGroup(collection.name).where(field, ...)`');
  }
  const [fieldPath] = listStringAlternatives(filterCall.arguments[0]);
  return { collectionName: collection.name, fieldPath, location: formatLocation(call) };
}

/** Lists the queries across families that are not jobs. */
export function listGroupQueries(sourceFiles) {
  const collections = listCollections(sourceFiles);
  return findNodes(listDeclaringFiles(sourceFiles), isGroupQueryCall).map((call) =>
    parseGroupQuery(call, collections),
  );
}

/** A function may call the SDK directly on one field only, which the automatic index covers. */
function assertSingleFieldQuery(call) {
  const scope = ts.findAncestor(call, ts.isFunctionLike) ?? call.getSourceFile();
  const fields = findNodes([scope], isSdkQueryCall)
    .filter((node) => !isGroupQueryCall(node))
    .map((node) => node.arguments[0]?.getText());
  if (new Set(fields).size > 1) {
    throw createAnalysisError(call, `${QUERY_SHAPE}, a job, or a query on a single field`);
  }
}

/** Lists every variant of every query in `sourceFiles`. Throws on a shape that it cannot analyze. */
export function listQueries(sourceFiles) {
  const collections = listCollections(sourceFiles);
  const declaringFiles = listDeclaringFiles(sourceFiles);
  for (const call of findNodes(declaringFiles, isGroupQueryCall))
    parseGroupQuery(call, collections);
  findNodes(declaringFiles, isSdkQueryCall).forEach(assertSingleFieldQuery);
  return findNodes(declaringFiles, isQueryLiteral).flatMap((literal) =>
    expandQueryLiteral(literal, collections),
  );
}
