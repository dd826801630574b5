import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

export const PHOTO_FRAME_CLASSES = 'h-60 overflow-hidden rounded-3xl bg-raised';

/** Stays empty until `uri` is known, so that the layout does not shift. */
export function PhotoFrame({ uri }: { uri?: string | null }): ReactElement {
  return (
    <View className={PHOTO_FRAME_CLASSES}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel="Photo of the chore"
          source={{ uri }}
          style={{ flex: 1 }}
        />
      ) : null}
    </View>
  );
}
