import { usePreventRemove } from '@react-navigation/native';
import { DISCARD_CONFIRMATION, useConfirm } from '../context/ConfirmContext';
import { useAppNavigation } from './useAppNavigation';
import type { FormSubmission } from './useCommandForm';

/** Asks before leaving a screen whose `form` has unsaved changes. `onSuccess` can still navigate. */
export function useDiscardGuard(form: Pick<FormSubmission, 'isDirty' | 'isPending'>): void {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();

  usePreventRemove(form.isDirty && !form.isPending, async ({ data }) => {
    if (await requestConfirmation(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });
}
