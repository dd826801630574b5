import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import type { Goal } from '../../../domain/vault/goal';
import { Button, type ButtonProps } from '../Button';
import { MoveInSheet } from './MoveInSheet';
import { MoveOutSheet } from './MoveOutSheet';

interface VaultMoveButtonsProps extends Pick<ButtonProps, 'size' | 'variant'> {
  kid: Kid;
  goals: readonly Goal[];
}

/** "Move in" and "Move out" with their sheets, for a horizontal container. */
export function VaultMoveButtons({
  kid,
  goals,
  size,
  variant,
}: VaultMoveButtonsProps): ReactElement {
  const [direction, setDirection] = useState<'in' | 'out' | null>(null);
  const buttonProps = { size, className: 'grow', requiresConnection: true };
  return (
    <>
      <Button
        {...buttonProps}
        label="Move in"
        icon="arrow-downward"
        variant={variant}
        onPress={() => setDirection('in')}
      />
      <Button
        {...buttonProps}
        label="Move out"
        icon="arrow-upward"
        variant="secondary"
        onPress={() => setDirection('out')}
      />
      {direction === 'in' && <MoveInSheet kid={kid} onClose={() => setDirection(null)} />}
      {direction === 'out' && (
        <MoveOutSheet kid={kid} goals={goals} onClose={() => setDirection(null)} />
      )}
    </>
  );
}
