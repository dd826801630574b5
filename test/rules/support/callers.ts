export const FAMILY_ID = 'rivera';
export const FAMILY_PATH = `families/${FAMILY_ID}`;

function createCaller(
  uid,
  role,
  { familyId = FAMILY_ID, isLinked = true, hasFamilyAccess = true } = {},
) {
  const deviceId = `${uid}-${isLinked ? 'linked' : 'unlinked'}-device`;
  return {
    uid,
    isLinked,
    hasFamilyAccess,
    claims: { familyId, deviceId, role, ...(role === 'kid' && { kidId: uid }) },
  };
}

export const CALLERS = {
  signedOut: null,
  /** An account created through the Auth API, not through our sign-in. */
  userWithoutClaims: { uid: 'parent', claims: {} },
  otherFamilyParent: createCaller('otherFamilyParent', 'parent', { familyId: 'chen' }),
  parent: createCaller('parent', 'parent'),
  coParent: createCaller('coParent', 'parent'),
  unverifiedCoParent: createCaller('unverifiedCoParent', 'parent', { hasFamilyAccess: false }),
  kid: createCaller('kid', 'kid'),
  sibling: createCaller('sibling', 'kid'),
  unlinkedParent: createCaller('parent', 'parent', { isLinked: false }),
  unlinkedKid: createCaller('kid', 'kid', { isLinked: false }),
};

export function getDevicePath({ claims }) {
  return `families/${claims.familyId}/devices/${claims.deviceId}`;
}
