import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle } from 'react';

/** Replaces `CameraView`. Like the real one, it writes each picture to the cache directory. */
export function FakeCamera({ ref, onCameraReady }) {
  useEffect(() => onCameraReady(), [onCameraReady]);
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => {
      const file = new File(Paths.cache, 'picture.jpg');
      file.create({ intermediates: true, overwrite: true });
      return { uri: file.uri };
    },
  }));
  return null;
}
