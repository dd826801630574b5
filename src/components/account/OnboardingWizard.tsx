import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type OnboardingStepName, useOnboarding } from '../../hooks/account/useOnboarding';
import { useDismissKey } from '../../hooks/useDismissKey';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SubmitButton } from '../form/SubmitButton';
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

/** A component, so that the first step can leave Android's back button to the system. */
function BackKeyHandler({ onBack }: { onBack: () => void }): null {
  useDismissKey(onBack);
  return null;
}

export function OnboardingWizard({ email }: { email: string }): ReactElement {
  const { form, stepName, stepNumber, stepCount, goToNextStep, goToPreviousStep } = useOnboarding();
  const isFirstStep = stepNumber === 1;

  return (
    <Screen
      // Remounting resets the scroll position for each step.
      key={stepName}
      title={`Step ${stepNumber} of ${stepCount}`}
      onBack={isFirstStep ? undefined : goToPreviousStep}
      header={<ProgressBar label="Setup progress" value={stepNumber} max={stepCount} />}
    >
      <FormIntro {...STEP_INTROS[stepName]} />
      <OnboardingFields form={form} stepName={stepName} />
      {stepNumber < stepCount ? (
        <Button label="Continue" onPress={goToNextStep} />
      ) : (
        <SubmitButton form={form} label="Verify my identity" />
      )}
      {isFirstStep ? (
        <View className="mt-auto">
          <AppText variant="caption" className="text-center">
            Signed in as {email}
          </AppText>
          <View className="flex-row flex-wrap justify-center">
            <PrivacyNoticeButton />
            <SignOutButton variant="plain" size="compact" hasUnsavedInput={form.isDirty} />
          </View>
        </View>
      ) : (
        <BackKeyHandler onBack={goToPreviousStep} />
      )}
    </Screen>
  );
}
