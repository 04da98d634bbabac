import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useRequestSignInCode,
  useResendDelaySeconds,
  useSignInWithCode,
  type CodeRequest,
} from '@/application/account/use-sign-in';
import { signInCodeSchema } from '@/domain/account/sign-in-code';
import { hasErrorCode } from '@/domain/errors/app-error';
import { translateError } from '@/i18n/translate-error';
import { Button, LinkButton } from '@/ui/button';
import { Introduction } from '@/ui/introduction';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { CodeInput } from './code-input';

interface ResendProps {
  request: CodeRequest;
  onCodeSent: (request: CodeRequest) => void;
}

function ResendButton({ request, onCodeSent }: ResendProps): ReactElement {
  const { t } = useTranslation();
  const seconds = useResendDelaySeconds(request);
  const { mutate: requestCode, isPending, error } = useRequestSignInCode();
  return (
    <>
      <LinkButton
        label={seconds > 0 ? t('signIn.resendDelay', { seconds }) : t('signIn.resend')}
        isDisabled={seconds > 0 || isPending}
        onPress={() => requestCode(request.email, { onSuccess: onCodeSent })}
      />
      {error && <Notice tone="danger" message={translateError(t, error)} />}
    </>
  );
}

interface CodeStepProps extends ResendProps {
  onBack: () => void;
}

export function CodeStep({ request, onCodeSent, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { mutate: signIn, isPending, error, reset: clearError } = useSignInWithCode(request.email);
  // Sending a refused code again would only use up an attempt.
  const isCodeRefused = hasErrorCode(error, 'sign-in-code-wrong', 'sign-in-code-expired');

  function changeCode(nextCode: string): void {
    clearError();
    setCode(nextCode);
  }

  return (
    <Screen
      title={t('signIn.title')}
      onBack={onBack}
      footer={
        <Button
          label={error && !isCodeRefused ? t('common.tryAgain') : t('common.continue')}
          isBusy={isPending}
          isDisabled={isCodeRefused || !signInCodeSchema.safeParse(code).success}
          onPress={() => signIn(code)}
        />
      }
    >
      <Introduction
        title={t('signIn.codeHeading')}
        message={t('signIn.codeMessage', { email: request.email })}
      />
      <CodeInput
        label={t('signIn.codeLabel')}
        error={error ? translateError(t, error) : undefined}
        isDisabled={isPending}
        onChange={changeCode}
        onComplete={signIn}
      />
      <ResendButton request={request} onCodeSent={onCodeSent} />
    </Screen>
  );
}
