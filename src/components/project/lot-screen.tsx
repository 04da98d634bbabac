import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '@/application/core/use-services';
import { saveLot } from '@/application/project/save-lot';
import { LIMITS } from '@/domain/limits';
import {
  findLot,
  groupByLot,
  listLots,
  lotSchema,
  selectNextColorIndex,
  suggestLotName,
} from '@/domain/project/lots';
import type { ProjectListing } from '@/domain/records/project-listing';
import { FormTextField } from '@/ui/form-text-field';
import { EditScreen } from '../shell/edit-screen';
import { LotColorPicker } from './lot-color-picker';
import { LotItemPicker } from './lot-item-picker';
import { ProjectRoute } from './project-route';

interface LotFormProps {
  listing: ProjectListing;
  /** An item of the lot to edit. Without it, the form creates a lot. */
  itemId?: string;
}

function LotForm({ listing, itemId }: LotFormProps): ReactElement {
  const { t } = useTranslation();
  const { records } = useServices();
  const items = [...listing.parcels, ...listing.drawings];
  // Read once, because saving changes the groups.
  const [group] = useState(() =>
    groupByLot(items, ({ lot }) => lot).find(
      (candidate) => candidate.lot && candidate.items.some(({ id }) => id === itemId),
    ),
  );
  const previousItemIds = group?.items.map(({ id }) => id) ?? [];
  const otherLots = listLots(items.filter(({ id }) => !previousItemIds.includes(id)));
  const formSchema = lotSchema.extend({
    name: lotSchema.shape.name.refine((name) => !findLot(otherLots, name)),
    itemIds: z.array(z.string()).min(group ? 0 : 1),
  });
  const initialLot = group?.lot ?? {
    name: suggestLotName(otherLots, (number) => t('lot.defaultName', { number })),
    colorIndex: selectNextColorIndex(otherLots),
  };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...initialLot, itemIds: previousItemIds },
  });
  const { isDirty, errors } = useFormState({ control });
  const { field: colorField } = useController({ control, name: 'colorIndex' });
  const { field: itemsField } = useController({ control, name: 'itemIds' });
  const saving = useMutation({
    mutationFn: ({ itemIds, ...lot }: z.infer<typeof formSchema>) =>
      saveLot(records, { lot, itemIds, previousItemIds }),
  });
  const isNameTaken = errors.name?.type === 'custom';

  return (
    <EditScreen
      kind="modal"
      title={group ? t('lot.title') : t('lot.new')}
      subtitle={listing.project.name}
      hasChanges={isDirty}
      saving={saving}
      onSave={handleSubmit((values) => saving.mutate(values))}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('lot.name')}
        invalidMessage={
          isNameTaken
            ? t('lot.nameTaken')
            : t('projects.nameInvalid', { limit: LIMITS.projectNameLength })
        }
        returnKeyType="done"
      />
      <LotColorPicker value={colorField.value} onChange={colorField.onChange} />
      <LotItemPicker
        items={items}
        otherLots={otherLots}
        value={itemsField.value}
        isInvalid={errors.itemIds !== undefined}
        onChange={itemsField.onChange}
      />
    </EditScreen>
  );
}

export function LotScreen(): ReactElement {
  const { t } = useTranslation();
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  return (
    <ProjectRoute
      title={t('lot.title')}
      renderScreen={(listing) => <LotForm listing={listing} itemId={itemId} />}
    />
  );
}
