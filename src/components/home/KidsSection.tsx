import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Kid } from '../../../domain/family/kid';
import { formatCents, formatCompactCents } from '../../../domain/money/cents';
import { useCardLock } from '../../hooks/cards/useCardLock';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { MemberAvatar } from '../MemberAvatar';
import { Panel } from '../Panel';
import { Section } from '../Section';

function KidRow({ kid }: { kid: Kid }): ReactElement {
  const navigation = useAppNavigation();
  const { toggleLock, isPending } = useCardLock(kid);
  const { firstName, cardLocked } = kid;

  return (
    <ListRow
      leading={
        // The narrowest phones need this width for the name.
        <View className="hidden xs:flex">
          <MemberAvatar name={firstName} color={kid.avatarColor} />
        </View>
      }
      title={firstName}
      subtitle={
        <>
          {cardLocked ? (
            <AppText variant="caption" tone="danger" weight="bold">
              Locked
            </AppText>
          ) : (
            'Card on'
          )}
          {` · Vault\u00A0${formatCompactCents(kid.vaultCents)}`}
        </>
      }
      value={formatCents(kid.spendCents)}
      onPress={() => navigation.navigate('KidDetail', { kidId: kid.id })}
      trailing={
        <IconButton
          icon={cardLocked ? 'lock' : 'lock-open'}
          tone={cardLocked ? 'danger' : 'brand'}
          label={`${cardLocked ? 'Unlock' : 'Lock'} ${firstName}'s card`}
          requiresConnection
          isPending={isPending}
          onPress={toggleLock}
        />
      }
    />
  );
}

export function KidsSection({ kids }: { kids: Kid[] }): ReactElement | null {
  if (kids.length === 0) return null;
  return (
    <Section title="Kids">
      <Panel>
        {kids.map((kid) => (
          <KidRow key={kid.id} kid={kid} />
        ))}
      </Panel>
    </Section>
  );
}
