import Expand from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showProjectOnMap } from '@/application/map/map-link';
import { usePlanShapes } from '@/application/project/use-plan-shapes';
import { numberParcels } from '@/domain/records/area-items';
import type { ProjectListing } from '@/domain/records/project-listing';
import { Icon } from '@/ui/icon';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { PlanView } from '../plan/plan-view';

/** Leaves room for four rows and their lot headings on a 390 × 844 phone. */
const HEIGHT = 132;
/** More numbers than this would cover so small a plan. The map labels every parcel. */
const MAX_LABEL_COUNT = 15;

export function ProjectPlan({ listing }: { listing: ProjectListing }): ReactElement {
  const { t } = useTranslation();
  const { parcels, drawings } = usePlanShapes([...listing.parcels, ...listing.drawings], HEIGHT);
  const parcelNumbers = parcels.length <= MAX_LABEL_COUNT ? numberParcels(listing.parcels) : {};
  return (
    <Touchable
      aria-label={t('projectDetail.showOnMap')}
      onPress={() => showProjectOnMap(listing.project.id)}
      style={styles.plan}
    >
      <PlanView
        isCompact
        height={HEIGHT}
        parcels={parcels.map((parcel) => ({
          ...parcel,
          label: parcelNumbers[parcel.id]?.toString(),
        }))}
        drawings={drawings}
      />
      <View style={styles.hint}>
        <Icon glyph={Expand} color="info" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plan: { flex: 1 },
  hint: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
