import { z } from 'zod';
import { commandContracts } from '../../../domain/commands';
import { bankEventSchema } from '../../../functions/src/providers/BankLink';
import {
  authorizationRequestSchema,
  issuerEventSchema,
} from '../../../functions/src/providers/issuerEvents';

/** True for an anchored pattern without an open-ended quantifier. */
function isBoundedPattern(pattern = '') {
  const patternWithoutClasses = pattern.replace(/\\.|\[[^\]]*\]/g, 'x');
  return /^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(patternWithoutClasses);
}

function isBounded(jsonSchema) {
  if ('enum' in jsonSchema || 'const' in jsonSchema) return true;
  switch (jsonSchema.type) {
    case 'string':
      return 'maxLength' in jsonSchema || isBoundedPattern(jsonSchema.pattern);
    case 'array':
      return 'maxItems' in jsonSchema;
    case 'integer':
    case 'number':
      return (
        jsonSchema.minimum > Number.MIN_SAFE_INTEGER && jsonSchema.maximum < Number.MAX_SAFE_INTEGER
      );
    case 'object':
      return !jsonSchema.propertyNames || 'enum' in jsonSchema.propertyNames;
    default:
      return true;
  }
}

/** Returns `[path, jsonSchema]` for `jsonSchema` and every schema nested in it. */
function flattenJsonSchema(jsonSchema, path) {
  const { properties = {}, items, anyOf = [], oneOf = [], allOf = [] } = jsonSchema;
  const unnamedChildren = [items, ...anyOf, ...oneOf, ...allOf].filter(Boolean);
  return [
    [path, jsonSchema],
    ...unnamedChildren.flatMap((child) => flattenJsonSchema(child, path)),
    ...Object.entries(properties).flatMap(([name, child]) =>
      flattenJsonSchema(child, `${path}.${name}`),
    ),
  ];
}

function listUnboundedPaths(schema) {
  return flattenJsonSchema(z.toJSONSchema(schema, { io: 'input' }), 'input')
    .filter(([, jsonSchema]) => !isBounded(jsonSchema))
    .map(([path]) => path);
}

test.each([
  ...Object.entries(commandContracts).map(([name, { input }]) => [name, input]),
  ['an authorization request', authorizationRequestSchema],
  ['an issuer event', issuerEventSchema],
  ['a bank event', bankEventSchema],
])('every string, list and number in %s has a limit', (_name, schema) => {
  expect(listUnboundedPaths(schema)).toEqual([]);
});

test.each([
  ['string', z.string().min(1).optional()],
  ['pattern', z.string().regex(/^\d+$/)],
  ['list', z.array(z.boolean())],
  ['list item', z.array(z.string()).max(5)],
  ['number', z.int().min(0)],
  ['record', z.record(z.string().max(5), z.boolean())],
])('the limit check finds an unbounded %s', (_type, field) => {
  expect(listUnboundedPaths(z.object({ field }))).toContainEqual(expect.stringContaining('field'));
});
