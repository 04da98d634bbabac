import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Folder from 'lucide-react-native/icons/folder';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/application/core/use-preferences';
import { useDrawingMeasurement } from '@/application/drawing/use-drawing-measurement';
import {
  createPointDetails,
  getDefaultPointName,
  pointDetailsSchema,
} from '@/application/point/save-point';
import { usePointTarget } from '@/application/point/use-point-target';
import { useSavePoint } from '@/application/point/use-save-point';
import { useChooseProject } from '@/application/project/use-choose-project';
import { formatCorner } from '@/domain/geodesy/format-coordinate';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { LIMITS } from '@/domain/limits';
import { isWeakAccuracy } from '@/domain/positioning/signal-quality';
import { pointTypeSchema, type Drawing, type DrawingPoint } from '@/domain/project/entities';
import { LinkButton } from '@/ui/button';
import { FormTextField } from '@/ui/form-text-field';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { useSheet } from '@/ui/use-sheet';
import { OptionTiles } from '../field/option-tiles';
import { PhotoField } from '../field/photo-field';
import { WeakSignalSheet } from '../field/weak-signal-sheet';
import { POINT_GLYPHS } from '../shape/point-glyphs';
import { EditScreen } from '../shell/edit-screen';

function Coordinates({ position }: { position: LatLon }): ReactElement {
  const { coordDisplay } = usePreferences();
  const { boundary } = useDrawingMeasurement({ points: [position], closed: false });
  return (
    <Text variant="section" isNumeric>
      {formatCorner(boundary.corners[0], coordDisplay, boundary.epsgCode)}
    </Text>
  );
}

interface PointFormProps {
  /** Undefined lets `usePointTarget` choose. */
  projectId: string | undefined;
  /** Null disables Save. */
  position: DrawingPoint | null;
  /** The point to edit. */
  savedPoint?: Drawing;
  /** Called at each input, and before the camera opens. */
  onInput?: () => void;
  /** Shown below the coordinates. */
  children?: ReactNode;
}

export function PointForm({
  projectId,
  position,
  savedPoint,
  onInput,
  children,
}: PointFormProps): ReactElement {
  const { t } = useTranslation();
  const chooseProject = useChooseProject();
  const [chosenProjectId, setChosenProjectId] = useState(projectId);
  const target = usePointTarget(chosenProjectId, position);
  const { mutate: changeProject } = useMutation({
    mutationFn: async () => setChosenProjectId((await chooseProject()) ?? chosenProjectId),
  });
  const weakSheet = useSheet();
  const { control, handleSubmit, formState, subscribe } = useForm({
    resolver: zodResolver(pointDetailsSchema),
    defaultValues: createPointDetails(savedPoint, t),
  });
  const { field: pointType } = useController({ control, name: 'pointType' });
  const { field: photo } = useController({ control, name: 'photo' });
  const saving = useSavePoint(target, savedPoint, () => showToast('success', t('point.saved')));
  const submitForm = handleSubmit(
    (details) => position && saving.mutate({ details, point: position }),
  );

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => onInput?.() }),
    [subscribe, onInput],
  );
  function handleSavePress(): void {
    onInput?.();
    if (!savedPoint && isWeakAccuracy(position?.accuracyM ?? 0)) {
      weakSheet.open();
    } else {
      void submitForm();
    }
  }

  return (
    <EditScreen
      title={t(savedPoint ? 'point.edit' : 'point.add')}
      hasChanges={formState.isDirty}
      saving={{ isPending: saving.isPending, isSuccess: saving.data === true }}
      target={target}
      saveButtonProps={{ isLarge: true, isDisabled: !position }}
      onSave={handleSavePress}
    >
      <OptionTiles
        columnCount={3}
        label={t('point.typeLabel')}
        options={pointTypeSchema.options.map((value) => ({
          value,
          label: t(`point.types.${value}`),
          glyph: POINT_GLYPHS[value],
        }))}
        value={pointType.value}
        onChange={pointType.onChange}
      />
      <Column gap="none">
        {position && <Coordinates position={position} />}
        {children}
      </Column>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={getDefaultPointName(pointType.value, t)}
        invalidMessage={t('common.maxLength', { limit: LIMITS.projectNameLength })}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="note"
        label={t('cornerRecord.note')}
        invalidMessage={t('common.maxLength', { limit: LIMITS.noteLength })}
        multiline
      />
      <PhotoField
        projectId={target.projectId}
        photo={photo.value}
        onChange={photo.onChange}
        onPickStart={onInput}
      />
      {projectId === undefined && target.projectName !== undefined && (
        <LinkButton label={t('projects.choose')} glyph={Folder} onPress={changeProject} />
      )}
      <WeakSignalSheet sheet={weakSheet} accuracyM={position?.accuracyM} onKeep={submitForm} />
    </EditScreen>
  );
}
