import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PrivacyNoticeButton } from '../../components/account/PrivacyNoticeButton';
import { WelcomeArtwork } from '../../components/account/WelcomeArtwork';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  return (
    <Screen>
      <WelcomeArtwork />
      <View className="gap-1 py-1">
        <AppText role="heading" aria-level={2} variant="title" className="text-center">
          Small coins, big habits
        </AppText>
        <AppText tone="muted" className="text-center">
          Kids earn, save and spend real money on their own card, with you as their guide.
        </AppText>
      </View>
      <View className="gap-2.5">
        <Button
          label="Create a parent account"
          onPress={() => navigation.navigate('ParentSignUp')}
        />
        <View className="flex-row gap-2.5">
          <Button
            label="Sign in"
            icon="login"
            variant="secondary"
            className="flex-1"
            onPress={() => navigation.navigate('ParentSignIn')}
          />
          <Button
            label="I'm a kid"
            icon="face"
            variant="secondary"
            className="flex-1"
            onPress={() => navigation.navigate('KidSignIn')}
          />
        </View>
        <PrivacyNoticeButton />
      </View>
    </Screen>
  );
}
