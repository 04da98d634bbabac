import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRequestSignInCode, type CodeRequest } from '@/application/account/use-sign-in';
import { emailSchema } from '@/domain/account/account';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form-text-field';
import { Introduction } from '@/ui/introduction';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (request: CodeRequest) => void;
}

const formSchema = z.object({ email: emailSchema });

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: requestCode, isPending, error } = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) => requestCode(email, { onSuccess: onCodeSent }));

  return (
    <Screen
      kind="modal"
      title={t('signIn.title')}
      footer={
        <Button
          label={error ? t('common.tryAgain') : t('signIn.sendCode')}
          isBusy={isPending}
          onPress={submitForm}
        />
      }
    >
      <Introduction title={t('signIn.emailHeading')} message={t('signIn.emailMessage')} />
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.emailLabel')}
        hint={t('signIn.emailHint')}
        invalidMessage={t('signIn.emailInvalid')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={isPending ? undefined : () => submitForm()}
      />
      {error && <Notice tone="danger" message={translateError(t, error)} />}
    </Screen>
  );
}
