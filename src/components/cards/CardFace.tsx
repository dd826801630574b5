import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Card } from '../../../domain/cards/card';
import type { Kid } from '../../../domain/family/kid';
import type { CardCredentials } from '../../hooks/cards/useCardReveal';
import { AVATAR_COLORS, FLOATING_SHADOW, PALETTES } from '../../theme/colors';
import { AppText } from '../AppText';
import { BalanceBadge } from '../BalanceCardParts';
import { CardArtwork } from './CardArtwork';
import { CARD_TYPE_LABELS, getCardStatus } from './cardLabels';

/** ISO/IEC 7810 ID-1, the size of a payment card. */
const ASPECT_RATIO = 85.6 / 53.98;
// The face has a fixed aspect ratio, so its text can scale only slightly.
const TEXT_PROPS = { tone: 'white', maxFontSizeMultiplier: 1.15, numberOfLines: 1 } as const;

interface CardFaceProps {
  card: Card;
  kid: Kid;
  /** Null masks the card. */
  credentials: CardCredentials | null;
}

function groupDigits(cardNumber: string): string {
  return cardNumber.replace(/\d{4}(?=\d)/g, '$& ');
}

export function CardFace({ card, kid, credentials }: CardFaceProps): ReactElement {
  const status = getCardStatus(card);
  const maskedNumber = `•••• •••• •••• ${card.last4 ?? '••••'}`;
  const color = card.state === 'cancelled' ? PALETTES.light.muted : AVATAR_COLORS[kid.avatarColor];

  return (
    <View
      className="w-full max-w-[400px] self-center rounded-3xl"
      style={{ aspectRatio: ASPECT_RATIO, boxShadow: FLOATING_SHADOW }}
    >
      <View className="flex-1 justify-between overflow-hidden rounded-3xl p-5">
        <CardArtwork color={color} />
        <View className="flex-row items-start justify-between gap-2">
          <View className="shrink">
            <AppText {...TEXT_PROPS} variant="heading" weight="heavy">
              Pennyburrow
            </AppText>
            <AppText {...TEXT_PROPS} variant="caption" weight="medium">
              {CARD_TYPE_LABELS[card.type]}
            </AppText>
          </View>
          <BalanceBadge text={status.label} icon={status.icon} />
        </View>
        <View className="gap-1.5">
          <AppText
            {...TEXT_PROPS}
            variant="heading"
            className="tracking-[2px]"
            adjustsFontSizeToFit
          >
            {credentials ? groupDigits(credentials.number) : maskedNumber}
          </AppText>
          <View className="flex-row items-center gap-3">
            <AppText {...TEXT_PROPS} variant="label" className="flex-1">
              {kid.firstName}
            </AppText>
            <AppText {...TEXT_PROPS} variant="small">
              EXP {credentials?.expiry ?? '••/••'}
            </AppText>
            <AppText {...TEXT_PROPS} variant="small">
              CVV {credentials?.cvv ?? '•••'}
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}
