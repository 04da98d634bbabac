import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form-text-field';
import { Column } from '@/ui/layout';

interface SingleFieldFormProps {
  label: string;
  initialText?: string;
  schema: z.ZodString;
  invalidMessage: string;
  submitLabel: string;
  /** After a rejection the form shows a toast and keeps the text. */
  onSubmit: (text: string) => Promise<void>;
}

export function SingleFieldForm({
  label,
  initialText = '',
  schema,
  invalidMessage,
  submitLabel,
  onSubmit,
}: SingleFieldFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const submission = useMutation({ mutationFn: (text: string) => onSubmit(text) });
  const submitForm = handleSubmit(({ text }) => submission.mutate(text));
  // The form stays on screen during the closing animation that follows a success.
  const isBusy = submission.isPending || submission.isSuccess;
  return (
    <Column>
      <FormTextField
        control={control}
        name="text"
        label={label}
        invalidMessage={invalidMessage}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={isBusy ? undefined : () => submitForm()}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </Column>
  );
}
