const tokenListeners = new Set<(user) => void>();

const auth = { currentUser: null, authStateReady: async () => {} };

/** Signs in the member of `session`, or signs out when it is null. */
export function setAuthSession(session) {
  auth.currentUser = session && {
    uid: session.memberId,
    getIdToken: async () => 'id-token',
    getIdTokenResult: async () => ({ claims: session }),
  };
  tokenListeners.forEach((listener) => listener(auth.currentUser));
}

/** Returns a token that `signInWithCustomToken` exchanges for `session`. */
export function createCustomToken(session) {
  return JSON.stringify(session);
}

export const authModule = {
  getReactNativePersistence: (storage) => ({ storage }),
  inMemoryPersistence: { type: 'NONE' },
  setPersistence: jest.fn(),
  initializeAuth: jest.fn(() => auth),
  signInWithCustomToken: async (_auth, token) => setAuthSession(JSON.parse(token)),
  signOut: async () => setAuthSession(null),
  onIdTokenChanged: (_auth, listener) => {
    tokenListeners.add(listener);
    listener(auth.currentUser);
    return () => tokenListeners.delete(listener);
  },
};
