import { useEffect, useEffectEvent } from 'react';

const listenerStack: ((event: KeyboardEvent) => void)[] = [];

/** Calls `onDismiss` on the Escape key. Only the latest mounted caller is notified. */
export function useDismissKey(onDismiss: () => void): void {
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    function handleKeyUp(event: KeyboardEvent): void {
      if (event.key === 'Escape' && listenerStack.at(-1) === handleKeyUp) handleDismiss();
    }
    listenerStack.push(handleKeyUp);
    // An open `Modal` stops the event at `document`, so a dialog takes precedence.
    window.addEventListener('keyup', handleKeyUp);
    return () => {
      listenerStack.splice(listenerStack.indexOf(handleKeyUp), 1);
      window.removeEventListener('keyup', handleKeyUp);
    };
  }, []);
}
