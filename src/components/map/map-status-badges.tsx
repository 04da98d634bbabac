import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeviceSettings } from '@/application/core/use-device-settings';
import { useIsOnline } from '@/application/core/use-is-online';
import { useRemainingViews } from '@/application/parcel/view-quota';
import { findCountryAtPoint } from '@/domain/country/find-country';
import { areOutlinesVisible } from '@/domain/map/outline-zoom';
import type { Viewport } from '@/domain/map/viewport';
import type { Parcel } from '@/domain/parcel/parcel';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/layout';

interface MapStatusBadgesProps {
  viewport: Viewport;
  openParcel: Parcel | undefined;
  areSavedShapesPartial: boolean;
}

export function MapStatusBadges({
  viewport,
  openParcel,
  areSavedShapesPartial,
}: MapStatusBadgesProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasOpenedParcel } = useDeviceSettings();
  const remainingViews = useRemainingViews(
    openParcel?.countryCode ?? findCountryAtPoint(viewport.center),
  );
  const isChoosingParcel = isOnline && !openParcel;
  const hasOutlines = areOutlinesVisible(viewport.zoom);
  return (
    <Row canWrap gap="xs" style={styles.badges}>
      {!isOnline && <Badge tone="warning" label={t('map.offline')} />}
      {isChoosingParcel && !hasOutlines && <Badge tone="info" label={t('map.zoomHint')} />}
      {isChoosingParcel && hasOutlines && !hasOpenedParcel && (
        <Badge tone="info" label={t('map.tapHint')} />
      )}
      {areSavedShapesPartial && <Badge tone="info" label={t('map.zoomForSaved')} />}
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
