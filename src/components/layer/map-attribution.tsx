import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '@/application/core/use-services';
import { useMapLayers } from '@/application/layer/use-map-layers';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { formatCredits, listMapCredits } from '@/domain/tiles/layer-attribution';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { MAP_COLORS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** One line of credits for the layers around `center`. It opens their full notices. */
export function MapAttribution({ center }: { center: LatLon }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { visibleLayers } = useMapLayers();
  return (
    <Touchable
      role="link"
      aria-label={t('licences.title')}
      onPress={() =>
        router.push({ pathname: '/licences', params: { lat: center.lat, lon: center.lon } })
      }
      style={styles.target}
    >
      <Row gap="xs" radius="input" style={styles.background}>
        <Info aria-hidden size={12} color={MAP_COLORS.label} style={styles.icon} />
        <Text variant="metadata" numberOfLines={1} style={styles.text}>
          {formatCredits(listMapCredits(center, visibleLayers, clock.now()))}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'flex-start', justifyContent: 'flex-end', maxWidth: '100%' },
  background: {
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    backgroundColor: MAP_COLORS.scrim,
  },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1, color: MAP_COLORS.label, fontSize: 10 },
});
