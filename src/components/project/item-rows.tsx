import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import { shareAttachment } from '@/application/project/share-attachment';
import { useAttachmentFile } from '@/application/project/use-attachment-file';
import { useProjectQuery } from '@/application/project/use-project-query';
import { joinParts } from '@/domain/report/table';
import { getParcelTitle } from '@/domain/shape/shape';
import type { Attachment, Note } from '@/domain/project/entities';
import type { RecordOf } from '@/domain/records/records';
import { Badge } from '@/ui/badge';
import type { Glyph } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { Divider } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { LotBadge } from '@/ui/lot-badge';
import { NumberBadge } from '@/ui/number-badge';
import { SPACING } from '@/ui/tokens';
import { AttachmentBadge } from './attachment-badge';
import { getNoteTitle, getRecordGlyph, getRecordTitle, RECORD_GLYPHS } from './record-titles';
import { RefusalBadge } from './refusal-badge';
import type { ItemMenuTarget } from './use-item-menu';

interface RowProps<Item> {
  item: Item;
  onOpenMenu: (target: ItemMenuTarget) => void;
}

interface ItemRowProps extends RowProps<{ id: string }> {
  title: string;
  description: string;
  isShape?: boolean;
  glyph?: Glyph;
  leading?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

function ItemRow({
  item: { id },
  onOpenMenu,
  isShape,
  children,
  ...rowProps
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const name = rowProps.title;
  return (
    <>
      <Column background="surface" style={styles.row}>
        <ListRow
          {...rowProps}
          trailing={
            <IconButton
              label={t('projectDetail.itemActions', { name })}
              glyph={EllipsisVertical}
              onPress={() => onOpenMenu({ id, name, isShape })}
            />
          }
        >
          {children}
          <RefusalBadge recordId={id} />
        </ListRow>
      </Column>
      <Divider />
    </>
  );
}

interface ParcelRowProps extends RowProps<RecordOf<'parcel'>> {
  /** The parcel's label on the project's plan. */
  number: number;
  isDuplicate: boolean;
}

export function ParcelRow({ number, isDuplicate, ...props }: ParcelRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { id, name, summary } = props.item;
  const details = [name ? getParcelTitle(summary) : summary.locality, formatArea(summary.areaM2)];
  return (
    <ItemRow
      {...props}
      leading={<NumberBadge value={number} />}
      isShape
      title={getRecordTitle(t, props.item)}
      description={joinParts(details)}
      onPress={() => router.dismissTo({ pathname: '/', params: { itemId: id } })}
    >
      {isDuplicate && <Badge tone="warning" label={t('projectDetail.duplicateParcel')} />}
    </ItemRow>
  );
}

interface DrawingRowProps extends RowProps<RecordOf<'drawing'>> {
  hasLotBadge?: boolean;
}

export function DrawingRow({ hasLotBadge, ...props }: DrawingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { drawings } = useServices();
  const { id, kind, areaM2, pointType, lot } = props.item;
  const { data: pointCount } = useProjectQuery(
    ['point-count', id],
    async () => (await drawings.getDrawing(id))?.points.length ?? null,
    { enabled: areaM2 === null && !pointType },
  );
  const pointCountText = pointCount ? t('common.pointCount', { count: pointCount }) : null;
  const size = areaM2 === null ? pointCountText : formatArea(areaM2);
  const detail = pointType ? t(`point.types.${pointType}`) : size;
  return (
    <ItemRow
      {...props}
      isShape
      glyph={getRecordGlyph(props.item)}
      title={getRecordTitle(t, props.item)}
      description={joinParts([t(`projectDetail.drawingKind.${kind}`), detail])}
      onPress={() => router.navigate({ pathname: '/drawing', params: { itemId: id } })}
    >
      {hasLotBadge && lot && <LotBadge lot={lot} />}
    </ItemRow>
  );
}

export function NoteRow(props: RowProps<Note>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { id, projectId, text, updatedAt, isConflictCopy } = props.item;
  return (
    <ItemRow
      {...props}
      glyph={RECORD_GLYPHS.note}
      title={getNoteTitle(t, text)}
      description={formatDateTime(updatedAt)}
      onPress={() => router.navigate({ pathname: '/note', params: { projectId, noteId: id } })}
    >
      {isConflictCopy && <Badge tone="warning" label={t('note.conflictCopy')} />}
    </ItemRow>
  );
}

export function DocumentRow(props: RowProps<Attachment>): ReactElement {
  const services = useServices();
  const { formatFileSize, formatDate } = useFormatters();
  const { item } = props;
  const file = useAttachmentFile(item);
  const sharing = useMutation({ mutationFn: () => shareAttachment(services, item) });
  return (
    <ItemRow
      {...props}
      glyph={RECORD_GLYPHS.document}
      title={item.fileName}
      description={`${formatFileSize(item.sizeBytes)} · ${formatDate(item.createdAt)}`}
      onPress={file?.uri && !sharing.isPending ? sharing.mutate : undefined}
    >
      <AttachmentBadge status={file?.status} />
    </ItemRow>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: SPACING.sm } });
