import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Milestone from 'lucide-react-native/icons/milestone';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import {
  cornerFindingSchema,
  createCornerRecordSaver,
  type CornerFinding,
  type CornerVisit,
} from '@/application/field/save-corner-record';
import { useBoundaryInspection } from '@/application/field/use-boundary-inspection';
import { LIMITS } from '@/domain/limits';
import type { Shape } from '@/domain/shape/shape';
import { countDistanceDecimals, formatAccuracy } from '@/domain/positioning/format-uncertainty';
import type { CornerRecord } from '@/domain/project/entities';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { FormTextField } from '@/ui/form-text-field';
import { ListGroup } from '@/ui/list-group';
import { Notice } from '@/ui/notice';
import { Readout } from '@/ui/readout';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { SegmentedControl } from '@/ui/segmented-control';
import { SelectRow } from '@/ui/select-row';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { DiscardGuard } from '../shell/discard-guard';
import { CornerPhotoField } from './corner-photo-field';

const STATUSES = cornerFindingSchema.shape.status.options;
const MARKER_OPTIONS = ['none', ...cornerFindingSchema.shape.markerType.unwrap().options] as const;
const DEFAULT_FINDING: CornerFinding = {
  status: 'found',
  markerType: null,
  note: '',
  photoUri: null,
};

function MeasuredOffset({ measurement }: Pick<CornerRecord, 'measurement'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (!measurement) {
    return <Notice tone="warning" message={t('cornerRecord.noMeasurement')} />;
  }
  return (
    <Row>
      <Readout
        label={t('cornerRecord.offset')}
        value={formatters.formatLength(measurement.offsetM, countDistanceDecimals(measurement))}
      />
      <Readout
        label={t('common.accuracy')}
        value={formatAccuracy(measurement.accuracyM, formatters)}
      />
    </Row>
  );
}

function PreviousRecord({ record }: { record: CornerRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const details = [
    t(`cornerRecord.status.${record.status}`),
    record.markerType && t(`cornerRecord.marker.${record.markerType}`),
    record.note,
  ];
  return (
    <Notice
      title={t('cornerRecord.previous', { date: formatDateTime(record.recordedAt) })}
      message={details.filter(Boolean).join(' · ')}
    />
  );
}

interface CornerRecordFormProps {
  shape: Shape;
  visit: CornerVisit;
}

export function CornerRecordForm({ shape, visit }: CornerRecordFormProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { number } = visit.corner;
  const previousRecord = useBoundaryInspection(shape).recordsByCorner.get(number);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(cornerFindingSchema),
    defaultValues: DEFAULT_FINDING,
  });
  const { field: status } = useController({ control, name: 'status' });
  const { field: markerType } = useController({ control, name: 'markerType' });
  const [saveRecord] = useState(() => createCornerRecordSaver(services, visit));
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: saveRecord,
    onSuccess: () => showToast('success', t('cornerRecord.saved', { number })),
  });

  useEffect(() => {
    if (isSuccess) {
      closeScreen();
    }
  }, [isSuccess]);

  return (
    <Screen
      title={t('common.cornerNumber', { number })}
      subtitle={shape.title}
      footer={
        <Button
          isLarge
          label={t('common.save')}
          isBusy={isPending || isSuccess}
          onPress={handleSubmit((finding) => mutate(finding))}
        />
      }
    >
      <MeasuredOffset measurement={visit.measurement} />
      <Column gap="xs">
        <Text variant="secondaryStrong" color="textSecondary">
          {t('cornerRecord.statusLabel')}
        </Text>
        <SegmentedControl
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
        invalidMessage={t('cornerRecord.noteTooLong', { limit: LIMITS.noteLength })}
        multiline
      />
      <CornerPhotoField control={control} />
      {previousRecord && <PreviousRecord record={previousRecord} />}
      <DiscardGuard
        hasUnsavedChanges={formState.isDirty && !isSuccess}
        title={t('cornerRecord.discardTitle')}
        message={t('cornerRecord.discardMessage')}
      />
    </Screen>
  );
}
