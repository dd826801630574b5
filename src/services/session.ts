import {
  type Auth,
  inMemoryPersistence,
  onIdTokenChanged,
  setPersistence,
  signInWithCustomToken,
  signOut,
  type User,
} from 'firebase/auth';
import { type Session, sessionSchema } from '../../domain/auth/session';
import { authPersistence } from './authPersistence';
import { getSessionItem, getSharedDeviceItem } from './deviceStorage';
import { wipeMemberCache, wipeMemberData } from './wipeMemberData';

async function resolveSession(user: User, storedSession: Session | null): Promise<Session | null> {
  const token = await user.getIdTokenResult().catch(() => null);
  // An expired token cannot be refreshed offline, but its claims were stored at sign-in.
  if (!token) return storedSession?.memberId === user.uid ? storedSession : null;
  return sessionSchema.safeParse({ ...token.claims, memberId: user.uid }).data ?? null;
}

interface SessionObserver {
  onSession: (session: Session | null) => Promise<void>;
  onError: (error: unknown) => void;
}

/**
 * Reports the stored session at once, because Auth waits for the network before its first event,
 * and then each change. Wipes a member's device data when their session ends, however it ends.
 * A shared device stores no session, so it starts locked.
 */
export function watchSession(
  auth: Auth,
  profileName: string,
  observer: SessionObserver,
): () => void {
  const sessionItem = getSessionItem(profileName);
  let session: Session | null = null;

  async function restoreSession(): Promise<void> {
    session = await sessionItem.read();
    await observer.onSession(session);
  }

  async function applyUser(user: User | null): Promise<void> {
    const previousSession = session;
    session = user && (await resolveSession(user, previousSession));
    if (session?.deviceId === previousSession?.deviceId) return;

    await observer.onSession(session);
    const isSharedDevice = (await getSharedDeviceItem(profileName).read()) !== null;
    if (previousSession && previousSession.memberId !== session?.memberId) {
      const wipeMember = isSharedDevice ? wipeMemberCache : wipeMemberData;
      await wipeMember(previousSession.memberId);
    }
    await (session && !isSharedDevice ? sessionItem.write(session) : sessionItem.remove());
  }

  // Updates are chained so that a slow one cannot overwrite a later one.
  let updateQueue = restoreSession().catch(observer.onError);
  return onIdTokenChanged(auth, (user) => {
    updateQueue = updateQueue.then(() => applyUser(user)).catch(observer.onError);
  });
}

/** On a shared device the tokens stay in memory, so a restart discards them. */
export async function startSession(
  auth: Auth,
  customToken: string,
  isSharedDevice: boolean,
): Promise<void> {
  await setPersistence(auth, isSharedDevice ? inMemoryPersistence : authPersistence);
  await signInWithCustomToken(auth, customToken);
}

/** Signs out on this device, unless another member has signed in since `session` began. */
export async function endSession(auth: Auth, session: Session): Promise<void> {
  await auth.authStateReady();
  if (auth.currentUser?.uid === session.memberId) await signOut(auth);
}
