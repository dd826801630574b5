import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Chore } from '../../../domain/chores/chore';
import type { Kid } from '../../../domain/family/kid';
import { Button } from '../Button';
import { ApproveChoreButton } from './ApproveChoreButton';
import { RejectChoreSheet } from './RejectChoreSheet';

export function ReviewActions({ chore, kid }: { chore: Chore; kid: Kid }): ReactElement {
  const [isRejecting, setIsRejecting] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Send back"
        variant="secondary"
        className="grow"
        requiresConnection
        onPress={() => setIsRejecting(true)}
      />
      <View className="grow">
        <ApproveChoreButton chore={chore} kid={kid} />
      </View>
      {isRejecting && (
        <RejectChoreSheet chore={chore} kid={kid} onClose={() => setIsRejecting(false)} />
      )}
    </View>
  );
}
