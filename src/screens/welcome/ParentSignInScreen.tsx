import { useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { EmailCodeForm } from '../../components/account/EmailCodeForm';
import { EmailForm } from '../../components/account/EmailForm';
import { Screen } from '../../components/Screen';

/** Also serves sign-up: the first verified code for an address creates its account. */
export function ParentSignInScreen(): ReactElement {
  const isSignUp = useRoute().name === 'ParentSignUp';
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  function showEmailForm(): void {
    setIsCodeSent(false);
  }

  return (
    <Screen
      title={isSignUp ? 'Create account' : 'Parent sign-in'}
      onBack={isCodeSent ? showEmailForm : undefined}
    >
      {isCodeSent ? (
        <EmailCodeForm email={email} onChangeEmail={showEmailForm} />
      ) : (
        <EmailForm
          title={isSignUp ? 'Start with your e-mail' : 'Welcome back'}
          initialEmail={email}
          onCodeSent={showCodeForm}
        />
      )}
    </Screen>
  );
}
