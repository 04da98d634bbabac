import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import type { MapTab } from './use-map-tab';

/** On a short screen the buttons continue in a second column. */
export function MapControls({ mapTab }: { mapTab: MapTab }): ReactElement {
  const { t } = useTranslation();
  const { project, selection, isLocating, showPosition } = mapTab;
  // The tools save into the project that the map shows, and Measure snaps to the open parcel.
  const params = { projectId: project?.projectId };
  const measureParams = { ...selection.shape?.reference, ...params };
  return (
    <Column isFlexible gap="sm" justify="flex-end" style={styles.controls}>
      {!project?.isAddingParcels && (
        <>
          <IconButton
            variant="floating"
            label={t('point.add')}
            glyph={MapPinPlus}
            onPress={() => router.push({ pathname: '/point', params })}
          />
          <IconButton
            variant="floating"
            label={t('map.measureByWalking')}
            glyph={Footprints}
            onPress={() => router.push({ pathname: '/walk', params })}
          />
          <IconButton
            variant="floating"
            label={t('measure.title')}
            glyph={Ruler}
            onPress={() => router.push({ pathname: '/measure', params: measureParams })}
          />
        </>
      )}
      <IconButton
        variant="floating"
        label={t('map.locate')}
        glyph={LocateFixed}
        isDisabled={isLocating}
        onPress={showPosition}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { flexWrap: 'wrap-reverse', alignContent: 'flex-start', pointerEvents: 'box-none' },
});
