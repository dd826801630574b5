import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { onboardingFormSchema } from '../../../domain/auth/formSchemas';
import { EMPTY_ADDRESS } from '../../../domain/input/address';
import type { CommandError } from '../../services/commandError';
import { getDeviceTimeZone } from '../../services/deviceInfo';
import { useIsOwner } from '../household/useIsOwner';
import { type CommandForm, useCommandForm } from '../useCommandForm';

const STEPS = [
  { name: 'identity', fields: ['legalName', 'dob', 'idLast4'] },
  {
    name: 'address',
    fields: ['address.line1', 'address.line2', 'address.city', 'address.state', 'address.zip'],
  },
  { name: 'pin', fields: ['pin', 'pinConfirmation'] },
  { name: 'timeZone', fields: ['timeZone'] },
] as const;

export type OnboardingStepName = (typeof STEPS)[number]['name'];
export type OnboardingForm = CommandForm<
  z.input<typeof onboardingFormSchema>,
  z.output<typeof onboardingFormSchema>
>;

interface Onboarding {
  form: OnboardingForm;
  stepName: OnboardingStepName;
  /** One-based. */
  stepNumber: number;
  stepCount: number;
  /** Advances only when the current step's fields are valid. */
  goToNextStep: () => Promise<void>;
  goToPreviousStep: () => void;
}

/** One `submitIdentity` form, filled in over several steps. */
export function useOnboarding(): Onboarding {
  const isOwner = useIsOwner();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];

  function goToInvalidStep(error: CommandError): void {
    const invalidIndex = STEPS.findIndex(({ fields }) =>
      fields.some((field) => field === error.field),
    );
    if (invalidIndex !== -1) setStepIndex(invalidIndex);
  }

  const form = useCommandForm('submitIdentity', {
    schema: onboardingFormSchema,
    defaultValues: {
      legalName: '',
      dob: '',
      idLast4: '',
      address: EMPTY_ADDRESS,
      pin: '',
      pinConfirmation: '',
      timeZone: getDeviceTimeZone(),
    },
    onError: goToInvalidStep,
  });

  // react-hook-form revalidates only after a submit, so an error from `trigger` would go stale.
  const { subscribe, clearErrors } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          const editedField = step.fields.find((field) => field === name);
          if (type === 'change' && editedField) clearErrors(editedField);
        },
      }),
    [subscribe, clearErrors, step],
  );

  async function goToNextStep(): Promise<void> {
    if (await form.trigger(step.fields, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  return {
    form,
    stepName: step.name,
    stepNumber: stepIndex + 1,
    // A second parent skips the last step, because the family already has a time zone.
    stepCount: isOwner ? STEPS.length : STEPS.length - 1,
    goToNextStep,
    goToPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
