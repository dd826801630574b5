import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { DeferSignOutContext } from '../../context/DeferSignOutContext';
import { useAutoLock } from '../../hooks/household/useAutoLock';
import { Logo } from '../Logo';

/** Wraps a session on a shared device. */
export function AutoLockGuard({ children }: PropsWithChildren): ReactElement {
  const { isContentHidden, recordInteraction, deferSignOut } = useAutoLock();

  // Returning false leaves the touch to its target.
  function observeTouch(): boolean {
    recordInteraction();
    return false;
  }

  return (
    <View className="flex-1" onStartShouldSetResponderCapture={observeTouch}>
      <View className="flex-1" aria-hidden={isContentHidden}>
        <DeferSignOutContext value={deferSignOut}>{children}</DeferSignOutContext>
      </View>
      {isContentHidden && (
        <View className="absolute inset-0 items-center justify-center bg-background">
          <Logo />
        </View>
      )}
    </View>
  );
}
