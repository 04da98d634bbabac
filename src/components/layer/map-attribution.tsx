import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMapLayers } from '@/application/layer/use-map-layers';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { getMapAttribution } from '@/domain/tiles/layer-attribution';
import { Text } from '@/ui/text';
import { MAP_COLORS, RADII, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** One line of credits for the layers around `center`. It opens the full list. */
export function MapAttribution({ center }: { center: LatLon }): ReactElement {
  const { t } = useTranslation();
  const { overlays } = useMapLayers();
  return (
    <Touchable
      role="link"
      aria-label={t('licences.title')}
      onPress={() => router.push('/licences')}
      style={styles.target}
    >
      <View style={styles.background}>
        <Text variant="metadata" numberOfLines={1} style={styles.text}>
          {getMapAttribution(center, overlays)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', justifyContent: 'flex-end', maxWidth: '100%' },
  background: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: `${MAP_COLORS.casing}B3`,
  },
  text: { color: MAP_COLORS.label, fontSize: 10 },
});
