import fc from 'fast-check';

export const callerRoleArbitrary = fc.constantFrom('owner', 'owner', 'coParent', 'kid', 'sibling');

/**
 * Returns the member who has `role` in relation to `kid`, or the owner if there is none. A removed
 * member is still returned, and has no role.
 */
export function getCaller({ family, model }, role, kid) {
  const sibling = model.kids.find((other) => other !== kid);
  const caller = { coParent: model.coParent, kid, sibling }[role];
  if (!caller) return { member: family.parent, hasRole: (roles) => roles.includes('owner') };
  return { member: caller.member, hasRole: (roles) => caller.isActive && roles.includes(role) };
}
