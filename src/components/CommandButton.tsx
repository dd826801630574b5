import type { ReactElement } from 'react';
import type { CommandInput, CommandName } from '../../domain/commands';
import { type CommandActionOptions, useCommandAction } from '../hooks/useCommandAction';
import { Button, type ButtonProps } from './Button';
import { IconButton, type IconButtonProps } from './IconButton';

interface CommandProps<Name extends CommandName> extends CommandActionOptions<Name> {
  command: Name;
  input: CommandInput<Name>;
}

type TriggerProps = Pick<ButtonProps, 'onPress' | 'isPending' | 'requiresConnection'>;

function useTriggerProps<Name extends CommandName>(props: CommandProps<Name>): TriggerProps {
  const { run, isPending } = useCommandAction(props.command);
  return { onPress: () => run(props.input, props), isPending, requiresConnection: true };
}

/** Runs a command in one tap, with progress, a toast and an optional confirmation. */
export function CommandButton<Name extends CommandName>(
  props: CommandProps<Name> & Omit<ButtonProps, keyof TriggerProps>,
): ReactElement {
  const triggerProps = useTriggerProps(props);
  return <Button {...props} {...triggerProps} />;
}

export function CommandIconButton<Name extends CommandName>(
  props: CommandProps<Name> & Omit<IconButtonProps, keyof TriggerProps>,
): ReactElement {
  const triggerProps = useTriggerProps(props);
  return <IconButton {...props} {...triggerProps} />;
}
