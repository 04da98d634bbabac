import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Milestone from 'lucide-react-native/icons/milestone';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  cornerFindingSchema,
  createFinding,
  type SaveFinding,
} from '@/application/field/save-corner-record';
import { useShapeSaveTarget } from '@/application/shape/use-shape-save-target';
import type { Corner } from '@/domain/geometry/boundary';
import { LIMITS } from '@/domain/limits';
import { describeCorner } from '@/domain/navigation/describe-corner';
import type { CornerRecord } from '@/domain/project/entities';
import { getShapeName, type Shape } from '@/domain/shape/shape';
import { FormTextField } from '@/ui/form-text-field';
import { Column } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { SelectRow } from '@/ui/select-row';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { EditScreen } from '../shell/edit-screen';
import { OptionTiles } from './option-tiles';
import { PhotoField } from './photo-field';

const STATUSES = cornerFindingSchema.shape.status.options;
const MARKER_OPTIONS = ['none', ...cornerFindingSchema.shape.markerType.unwrap().options] as const;

interface CornerRecordFormProps {
  shape: Shape;
  corner: Pick<Corner, 'number' | 'name'>;
  /** The record whose values the form opens with. */
  initialRecord: CornerRecord | undefined;
  /** Called once, at mount. */
  createSaver: () => SaveFinding;
  /** Shown above the fields. */
  children: ReactNode;
}

export function CornerRecordForm({
  shape,
  corner,
  initialRecord,
  createSaver,
  children,
}: CornerRecordFormProps): ReactElement {
  const { t } = useTranslation();
  const target = useShapeSaveTarget(shape);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(cornerFindingSchema),
    defaultValues: createFinding(initialRecord),
  });
  const { field: status } = useController({ control, name: 'status' });
  const { field: markerType } = useController({ control, name: 'markerType' });
  const { field: photo } = useController({ control, name: 'photo' });
  const [saveFinding] = useState(createSaver);
  const saving = useMutation({
    mutationFn: saveFinding,
    onSuccess: () => showToast('success', t('cornerRecord.saved', { number: corner.number })),
  });

  return (
    <EditScreen
      title={describeCorner(corner, t)}
      subtitle={getShapeName(shape)}
      hasChanges={formState.isDirty}
      saving={saving}
      target={target}
      saveButtonProps={{ isLarge: true }}
      onSave={handleSubmit((finding) => saving.mutate(finding))}
    >
      {children}
      <Column gap="xs">
        <Text variant="secondaryStrong" color="textSecondary">
          {t('cornerRecord.statusLabel')}
        </Text>
        <OptionTiles
          columnCount={2}
          label={t('cornerRecord.statusLabel')}
          options={STATUSES.map((value) => ({ value, label: t(`cornerRecord.status.${value}`) }))}
          value={status.value}
          onChange={status.onChange}
        />
      </Column>
      <ListGroup>
        <SelectRow
          glyph={Milestone}
          title={t('cornerRecord.markerLabel')}
          options={MARKER_OPTIONS.map((value) => ({
            value,
            label: t(`cornerRecord.marker.${value}`),
          }))}
          value={markerType.value ?? 'none'}
          onChange={(value) => markerType.onChange(value === 'none' ? null : value)}
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="note"
        label={t('cornerRecord.note')}
        invalidMessage={t('common.maxLength', { limit: LIMITS.noteLength })}
        multiline
      />
      <PhotoField projectId={target.projectId} photo={photo.value} onChange={photo.onChange} />
    </EditScreen>
  );
}
