import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { RequestDisplayStatus } from '../../../domain/requests/displayStatus';
import { useSession } from '../../context/SessionContext';
import { Button } from '../Button';
import { CommandButton } from '../CommandButton';
import { AnswerButtons } from './AnswerButtons';
import { DenyRequestSheet } from './DenyRequestSheet';
import type { RequestProps } from './RequestProps';

export function RequestActions({
  request,
  kid,
  status,
}: RequestProps & { status: RequestDisplayStatus }): ReactElement | null {
  const { role } = useSession();
  const [isDenying, setIsDenying] = useState(false);
  const requestId = request.id;

  if (status === 'pass_available' && role === 'parent') {
    return (
      <CommandButton
        command="revokePass"
        input={{ kidId: kid.id, requestId }}
        label="Take back the pass"
        variant="danger"
        successMessage="Pass taken back"
      />
    );
  }
  if (status !== 'pending') return null;
  if (role === 'kid') {
    return (
      <CommandButton
        command="cancelRequest"
        input={{ requestId }}
        label="Cancel my request"
        variant="secondary"
        successMessage="Request canceled"
      />
    );
  }
  return (
    <View className="gap-2.5">
      <AnswerButtons request={request} kid={kid} />
      <Button
        label="Say no with a reason"
        variant="plain"
        requiresConnection
        onPress={() => setIsDenying(true)}
      />
      {isDenying && (
        <DenyRequestSheet request={request} kid={kid} onClose={() => setIsDenying(false)} />
      )}
    </View>
  );
}
