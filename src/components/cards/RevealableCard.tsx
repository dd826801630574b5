import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Card } from '../../../domain/cards/card';
import type { Kid } from '../../../domain/family/kid';
import { useShowToast } from '../../context/ShowToastContext';
import { REVEAL_SECONDS, useCardReveal } from '../../hooks/cards/useCardReveal';
import { copyText } from '../../services/clipboard';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CardFace } from './CardFace';
import { RevealCardSheet } from './RevealCardSheet';

interface RevealableCardProps {
  card: Card;
  kid: Kid;
}

/** An activated card's face with its reveal controls. Give it `key={card.id}`. */
export function RevealableCard({ card, kid }: RevealableCardProps): ReactElement {
  const showToast = useShowToast();
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const { credentials, showCredentials, hideCredentials } = useCardReveal();

  async function copyNumber(cardNumber: string): Promise<void> {
    if (await copyText(cardNumber)) showToast('Card number copied');
    else showToast("We couldn't copy it. Type the number instead.", 'error');
  }

  return (
    <>
      <CardFace card={card} kid={kid} credentials={credentials} />
      {credentials ? (
        <View className="gap-1.5">
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              label="Copy number"
              icon="content-copy"
              className="grow"
              onPress={() => copyNumber(credentials.number)}
            />
            <Button
              label="Hide"
              icon="visibility-off"
              variant="secondary"
              className="grow"
              onPress={hideCredentials}
            />
          </View>
          <AppText variant="caption" className="text-center">
            It hides by itself after {REVEAL_SECONDS} seconds.
          </AppText>
        </View>
      ) : (
        <Button
          label="Show card number"
          icon="visibility"
          variant="secondary"
          requiresConnection
          disabledReason={card.issuerCardRef === null ? 'This card is still being made.' : null}
          onPress={() => setIsEnteringPin(true)}
        />
      )}
      {isEnteringPin && (
        <RevealCardSheet
          cardId={card.id}
          kid={kid}
          onReveal={showCredentials}
          onClose={() => setIsEnteringPin(false)}
        />
      )}
    </>
  );
}
