import { useEffect, useState, type ReactElement } from 'react';
import type { CodeRequest } from '@/application/account/use-sign-in';
import { useAccount } from '@/application/account/use-account';
import { useServices } from '@/application/core/use-services';
import { closeScreen } from '@/ui/screen-header';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

type SignInStep = { kind: 'email'; email: string } | { kind: 'code'; request: CodeRequest };

export function SignInScreen(): ReactElement {
  const { session, signInPrompt } = useServices();
  const account = useAccount();
  const [step, setStep] = useState<SignInStep>({ kind: 'email', email: account?.email ?? '' });
  const showCodeStep = (request: CodeRequest): void => setStep({ kind: 'code', request });

  useEffect(() => () => signInPrompt.notifyClosed(), [signInPrompt]);
  // Also closes when the user returns to the email step while a code is being verified.
  useEffect(
    () =>
      session.subscribe((state, previous) => {
        // Replacing another account resets the routes, which removes this screen.
        const isReplacement = previous.account && previous.account.uid !== state.account?.uid;
        if (state.account !== previous.account && !isReplacement) {
          closeScreen();
        }
      }),
    [session],
  );

  if (step.kind === 'email') {
    return <EmailStep initialEmail={step.email} onCodeSent={showCodeStep} />;
  }
  return (
    <CodeStep
      key={step.request.sentAt}
      request={step.request}
      onCodeSent={showCodeStep}
      onBack={() => setStep({ kind: 'email', email: step.request.email })}
    />
  );
}
