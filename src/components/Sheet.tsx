import { type BottomSheetBackdropProps, BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DISCARD_CONFIRMATION, useConfirm } from '../context/ConfirmContext';
import { useDismissKey } from '../hooks/useDismissKey';
import { SheetBackdrop, SheetBackground, SheetContent, SheetHandle } from './overlays/SheetParts';
import { useHiddenBackground } from './overlays/SheetProvider';

const MAX_WIDTH = 600;
const TOP_MARGIN = 16;
const ANIMATION_CONFIG = { duration: 240 };

interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** When true, closing asks before it discards the user's changes. */
  isDirty?: boolean;
  children: ReactNode;
}

function PresentedSheet({ title, onClose, isDirty = false, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const requestConfirmation = useConfirm();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // The content renders in a portal, outside the screen's navigation contexts.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  // Null after unmount: the closing animation outlives this component and must not call `onClose`.
  const latestPropsRef = useRef<Pick<SheetProps, 'onClose' | 'isDirty'> | null>(null);
  useEffect(() => {
    latestPropsRef.current = { onClose, isDirty };
    return () => {
      latestPropsRef.current = null;
    };
  }, [onClose, isDirty]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  // The library leaves a modal on screen when it unmounts before its opening animation starts.
  const hasAnimatedRef = useRef(false);
  useLayoutEffect(() => {
    const modal = modalRef.current;
    return () => {
      if (!hasAnimatedRef.current) modal?.dismiss();
    };
  }, []);

  const requestClose = useCallback(async () => {
    if (latestPropsRef.current?.isDirty && !(await requestConfirmation(DISCARD_CONFIRMATION)))
      return;
    latestPropsRef.current?.onClose();
  }, [requestConfirmation]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={requestClose} />
    ),
    [requestClose],
  );

  useDismissKey(requestClose);
  useHiddenBackground();

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      animationConfigs={ANIMATION_CONFIG}
      // Over-drag pads the sheet below the screen, and a browser can scroll that padding into view.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose={!isDirty}
      // Leaves horizontal drags to sliders and scrolling chips.
      activeOffsetY={[-8, 8]}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onAnimate={() => {
        hasAnimatedRef.current = true;
      }}
      onDismiss={() => latestPropsRef.current?.onClose()}
    >
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetContent title={title} onClosePress={requestClose}>
            {children}
          </SheetContent>
        </NavigationRouteContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

/** A bottom sheet that is open while it is mounted and its screen is in front. */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}
