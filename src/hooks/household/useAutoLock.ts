import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Instant } from '../../../domain/calendar/timeZones';
import {
  type AutoLockStatus,
  type DeviceActivity,
  getAutoLockStatus,
  isSignOutDeferred,
} from '../../../domain/household/autoLock';
import { type Confirmation, useConfirm } from '../../context/ConfirmContext';
import type { DeferSignOut } from '../../context/DeferSignOutContext';
import { useServices } from '../../context/ServicesContext';
import { useSignOut } from '../account/useSignOut';
import { useNow } from '../useClock';

const IDLE_WARNING: Confirmation = {
  title: 'Still there?',
  message: 'This device is shared, so it locks in a few seconds.',
  confirmLabel: "I'm still here",
  cancelLabel: 'Lock now',
};

interface AutoLock {
  /** True while locking, and in the app switcher, whose snapshot anyone can see. */
  isContentHidden: boolean;
  recordInteraction: () => void;
  deferSignOut: DeferSignOut;
}

/** Signs out of a shared device after the idle timeout or the background timeout. */
export function useAutoLock(): AutoLock {
  const { clock } = useServices();
  const { signOut } = useSignOut();
  const requestConfirmation = useConfirm();
  const activityRef = useRef<DeviceActivity>({
    lastInteractionAt: clock.getNow(),
    backgroundedAt: null,
  });
  const [status, setStatus] = useState<AutoLockStatus>('active');
  const [isInForeground, setIsInForeground] = useState(true);
  const [taskStartedAt, setTaskStartedAt] = useState<Instant | null>(null);
  const isDeferred = isSignOutDeferred(taskStartedAt, useNow());

  // Evaluates before applying `changes`, so an event after a timeout cannot revive the session.
  const updateActivity = useCallback(
    (changes?: Partial<DeviceActivity>): void => {
      const now = clock.getNow();
      const hasExpired = getAutoLockStatus(activityRef.current, now) === 'expired';
      activityRef.current = { ...activityRef.current, ...changes };
      const newStatus = hasExpired ? 'expired' : getAutoLockStatus(activityRef.current, now);
      setStatus((currentStatus) => (currentStatus === 'expired' ? currentStatus : newStatus));
    },
    [clock],
  );

  function recordInteraction(): void {
    updateActivity({ lastInteractionAt: clock.getNow() });
  }

  function deferSignOut(task: () => Promise<void>): Promise<void> {
    setTaskStartedAt(clock.getNow());
    return task().finally(() => setTaskStartedAt(null));
  }

  useEffect(() => clock.subscribe(() => updateActivity()), [clock, updateActivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      const isActive = appState === 'active';
      updateActivity({ backgroundedAt: isActive ? null : clock.getNow() });
      setIsInForeground(isActive);
    });
    return () => subscription.remove();
  }, [clock, updateActivity]);

  const showIdleWarning = useEffectEvent(() =>
    requestConfirmation(IDLE_WARNING).then((isConfirmed) =>
      isConfirmed ? recordInteraction() : setStatus('expired'),
    ),
  );
  const lockDevice = useEffectEvent(signOut);
  useEffect(() => {
    if (isDeferred) return;
    if (status === 'expiring') void showIdleWarning();
    if (status === 'expired') void lockDevice();
  }, [status, isDeferred]);

  return {
    isContentHidden: status === 'expired' || !isInForeground,
    recordInteraction,
    deferSignOut,
  };
}
