import fc from 'fast-check';

/** Picks one of `operations`, which belong to other areas, together with its choices. */
export function createDelegationArbitrary(operations) {
  return fc.oneof(
    ...operations.map((operation) =>
      fc.record(operation.choices).map((choices) => ({ operation, choices })),
    ),
  );
}

/** Plans `operation` with `member` as its caller. The model rejects it unless `hasAccess(input)`. */
export function planAsMember(world, { operation, choices }, member, hasAccess) {
  const memberWorld = Object.create(world);
  memberWorld.createCommandAction = (name, input, { isAllowed = () => true, ...options }) =>
    world.createCommandAction(name, input, {
      ...options,
      member,
      isAllowed: () => hasAccess(input) && isAllowed(),
    });
  return operation.plan(memberWorld, choices);
}
