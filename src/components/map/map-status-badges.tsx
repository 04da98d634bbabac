import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/application/core/use-is-online';
import { useRemainingViews } from '@/application/parcel/view-quota';
import { findCountryAtPoint } from '@/domain/country/find-country';
import type { Viewport } from '@/domain/map/viewport';
import type { Parcel } from '@/domain/parcel/parcel';
import { MIN_TILE_ZOOMS } from '@/domain/tiles/tile-layers';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/layout';

interface MapStatusBadgesProps {
  viewport: Viewport;
  openParcel: Parcel | undefined;
}

export function MapStatusBadges({ viewport, openParcel }: MapStatusBadgesProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const remainingViews = useRemainingViews(
    openParcel?.countryCode ?? findCountryAtPoint(viewport.center),
  );
  const areOutlinesVisible = Math.round(viewport.zoom) >= MIN_TILE_ZOOMS.outlines;
  return (
    <Row canWrap gap="xs" justify="center" style={styles.badges}>
      {!isOnline && <Badge tone="warning" label={t('map.offline')} />}
      {isOnline && !openParcel && (
        <Badge tone="info" label={t(areOutlinesVisible ? 'map.tapHint' : 'map.zoomHint')} />
      )}
      {isOnline && remainingViews !== null && (
        <Badge
          tone={remainingViews > 1 ? 'neutral' : 'warning'}
          label={t('map.remainingViews', { count: remainingViews })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { pointerEvents: 'none' } });
