import { type ReactElement, useState } from 'react';
import type { Cents } from '../../../domain/money/cents';
import { Button, type ButtonProps } from '../Button';
import { LoadMoneySheet } from './LoadMoneySheet';

interface LoadMoneyButtonProps extends Omit<ButtonProps, 'onPress'> {
  initialCents?: Cents;
  onSuccess?: () => void;
}

export function LoadMoneyButton({
  initialCents,
  onSuccess,
  ...buttonProps
}: LoadMoneyButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button {...buttonProps} requiresConnection onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <LoadMoneySheet
          initialCents={initialCents}
          onSuccess={onSuccess}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
