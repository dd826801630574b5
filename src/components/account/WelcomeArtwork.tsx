import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { FLOATING_SHADOW, GRADIENTS } from '../../theme/colors';
import { AppText } from '../AppText';
import { ListRow, type RowLabelProps } from '../ListRow';

// Below this window height, the feature cards would push the sign-in buttons off the screen.
const MIN_HEIGHT_FOR_FEATURES = 800;
const MASCOT_TRANSPARENT_MARGIN = 24;

const FEATURES: readonly (RowLabelProps & { layoutClasses: string })[] = [
  {
    title: 'Earn',
    subtitle: 'Chores and allowance',
    icon: 'task-alt',
    tone: 'success',
    layoutClasses: 'self-start -rotate-2',
  },
  {
    title: 'Save',
    subtitle: 'Goals in their own vault',
    icon: 'savings',
    tone: 'saving',
    layoutClasses: 'self-end rotate-2',
  },
  {
    title: 'Spend',
    subtitle: 'A card with your limits',
    icon: 'credit-card',
    tone: 'brand',
    layoutClasses: 'ml-3 self-start -rotate-1',
  },
];

function FeatureCards(): ReactElement {
  return (
    <View className="w-full max-w-[300px] gap-2.5">
      {FEATURES.map(({ layoutClasses, ...rowProps }) => (
        <View
          key={rowProps.title}
          className={`w-[236px] rounded-[20px] bg-surface px-2.5 ${layoutClasses}`}
        >
          <ListRow {...rowProps} />
        </View>
      ))}
    </View>
  );
}

export function WelcomeArtwork(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height / fontScale >= MIN_HEIGHT_FOR_FEATURES;
  const mascotSize = isTallWindow ? 190 : 160;
  return (
    <LinearGradient
      colors={GRADIENTS.brand}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ flexGrow: 1, borderRadius: 32, boxShadow: FLOATING_SHADOW }}
    >
      <View className="grow items-center justify-center gap-5 overflow-hidden rounded-[32px] p-5">
        <View className="absolute -right-20 -top-24 h-64 w-64 rounded-full bg-white/[0.07]" />
        <View className="absolute -bottom-28 -left-20 h-64 w-64 rounded-full bg-black/10" />
        <View className="items-center">
          <Image
            aria-hidden
            source={require('../../../assets/splash-icon.png')}
            style={{
              width: mascotSize,
              height: mascotSize,
              marginVertical: -MASCOT_TRANSPARENT_MARGIN,
            }}
          />
          <AppText role="heading" variant="title" tone="white">
            Pennyburrow
          </AppText>
        </View>
        {isTallWindow && <FeatureCards />}
      </View>
    </LinearGradient>
  );
}
