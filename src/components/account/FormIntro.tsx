import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';

export interface FormIntroProps {
  title: string;
  message: string;
}

export function FormIntro({ title, message }: FormIntroProps): ReactElement {
  return (
    <View className="gap-1 px-1 py-1">
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      <AppText tone="muted">{message}</AppText>
    </View>
  );
}
