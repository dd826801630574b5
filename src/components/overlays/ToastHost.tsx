import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ShowToast, ShowToastContext, type ToastKind } from '../../context/ShowToastContext';
import { FLOATING_SHADOW } from '../../theme/colors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const TOAST_STYLES = {
  success: { icon: 'check-circle', backgroundClass: 'bg-foreground', durationMs: 3500 },
  error: { icon: 'error', backgroundClass: 'bg-danger', durationMs: 7000 },
} as const;

interface ToastMessage {
  message: string;
  kind: ToastKind;
}

function ToastCard({ message, kind }: ToastMessage): ReactElement {
  const insets = useSafeAreaInsets();
  const { icon, backgroundClass } = TOAST_STYLES[kind];
  return (
    <View
      className="pointer-events-none absolute inset-x-0 flex-row"
      style={{ top: insets.top + 12 }}
    >
      {/* Centers the toast, but never lets it cover the Back button. */}
      <View className="min-w-16 flex-1 xs:min-w-[72px]" />
      <Animated.View entering={FadeInUp.duration(180)} style={{ flexShrink: 1 }}>
        <View
          role="alert"
          className={`max-w-[480px] flex-row items-center gap-2.5 rounded-[20px] px-4 py-3.5 ${backgroundClass}`}
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          <Icon name={icon} tone="onBrand" />
          <AppText variant="label" tone="onBrand" className="shrink">
            {message}
          </AppText>
        </View>
      </Animated.View>
      <View className="min-w-3 flex-1" />
    </View>
  );
}

/** Shows one toast at a time, at the top, where neither the keyboard nor a sheet covers it. */
export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastMessage | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    setToast({ message, kind });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_STYLES[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && <ToastCard key={toast.message} {...toast} />}
    </ShowToastContext>
  );
}
