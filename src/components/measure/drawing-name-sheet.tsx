import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/domain/limits';
import { drawingSchema } from '@/domain/project/entities';
import { BottomSheet } from '@/ui/bottom-sheet';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form-text-field';
import type { Sheet } from '@/ui/use-sheet';

const nameFormSchema = drawingSchema.pick({ name: true });

interface DrawingNameSheetProps {
  sheet: Sheet;
  /** Called after the sheet has closed. The name may be empty. */
  onSubmit: (name: string) => void;
}

/** The typed name is kept while the sheet is closed. */
export function DrawingNameSheet({ sheet, onSubmit }: DrawingNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: '' },
  });
  const submitForm = handleSubmit((values) => sheet.close().then(() => onSubmit(values.name)));
  return (
    <BottomSheet sheet={sheet} title={t('measure.save')} hasInput>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('shape.untitledDrawing')}
        invalidMessage={t('common.maxLength', { limit: LIMITS.projectNameLength })}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </BottomSheet>
  );
}
