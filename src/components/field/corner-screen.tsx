import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import { useProjectSaveTarget } from '@/application/project/use-save-target';
import { formatCorner } from '@/domain/geodesy/format-coordinate';
import { findRecordedCorner, listCornerVisits } from '@/domain/navigation/boundary-inspection';
import { describeCorner } from '@/domain/navigation/describe-corner';
import type { CornerRecord } from '@/domain/project/entities';
import { getShapeName } from '@/domain/shape/shape';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { DetailRow } from '@/ui/detail-row';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useDeletionPrompt } from '../project/use-deletion-prompt';
import { NotFoundScreen } from '../shell/not-found-screen';
import { SaveTargetLabel } from '../shell/save-target-label';
import { CornerRecordsRoute, type CornerRecordsProps } from './corner-records-route';
import { CornerStatusBadge } from './corner-status-badge';
import { MeasuredOffset } from './measured-offset';
import { RecordPhoto } from './record-photo';

interface VisitListProps {
  visits: CornerRecord[];
  selectedRecord: CornerRecord;
}

function VisitList({ visits, selectedRecord }: VisitListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <ListGroup title={t('cornerRecord.visits')}>
      {visits.map(({ id, recordedAt, status }) => (
        <ListRow
          key={id}
          title={formatDateTime(recordedAt)}
          isSelected={id === selectedRecord.id}
          onPress={() => router.setParams({ recordId: id })}
        >
          <CornerStatusBadge status={status} />
        </ListRow>
      ))}
    </ListGroup>
  );
}

function RecordDetail({
  shape,
  records,
  record,
}: CornerRecordsProps & { record: CornerRecord }): ReactElement {
  const { t } = useTranslation();
  const { coordDisplay } = usePreferences();
  const { formatDateTime } = useFormatters();
  const target = useProjectSaveTarget(record.projectId);
  const { requestDeletion, confirmationSheet } = useDeletionPrompt();
  const { id, itemId, cornerPosition, markerType, measurement, note, photoId } = record;
  const { corners, epsgCode } = shape.boundary;
  const formerCorner = { ...cornerPosition, number: record.cornerNumber, gridPoint: null };
  const corner = findRecordedCorner(corners, record) ?? formerCorner;
  const visits = listCornerVisits(records, cornerPosition);
  const title = describeCorner(corner, t);
  const date = formatDateTime(record.recordedAt);

  return (
    <Screen
      title={title}
      subtitle={getShapeName(shape)}
      headerActions={
        <IconButton
          label={t('cornerRecord.delete')}
          glyph={Trash2}
          onPress={() => requestDeletion({ id, name: `${title} · ${date}`, closesScreen: true })}
        />
      }
      footer={
        <>
          <SaveTargetLabel target={target} />
          <Button
            label={t('cornerRecord.edit')}
            glyph={Pencil}
            onPress={() =>
              router.push({ pathname: '/corner-record', params: { itemId, recordId: id } })
            }
          />
        </>
      }
    >
      <Card>
        <Row canWrap justify="space-between">
          <Text variant="section">{date}</Text>
          <CornerStatusBadge status={record.status} />
        </Row>
        {note !== '' && <Text selectable>{note}</Text>}
        {markerType && (
          <DetailRow
            label={t('cornerRecord.markerLabel')}
            value={t(`cornerRecord.marker.${markerType}`)}
          />
        )}
        <DetailRow
          label={t('common.corner')}
          value={formatCorner(corner, coordDisplay, epsgCode)}
        />
      </Card>
      {measurement && <MeasuredOffset measurement={measurement} />}
      {photoId && <RecordPhoto photoId={photoId} />}
      {visits.length > 1 && <VisitList visits={visits} selectedRecord={record} />}
      {confirmationSheet}
    </Screen>
  );
}

/** Shows the record `recordId` and the other visits to its corner. It needs no location access. */
export function CornerScreen(): ReactElement {
  const { t } = useTranslation();
  const { recordId } = useLocalSearchParams();
  return (
    <CornerRecordsRoute
      title={t('common.corner')}
      renderScreen={(props) => {
        const record = props.records.find(({ id }) => id === recordId);
        return record ? <RecordDetail {...props} record={record} /> : <NotFoundScreen />;
      }}
    />
  );
}
