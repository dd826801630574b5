import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FormSubmission } from '../../hooks/useCommandForm';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

interface SubmitButtonProps extends Pick<
  ButtonProps,
  'label' | 'icon' | 'variant' | 'disabledReason'
> {
  form: FormSubmission;
}

/** Submits a `useCommandForm` form, and shows the error that no field shows. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <View className="gap-3">
      {form.error && <Notice tone="danger" message={form.error.message} />}
      <Button
        {...buttonProps}
        requiresConnection
        isPending={form.isPending}
        onPress={form.submit}
      />
    </View>
  );
}
