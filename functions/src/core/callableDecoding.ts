import type { HttpsFunction } from 'firebase-functions/https';

/** Far above the depth of any command, and far below the depth that overflows the SDK's decoder. */
const MAX_NESTING_DEPTH = 16;

/** The only `@type` values in the callable protocol. */
const INTEGER_TYPES: readonly unknown[] = [
  'type.googleapis.com/google.protobuf.Int64Value',
  'type.googleapis.com/google.protobuf.UInt64Value',
];

function isEncodedInteger({ '@type': type, value }: Record<string, unknown>): boolean {
  return INTEGER_TYPES.includes(type) && typeof value === 'string' && /^-?\d+$/.test(value);
}

function isDecodable(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if ('@type' in value) return isEncodedInteger(value);
  return (
    remainingDepth > 0 &&
    Object.values(value).every((child) => isDecodable(child, remainingDepth - 1))
  );
}

/**
 * The SDK decodes `data` before it calls the handler, and answers `internal` if that throws. This
 * replaces such data with null, which the handler rejects like any other malformed input.
 */
export function discardUndecodableData(callable: HttpsFunction): HttpsFunction {
  // A proxy keeps the properties from which the Firebase CLI deploys `callable`.
  return new Proxy(callable, {
    apply(target, _thisArgument, [request, response]: Parameters<HttpsFunction>) {
      if (!isDecodable(request.body?.data, MAX_NESTING_DEPTH)) request.body = { data: null };
      return target(request, response);
    },
  });
}
