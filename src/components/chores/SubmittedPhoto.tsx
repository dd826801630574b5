import type { ReactElement } from 'react';
import { PHOTO_RETENTION_DAYS } from '../../../domain/chores/photoRetention';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ShowToastContext';
import { useChorePhotoUri } from '../../hooks/chores/useChorePhotoUri';
import { shareFile } from '../../services/share';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { PhotoFrame } from './PhotoFrame';

function MissingPhotoNotice({ kid }: { kid: Kid }): ReactElement {
  const isParent = useSession().role === 'parent';
  return isParent ? (
    <Notice
      icon="photo-camera"
      title={`A photo is on ${kid.firstName}'s device`}
      message={`Photos are never uploaded. Ask ${kid.firstName} to show or share it. You can approve without it.`}
    />
  ) : (
    <Notice
      icon="photo-camera"
      title="Your photo isn't on this device"
      message={`Photos stay on the device that took them until you sign out, or for ${PHOTO_RETENTION_DAYS} days after the chore is finished.`}
    />
  );
}

/** The photo with a share button, or a notice when it is not on this device. */
export function SubmittedPhoto({ kid, fileName }: { kid: Kid; fileName: string }): ReactElement {
  const showToast = useShowToast();
  const photoUri = useChorePhotoUri({ kidId: kid.id, fileName });

  function sharePhoto(uri: string): void {
    shareFile({ uri, fileName: 'chore-photo.jpg', mimeType: 'image/jpeg' }).catch(() =>
      showToast("We couldn't share the photo. Try again.", 'error'),
    );
  }

  if (photoUri === null) return <MissingPhotoNotice kid={kid} />;
  return (
    <>
      <PhotoFrame uri={photoUri} />
      {photoUri !== undefined && (
        <Button
          label="Share photo"
          icon="ios-share"
          variant="secondary"
          onPress={() => sharePhoto(photoUri)}
        />
      )}
    </>
  );
}
