import type { ReactElement } from 'react';
import { FormIntro } from '../../components/account/FormIntro';
import { PairingForm } from '../../components/account/PairingForm';
import { Screen } from '../../components/Screen';

export function KidSignInScreen(): ReactElement {
  return (
    <Screen title="I'm a kid">
      <FormIntro
        title="Hi there!"
        message="Type the code from your parent. Then type the PIN you picked."
      />
      <PairingForm />
    </Screen>
  );
}
