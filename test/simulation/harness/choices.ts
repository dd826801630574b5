// Scenarios are generated before they run, so their arguments are resolved against the model later.
import fc from 'fast-check';

export const indexArbitrary = fc.nat(9999);

export function createChanceArbitrary(percent) {
  return fc.nat(99).map((value) => value < percent);
}

/** A fixed amount or, when `boundaryOffset` is set, an amount at or next to a boundary. */
export const amountArbitrary = fc.record({
  cents: fc.oneof(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 1, max: 2000 })),
  boundaryOffset: fc.oneof(
    { arbitrary: fc.constant(null), weight: 3 },
    { arbitrary: fc.constantFrom(-1, 0, 1), weight: 1 },
  ),
});

export function createFixedAmount(cents) {
  return { cents, boundaryOffset: null };
}

export function resolveAmount({ cents, boundaryOffset }, boundaryCents) {
  return boundaryOffset === null ? cents : Math.max(1, boundaryCents + boundaryOffset);
}

/** Prefers items that satisfy `isValidTarget`, but one time in eight picks any, to test rejections. */
export function pickItem(items, index, isValidTarget = () => true) {
  const candidates = index % 8 === 0 ? items : items.filter(isValidTarget);
  return candidates[Math.floor(index / 8) % candidates.length];
}

/** Returns the `index` for which `pickItem` picks `items[itemIndex]`. */
export function getPickIndex(itemIndex) {
  return itemIndex * 8;
}

/** Always returns a kid, because removed kids stay in the model. */
export function pickKid(model, index) {
  return pickItem(model.kids, index, (kid) => kid.isActive) ?? model.kids[0];
}
