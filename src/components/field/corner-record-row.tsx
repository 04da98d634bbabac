import type { Href } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import { useBoundaryInspection } from '@/application/field/use-boundary-inspection';
import type { CornerRecord } from '@/domain/project/entities';
import type { Shape } from '@/domain/shape/shape';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { CornerStatusBadge } from './corner-status-badge';

interface RecordListProps {
  shape: Shape;
  onNavigate: (href: Href) => void;
}

/** Opens the screen of `record`. */
export function CornerRecordRow({
  shape,
  record,
  onNavigate,
}: RecordListProps & { record: CornerRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      glyph={ClipboardList}
      title={t('cornerRecord.previous', { date: formatDate(record.recordedAt) })}
      onPress={() =>
        onNavigate({ pathname: '/corner', params: { ...shape.reference, recordId: record.id } })
      }
    >
      <CornerStatusBadge status={record.status} />
    </ListRow>
  );
}

/** The records of corners that an edit or a new snapshot has removed. */
export function FormerCornerRecords(props: RecordListProps): ReactElement | null {
  const { t } = useTranslation();
  const entries = useBoundaryInspection(props.shape).entries.filter(({ corner }) => !corner);
  if (entries.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('cornerRecord.formerCorners')}>
      {entries.map(({ record }) => (
        <CornerRecordRow key={record.id} {...props} record={record} />
      ))}
    </ListGroup>
  );
}
