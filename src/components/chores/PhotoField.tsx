import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useChorePhotoUri } from '../../hooks/chores/useChorePhotoUri';
import type { DraftPhoto } from '../../hooks/chores/useDraftPhoto';
import { usePermission } from '../../hooks/usePermission';
import type { ChorePhotoKey } from '../../services/ChorePhotoKey';
import { openPermissionSettings } from '../../services/permissions';
import { Button } from '../Button';
import { FieldFrame } from '../form/FieldFrame';
import { Notice } from '../Notice';
import { ChoreCamera } from './ChoreCamera';
import { PhotoFrame } from './PhotoFrame';

const CAPTURE_ERROR = { message: "That photo didn't work. Try again, or go on without one." };

function PhotoPreview({
  photoKey,
  onRemove,
}: {
  photoKey: ChorePhotoKey;
  onRemove: () => void;
}): ReactElement {
  const uri = useChorePhotoUri(photoKey);
  return (
    <FieldFrame label="Photo">
      <PhotoFrame uri={uri} />
      <Button label="Remove photo" variant="plain" size="compact" onPress={onRemove} />
    </FieldFrame>
  );
}

function NoCameraNotice({ isBlocked }: { isBlocked: boolean }): ReactElement {
  return (
    <Notice
      tone="muted"
      icon="no-photography"
      title={isBlocked ? 'The camera is turned off' : "We can't find a camera"}
      message="That's OK. You can mark it done without a photo."
    >
      {isBlocked && openPermissionSettings && (
        <Button
          label="Open settings"
          variant="secondary"
          size="compact"
          onPress={openPermissionSettings}
        />
      )}
    </Notice>
  );
}

export function PhotoField({ draftPhoto }: { draftPhoto: DraftPhoto }): ReactElement {
  const { crashReporter } = useServices();
  const permission = usePermission('camera');
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'failed'>('closed');

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    if ((await permission.request()) === 'granted') setCameraState('open');
  }

  async function handleCapture(capturedUri: string): Promise<void> {
    await draftPhoto.savePhoto(capturedUri);
    setCameraState('closed');
  }

  function handleCameraError(error: unknown): void {
    crashReporter?.recordError(error);
    setCameraState('failed');
  }

  if (draftPhoto.photoKey) {
    return <PhotoPreview photoKey={draftPhoto.photoKey} onRemove={draftPhoto.discardPhoto} />;
  }
  if (permission.state === 'blocked' || permission.state === 'unavailable') {
    return <NoCameraNotice isBlocked={permission.state === 'blocked'} />;
  }
  if (cameraState === 'open') {
    return (
      <ChoreCamera
        onCapture={handleCapture}
        onError={handleCameraError}
        onCancel={() => setCameraState('closed')}
      />
    );
  }
  return (
    <FieldFrame
      hint="Your photo stays on this device."
      error={cameraState === 'failed' ? CAPTURE_ERROR : undefined}
    >
      <Button label="Add a photo" icon="photo-camera" variant="secondary" onPress={openCamera} />
    </FieldFrame>
  );
}
