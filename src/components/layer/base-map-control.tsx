import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMapLayers } from '@/application/layer/use-map-layers';
import { baseMapSchema } from '@/domain/map/base-maps';
import { SegmentedControl } from '@/ui/segmented-control';
import { FLOATING_SHADOW, RADII } from '@/ui/tokens';

export function BaseMapControl(): ReactElement {
  const { t } = useTranslation();
  const { baseMap, setBaseMap } = useMapLayers();
  return (
    <View style={styles.floating}>
      <SegmentedControl
        label={t('layers.baseMap')}
        options={baseMapSchema.options.map((value) => ({
          value,
          label: t(`layers.baseMaps.${value}`),
        }))}
        value={baseMap}
        onChange={setBaseMap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { flexShrink: 1, borderRadius: RADII.button, boxShadow: FLOATING_SHADOW },
});
