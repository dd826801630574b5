import { useBottomSheetInternal } from '@gorhom/bottom-sheet';

// The sheet checks only that a target is set, not which view it identifies.
const FOCUSED_TARGET = 1;

interface SheetInputFocus {
  isInSheet: boolean;
  reportFocus: () => void;
}

/**
 * A sheet rises above the keyboard only after one of its inputs has reported focus. This does so
 * for any input, including the code input, which cannot render a `BottomSheetTextInput`.
 */
export function useSheetInputFocus(): SheetInputFocus {
  const sheet = useBottomSheetInternal(true);
  return {
    isInSheet: sheet !== null,
    reportFocus: () => {
      const keyboardState = sheet?.animatedKeyboardState;
      keyboardState?.set({ ...keyboardState.get(), target: FOCUSED_TARGET });
    },
  };
}
