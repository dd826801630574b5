import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useReducer,
} from 'react';
import { View } from 'react-native';
import { useRequiredContext } from '../../context/useRequiredContext';

const SheetCountContext = createContext<((delta: number) => void) | null>(null);

/** Hosts every sheet above the navigator. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, adjustSheetCount] = useReducer((count, delta: number) => count + delta, 0);
  return (
    <SheetCountContext value={adjustSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useHiddenBackground(): void {
  const adjustSheetCount = useRequiredContext(SheetCountContext, 'SheetCountContext');
  useEffect(() => {
    adjustSheetCount(1);
    return () => adjustSheetCount(-1);
  }, [adjustSheetCount]);
}
