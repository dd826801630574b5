import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  type Confirmation,
  ConfirmContext,
  type RequestConfirmation,
} from '../../context/ConfirmContext';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface ConfirmDialogProps {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({ confirmation, onAnswer }: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView
        className="bg-black/60"
        contentContainerClassName="grow items-center justify-center px-6 py-16"
      >
        <View className="w-full max-w-[380px] gap-2 rounded-[28px] border border-border bg-surface p-6">
          <AppText role="heading" variant="heading" className="text-center">
            {title}
          </AppText>
          {message ? (
            <AppText tone="muted" className="text-center">
              {message}
            </AppText>
          ) : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            className="mt-3"
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </View>
      </ScrollView>
    </Modal>
  );
}

interface ConfirmationRequest {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ confirmation, resolve }));
  }, []);

  // A request that is replaced before it is answered counts as declined.
  useEffect(() => () => request?.resolve(false), [request]);

  function handleAnswer(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog confirmation={request.confirmation} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}
