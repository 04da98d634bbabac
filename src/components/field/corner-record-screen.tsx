import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatters } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import {
  createCornerRecordSaver,
  createCornerRecordUpdater,
  type CornerVisit,
} from '@/application/field/save-corner-record';
import { latLonSchema } from '@/domain/geometry/geometry-types';
import {
  createCornerMeasurement,
  findRecordedCorner,
  listCornerVisits,
} from '@/domain/navigation/boundary-inspection';
import type { Shape } from '@/domain/shape/shape';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { NotFoundScreen } from '../shell/not-found-screen';
import { CornerRecordForm } from './corner-record-form';
import { CornerRecordsRoute, type CornerRecordsProps } from './corner-records-route';
import { MeasuredOffset } from './measured-offset';

/** `itemId` is required, because a parcel's reference alone does not name a project. */
const visitParamsSchema = z.object({ itemId: z.uuid(), corner: z.coerce.number() });
const positionParamsSchema = z.object({
  lat: z.coerce.number().pipe(latLonSchema.shape.lat),
  lon: z.coerce.number().pipe(latLonSchema.shape.lon),
  accuracyM: z.coerce.number().positive(),
});

function createVisit({ item, boundary }: Shape, params: unknown): CornerVisit | null {
  const cornerNumber = visitParamsSchema.safeParse(params).data?.corner;
  const corner = boundary.corners.find(({ number }) => number === cornerNumber);
  if (!item || !corner) {
    return null;
  }
  const position = positionParamsSchema.safeParse(params).data ?? null;
  return { item, corner, measurement: createCornerMeasurement(corner, position) };
}

/** Opens with the values of the corner's last record. */
function NewVisitForm({ shape, records }: CornerRecordsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const services = useServices();
  const params = useLocalSearchParams();
  // Fixed at mount, because sync can renumber the corners while the form is open.
  const [visit] = useState(() => createVisit(shape, params));
  if (!visit) {
    return <NotFoundScreen />;
  }
  const lastRecord = listCornerVisits(records, visit.corner).at(0);
  return (
    <CornerRecordForm
      shape={shape}
      corner={visit.corner}
      initialRecord={lastRecord}
      createSaver={() => createCornerRecordSaver(services, visit)}
    >
      <Column gap="sm">
        {visit.measurement ? (
          <MeasuredOffset measurement={visit.measurement} />
        ) : (
          <Notice tone="warning" message={t('cornerRecord.noMeasurement')} />
        )}
        {lastRecord && (
          <Notice
            message={t('cornerRecord.previous', { date: formatDateTime(lastRecord.recordedAt) })}
          />
        )}
      </Column>
    </CornerRecordForm>
  );
}

function EditForm({ shape, records }: CornerRecordsProps): ReactElement {
  const services = useServices();
  const { recordId } = useLocalSearchParams();
  // Fixed at mount, so that a deletion on another device does not remove the typed text.
  const [record] = useState(() => records.find(({ id }) => id === recordId));
  if (!record) {
    return <NotFoundScreen />;
  }
  const corner = findRecordedCorner(shape.boundary.corners, record);
  return (
    <CornerRecordForm
      shape={shape}
      corner={corner ?? { number: record.cornerNumber }}
      initialRecord={record}
      createSaver={() => createCornerRecordUpdater(services, record)}
    >
      {record.measurement && <MeasuredOffset measurement={record.measurement} />}
    </CornerRecordForm>
  );
}

/** Records a visit to `corner`, or edits the record `recordId`. */
export function CornerRecordScreen(): ReactElement {
  const { t } = useTranslation();
  const { recordId } = useLocalSearchParams();
  return (
    <CornerRecordsRoute
      title={t('navigator.record')}
      renderScreen={(props) => (recordId ? <EditForm {...props} /> : <NewVisitForm {...props} />)}
    />
  );
}
