import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/domain/limits';
import { projectSchema } from '@/domain/project/entities';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form-text-field';
import { Column } from '@/ui/layout';

interface ProjectNameFormProps {
  initialName?: string;
  submitLabel: string;
  /** After a rejection the form shows a toast and keeps the name. */
  onSubmit: (name: string) => Promise<void>;
}

const formSchema = projectSchema.pick({ name: true });

export function ProjectNameForm({
  initialName = '',
  submitLabel,
  onSubmit,
}: ProjectNameFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const submission = useMutation({ mutationFn: (name: string) => onSubmit(name) });
  const submitForm = handleSubmit(({ name }) => submission.mutate(name));
  // The form stays on screen during the closing animation that follows a success.
  const isBusy = submission.isPending || submission.isSuccess;
  return (
    <Column>
      <FormTextField
        control={control}
        name="name"
        label={t('projects.name')}
        invalidMessage={t('projects.nameInvalid', { limit: LIMITS.projectNameLength })}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={isBusy ? undefined : () => submitForm()}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </Column>
  );
}
