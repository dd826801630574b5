import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';

/** Loads with the first paint, so it avoids `Button` and the icon font behind it. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View role="alert" className="flex-1 items-center justify-center gap-4 bg-background p-8">
      <Logo />
      <AppText variant="title" className="text-center">
        Something went wrong
      </AppText>
      <AppText tone="muted" className="text-center">
        Your money is safe. Try again, or close and reopen Pennyburrow.
      </AppText>
      <Pressable
        role="button"
        onPress={() => resetErrorBoundary()}
        className="min-h-[52px] justify-center rounded-2xl bg-brand px-8 active:opacity-70"
      >
        <AppText variant="label" tone="onBrand">
          Try again
        </AppText>
      </Pressable>
    </View>
  );
}
