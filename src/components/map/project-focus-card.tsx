import { router } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFormatters } from '@/application/core/use-preferences';
import type { ParcelAdder } from '@/application/parcel/use-add-parcels';
import { useProjectTotals } from '@/application/project/use-project-totals';
import { useShapeListing } from '@/application/project/use-projects';
import { getParcelKey } from '@/domain/parcel/parcel';
import { groupByLot } from '@/domain/project/lots';
import { joinParts } from '@/domain/report/table';
import { Button } from '@/ui/button';
import { FloatingCard } from '@/ui/floating-card';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LotBadge } from '@/ui/lot-badge';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { LOT_COLORS, SPACING } from '@/ui/tokens';
import type { FocusedProject } from './use-project-focus';

interface ProjectFocusCardProps {
  project: FocusedProject;
  adder: ParcelAdder;
  onClose: () => void;
}

/** The project that the map shows or adds parcels to, with its running total. */
export function ProjectFocusCard({ project, adder, onClose }: ProjectFocusCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatArea } = useFormatters();
  const { projectId, isAddingParcels, name } = project;
  const listing = useShapeListing(projectId);
  const { data: totals, isPlaceholderData } = useProjectTotals(listing);
  const parcelCount = new Set(listing.parcels.map(({ summary }) => getParcelKey(summary))).size;
  const figures = [
    t('common.parcelCount', { count: parcelCount }),
    totals && !isPlaceholderData && formatArea(totals.total.areaM2),
  ];
  const notes = [
    totals?.total.hasOverlap && t('common.overlapNote'),
    totals?.hasSimplifiedOutline && t('common.simplifiedOutline'),
  ].filter(Boolean);
  const rowProps = {
    title: name ?? t('common.loading'),
    description: joinParts(figures),
  };
  const noteText = notes.length > 0 && <Text variant="metadata">{notes.join(' ')}</Text>;
  const lots = groupByLot([...listing.parcels, ...listing.drawings], ({ lot }) => lot).flatMap(
    ({ lot }) => lot ?? [],
  );

  function returnToProject(): void {
    onClose();
    // Back then leads to the project list, from which the user came.
    router.navigate('/projects');
    router.push({ pathname: '/project/[projectId]', params: { projectId } });
  }

  if (!isAddingParcels) {
    return (
      <FloatingCard>
        <ListRow
          {...rowProps}
          glyph={Folder}
          onPress={returnToProject}
          trailing={<IconButton label={t('common.close')} glyph={X} onPress={onClose} />}
        >
          {lots.slice(0, LOT_COLORS.length).map((lot) => (
            <LotBadge key={lot.name} lot={lot} />
          ))}
          {noteText}
        </ListRow>
      </FloatingCard>
    );
  }
  return (
    <FloatingCard>
      <Row style={[styles.hint, { backgroundColor: colors.infoTint }]}>
        {adder.pendingRequest && <ActivityIndicator size={16} color={colors.info} />}
        <Text variant="secondaryStrong" color="info" canShrink>
          {t(adder.pendingRequest ? 'map.findingParcel' : 'map.addParcelsHint')}
        </Text>
      </Row>
      <View aria-live="polite">
        <ListRow
          {...rowProps}
          trailing={
            <Row gap="xs">
              <IconButton
                label={t('common.undo')}
                glyph={Undo2}
                isRepeatable
                isDisabled={!adder.canUndo}
                onPress={adder.undoAddition}
              />
              <Button label={t('common.done')} onPress={returnToProject} />
            </Row>
          }
        >
          {noteText}
        </ListRow>
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
