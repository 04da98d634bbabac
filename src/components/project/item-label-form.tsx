import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '@/application/core/use-services';
import { LIMITS } from '@/domain/limits';
import { drawingSchema } from '@/domain/project/entities';
import {
  findLot,
  lotSchema,
  selectNextColorIndex,
  suggestLotName,
  type Lot,
} from '@/domain/project/lots';
import type { ShapeItem } from '@/domain/shape/shape';
import { FormTextField } from '@/ui/form-text-field';
import { ListGroup } from '@/ui/list-group';
import { ChoiceRow } from '@/ui/list-row';
import { LotSwatch } from '@/ui/lot-badge';
import { EditScreen } from '../shell/edit-screen';

/** `lotName` is null for no lot. */
const formSchema = z.object({
  name: drawingSchema.shape.name,
  lotName: lotSchema.shape.name.nullable(),
});

interface ItemLabelFormProps {
  item: ShapeItem;
  /** What the item is called without a name. */
  placeholder: string;
  projectName: string;
  /** The lots of the item's project. */
  lots: Lot[];
}

function findOrCreateLot(lots: Lot[], name: string): Lot {
  return findLot(lots, name) ?? { name, colorIndex: selectNextColorIndex(lots) };
}

export function ItemLabelForm({
  item,
  placeholder,
  projectName,
  lots,
}: ItemLabelFormProps): ReactElement {
  const { t } = useTranslation();
  const { records } = useServices();
  const [isNewLot, setIsNewLot] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: item.name ?? '', lotName: item.lot?.name ?? null },
  });
  const { isDirty } = useFormState({ control });
  const { field: lotField } = useController({ control, name: 'lotName' });
  const saving = useMutation({
    mutationFn: ({ name, lotName }: z.infer<typeof formSchema>) =>
      records.updateLabels([item.id], {
        name,
        lot: lotName === null ? undefined : findOrCreateLot(lots, lotName),
      }),
  });
  const selectedLot =
    lotField.value === null || isNewLot ? undefined : findLot(lots, lotField.value);
  const limit = LIMITS.projectNameLength;

  function selectLot(lotName: string | null): void {
    setIsNewLot(false);
    lotField.onChange(lotName);
  }

  function selectNewLot(): void {
    setIsNewLot(true);
    lotField.onChange(suggestLotName(lots, (number) => t('lot.defaultName', { number })));
  }

  return (
    <EditScreen
      kind="modal"
      title={t('itemLabel.title')}
      subtitle={projectName}
      hasChanges={isDirty}
      saving={saving}
      onSave={handleSubmit((values) => saving.mutate(values))}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={placeholder}
        invalidMessage={t('common.maxLength', { limit })}
        autoFocus={!item.name}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ListGroup title={t('lot.title')}>
        <ChoiceRow
          role="radio"
          title={t('lot.none')}
          isChecked={lotField.value === null}
          onPress={() => selectLot(null)}
        />
        {lots.map((lot) => (
          <ChoiceRow
            key={lot.name}
            role="radio"
            title={lot.name}
            leading={<LotSwatch lot={lot} size={18} />}
            isChecked={lot === selectedLot}
            onPress={() => selectLot(lot.name)}
          />
        ))}
        <ChoiceRow role="radio" title={t('lot.new')} isChecked={isNewLot} onPress={selectNewLot} />
      </ListGroup>
      {isNewLot && (
        <FormTextField
          control={control}
          name="lotName"
          label={t('lot.name')}
          invalidMessage={t('projects.nameInvalid', { limit })}
          selectTextOnFocus
          returnKeyType="done"
        />
      )}
    </EditScreen>
  );
}
