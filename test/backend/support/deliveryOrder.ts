import fc from 'fast-check';

/** A permutation of the indexes below `eventCount`, in which each appears one to three times. */
export function createDeliveryOrderArbitrary(eventCount) {
  return fc
    .array(fc.integer({ min: 1, max: 3 }), { minLength: eventCount, maxLength: eventCount })
    .map((repeatCounts) => repeatCounts.flatMap((count, index) => Array(count).fill(index)))
    .chain((indexes) => fc.shuffledSubarray(indexes, { minLength: indexes.length }));
}
