import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CommandResult } from '../../../domain/commands';
import { useAppNavigation } from '../useAppNavigation';

export const REVEAL_SECONDS = 30;

export type CardCredentials = CommandResult<'revealCard'>;

interface CardReveal {
  credentials: CardCredentials | null;
  showCredentials: (credentials: CardCredentials) => void;
  hideCredentials: () => void;
}

/** Keeps `credentials` in component state until the timeout, a screen blur or an app switch. */
export function useCardReveal(): CardReveal {
  const navigation = useAppNavigation();
  const [credentials, setCredentials] = useState<CardCredentials | null>(null);
  const hideCredentials = useCallback(() => setCredentials(null), []);

  useEffect(() => {
    if (!credentials) return;
    const timeoutId = setTimeout(hideCredentials, REVEAL_SECONDS * 1000);
    const appStateSubscription = AppState.addEventListener('change', hideCredentials);
    const removeBlurListener = navigation.addListener('blur', hideCredentials);
    return () => {
      clearTimeout(timeoutId);
      appStateSubscription.remove();
      removeBlurListener();
    };
  }, [credentials, hideCredentials, navigation]);

  function showCredentials(newCredentials: CardCredentials): void {
    // The response can arrive after the user has left the screen or the app.
    if (navigation.isFocused() && AppState.currentState === 'active')
      setCredentials(newCredentials);
  }

  return { credentials, showCredentials, hideCredentials };
}
