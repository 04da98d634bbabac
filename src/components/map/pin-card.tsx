import { router } from 'expo-router';
import MapPinGlyph from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapPin } from '@/application/map/map-link';
import { useCoordinateText } from '@/application/map/use-coordinate-text';
import type { ParcelRequest } from '@/application/parcel/open-parcel';
import { FloatingCard } from '@/ui/floating-card';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

interface PinCardProps {
  pin: MapPin;
  onRequestParcel: (request: ParcelRequest) => void;
  onRemove: () => void;
}

export function PinCard({
  pin: { point, label, request },
  onRequestParcel,
  onRemove,
}: PinCardProps): ReactElement {
  const { t } = useTranslation();
  const coordinateText = useCoordinateText(point);
  const removeButton = <IconButton label={t('map.removePin')} glyph={X} onPress={onRemove} />;
  return (
    <FloatingCard>
      {request ? (
        <ListRow
          title={t('map.openParcelAtPin')}
          description={label ?? coordinateText}
          onPress={() => onRequestParcel(request)}
          trailing={
            <Row gap="none">
              <IconButton
                label={t('map.savePinAsPoint')}
                glyph={MapPinPlus}
                onPress={() => router.push({ pathname: '/point', params: point })}
              />
              {removeButton}
            </Row>
          }
        />
      ) : (
        <ListRow
          glyph={MapPinGlyph}
          title={label ?? coordinateText}
          description={t('map.approximateHint')}
          trailing={removeButton}
        />
      )}
    </FloatingCard>
  );
}
