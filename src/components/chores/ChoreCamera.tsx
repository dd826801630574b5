import { CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { PHOTO_FRAME_CLASSES } from './PhotoFrame';

const JPEG_QUALITY = 0.6;

interface ChoreCameraProps {
  onCapture: (capturedUri: string) => Promise<void>;
  /** Called when the camera fails to start or capture, or when `onCapture` rejects. */
  onError: (error: unknown) => void;
  onCancel: () => void;
}

/** Mount it only after the camera permission is granted. */
export function ChoreCamera({ onCapture, onError, onCancel }: ChoreCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhoto(): Promise<void> {
    setIsCapturing(true);
    try {
      const picture = await cameraRef.current?.takePictureAsync({
        imageType: 'jpg',
        quality: JPEG_QUALITY,
      });
      if (picture) await onCapture(picture.uri);
    } catch (error) {
      onError(error);
    }
    setIsCapturing(false);
  }

  return (
    <View className="gap-2">
      <View className={PHOTO_FRAME_CLASSES}>
        <CameraView
          ref={cameraRef}
          facing="back"
          style={{ flex: 1 }}
          onCameraReady={() => setIsReady(true)}
          onMountError={onError}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Cancel" variant="secondary" className="grow" onPress={onCancel} />
        <Button
          label="Take photo"
          icon="photo-camera"
          className="grow"
          isPending={!isReady || isCapturing}
          onPress={capturePhoto}
        />
      </View>
    </View>
  );
}
