import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsSharedDevice } from '../../context/SharedDeviceContext';
import { usePushRegistration } from '../../hooks/alerts/usePushRegistration';
import { openPermissionSettings } from '../../services/permissions';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function PushPermissionNotice(): ReactElement | null {
  const { state, request } = usePushRegistration();
  const isSharedDevice = useIsSharedDevice();
  const { pushSender } = useServices();
  if (isSharedDevice || !pushSender) return null;
  if (state !== 'requestable' && state !== 'blocked') return null;

  const isBlocked = state === 'blocked';
  const enablePush = isBlocked ? openPermissionSettings : request;
  const suggestion = isBlocked
    ? 'Allow notifications in your device settings'
    : 'Turn notifications on';
  return (
    <Notice
      icon="notifications-off"
      title="Notifications are off"
      message={`Alerts still reach your inbox. ${suggestion} to hear right away.`}
    >
      {enablePush && (
        <Button
          label={isBlocked ? 'Open settings' : 'Turn on'}
          size="compact"
          onPress={enablePush}
        />
      )}
    </Notice>
  );
}
