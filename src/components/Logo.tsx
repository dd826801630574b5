import type { ReactElement } from 'react';
import { Image } from 'react-native';

export function Logo({ size = 88 }: { size?: number }): ReactElement {
  return (
    <Image
      source={require('../../assets/logo.png')}
      accessibilityLabel="Pennyburrow"
      style={{ width: size, height: size }}
    />
  );
}
