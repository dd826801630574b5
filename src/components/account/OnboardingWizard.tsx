import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type OnboardingStepName, useOnboarding } from '../../hooks/account/useOnboarding';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SubmitButton } from '../form/SubmitButton';
import { LeaveFamilyButton } from '../household/LeaveFamilyButton';
import { CloseUnusedAccountButton } from '../leaving/CloseUnusedAccountButton';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { FormIntro, type FormIntroProps } from './FormIntro';
import { OnboardingFields } from './OnboardingFields';
import { PrivacyNoticeButton } from './PrivacyNoticeButton';
import { SignOutButton } from './SignOutButton';

const STEP_INTROS: Record<OnboardingStepName, FormIntroProps> = {
  identity: {
    title: 'About you',
    message: 'Our card issuer confirms who you are before your kids get cards.',
  },
  address: {
    title: 'Your home address',
    message: "It's part of the identity check, so use the address where you live.",
  },
  pin: {
    title: 'Choose a parent PIN',
    message: 'It protects card numbers and money sent to your bank. Keep it from the kids.',
  },
  timeZone: {
    title: 'Your time zone',
    message: 'Paydays, chores and daily limits follow it. We picked the one this device uses.',
  },
};

const CO_PARENT_STEP_INTROS: typeof STEP_INTROS = {
  ...STEP_INTROS,
  identity: {
    ...STEP_INTROS.identity,
    message: "Our card issuer confirms who you are before you can see the family's money.",
  },
  pin: {
    ...STEP_INTROS.pin,
    message:
      "It's yours alone, and protects card numbers and shared devices. Keep it from the kids.",
  },
};

export function OnboardingWizard({ email }: { email: string }): ReactElement {
  const { form, stepName, stepNumber, stepCount, goToNextStep, goToPreviousStep } = useOnboarding();
  const isOwner = useIsOwner();
  const stepIntros = isOwner ? STEP_INTROS : CO_PARENT_STEP_INTROS;
  const isFirstStep = stepNumber === 1;

  return (
    <Screen
      // Remounting resets the scroll position for each step.
      key={stepName}
      title={`Step ${stepNumber} of ${stepCount}`}
      onBack={isFirstStep ? undefined : goToPreviousStep}
      header={<ProgressBar label="Setup progress" value={stepNumber} max={stepCount} />}
    >
      <FormIntro {...stepIntros[stepName]} />
      <OnboardingFields form={form} stepName={stepName} />
      {stepNumber < stepCount ? (
        <Button label="Continue" onPress={goToNextStep} />
      ) : (
        <SubmitButton form={form} label="Verify my identity" />
      )}
      {isFirstStep && (
        <View className="mt-auto">
          <AppText variant="caption" className="text-center">
            Signed in as {email}
          </AppText>
          <View className="flex-row flex-wrap justify-center">
            <PrivacyNoticeButton />
            <SignOutButton variant="plain" size="compact" hasUnsavedInput={form.isDirty} />
            {isOwner ? (
              <CloseUnusedAccountButton variant="plain" size="compact" />
            ) : (
              <LeaveFamilyButton variant="plain" size="compact" />
            )}
          </View>
        </View>
      )}
    </Screen>
  );
}
