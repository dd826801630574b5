import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { Button } from '../Button';
import { LoadMoneyButton } from './LoadMoneyButton';
import { SendToBankSheet } from './SendToBankSheet';

export function TransferButtons(): ReactElement {
  const isOwner = useIsOwner();
  const [isSending, setIsSending] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <LoadMoneyButton label="Load money" className="grow" />
      {isOwner && (
        <Button
          label="Send to bank"
          variant="secondary"
          className="grow"
          requiresConnection
          onPress={() => setIsSending(true)}
        />
      )}
      {isSending && <SendToBankSheet onClose={() => setIsSending(false)} />}
    </View>
  );
}
