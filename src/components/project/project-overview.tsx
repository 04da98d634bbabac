import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormatters } from '@/application/core/use-preferences';
import type { TotalArea } from '@/domain/geometry/compute-total-area';
import { groupAreaItems } from '@/domain/records/area-items';
import type { ProjectListing } from '@/domain/records/project-listing';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ProjectPlan } from './project-plan';
import { StorageNotices } from './storage-notices';

const SHORTCUTS = [
  { pathname: '/export', labelKey: 'projectDetail.export', glyph: FileUp },
  { pathname: '/share', labelKey: 'projectDetail.shareLink', glyph: Link },
  { pathname: '/email-report', labelKey: 'projectDetail.emailReport', glyph: Mail },
  { pathname: '/download', labelKey: 'projectDetail.download', glyph: CloudDownload },
] as const;

/** Four fit a 320-point phone. Larger text wraps them onto a second row. */
const MIN_SHORTCUT_WIDTH = 75;

function ProjectShortcuts({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Row canWrap gap="none" align="flex-start" style={styles.shortcuts}>
      {SHORTCUTS.map(({ pathname, labelKey, glyph }) => (
        <Touchable
          key={pathname}
          aria-label={t(labelKey)}
          onPress={() => router.navigate({ pathname, params: { projectId } })}
          style={[styles.shortcut, { flexBasis: MIN_SHORTCUT_WIDTH * fontScale }]}
        >
          <Icon glyph={glyph} color="info" />
          <Text variant="metadata" color="info" isCentered>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

interface ProjectOverviewProps {
  listing: ProjectListing;
  /** Undefined while it is computed. */
  total?: TotalArea;
}

function ProjectTotal({ listing, total }: ProjectOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  return (
    <Column accessible gap="xs" style={styles.total}>
      <Text variant="label">{t('common.totalArea')}</Text>
      <Text variant="readout" isNumeric numberOfLines={1} adjustsFontSizeToFit>
        {total ? formatArea(total.areaM2) : '…'}
      </Text>
      <Text variant="secondary">{t('common.parcelCount', { count: listing.parcels.length })}</Text>
      {total?.hasOverlap && (
        <Text variant="metadata" color="textSecondary">
          {t('common.overlapNote')}
        </Text>
      )}
    </Column>
  );
}

export function ProjectOverview({ listing, total }: ProjectOverviewProps): ReactElement {
  const hasShapes = listing.parcels.length + listing.drawings.length > 0;
  return (
    <Column gap="sm" style={styles.overview}>
      <StorageNotices />
      {hasShapes && (
        <Row gap="md">
          <ProjectPlan listing={listing} />
          {groupAreaItems(listing).length > 0 && <ProjectTotal listing={listing} total={total} />}
        </Row>
      )}
      <ProjectShortcuts projectId={listing.project.id} />
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  total: { width: 128 },
  shortcuts: { marginHorizontal: -SPACING.md },
  shortcut: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
});
