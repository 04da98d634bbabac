import { router } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormatters } from '@/application/core/use-preferences';
import type { ProjectListing } from '@/domain/records/project-listing';
import { computeTotalAreaM2 } from '@/domain/records/project-summary';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Readout } from '@/ui/readout';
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

export function ProjectOverview({ listing }: { listing: ProjectListing }): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatNumber } = useFormatters();
  const { project, parcels, drawings } = listing;
  const hasShapes = parcels.length + drawings.length > 0;
  const totalAreaM2 = computeTotalAreaM2(parcels.map(({ summary }) => summary));
  return (
    <Column gap="sm" style={styles.overview}>
      <StorageNotices />
      {hasShapes && <ProjectPlan listing={listing} />}
      <Row canWrap>
        <Readout label={t('common.totalArea')} value={formatArea(totalAreaM2)} />
        <Readout label={t('common.parcels')} value={formatNumber(parcels.length)} />
      </Row>
      <ProjectShortcuts projectId={project.id} />
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  shortcuts: { marginHorizontal: -SPACING.md },
  shortcut: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
});
