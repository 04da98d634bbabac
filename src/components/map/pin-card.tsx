import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLatLon } from '@/domain/geodesy/format-coordinate';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { FloatingCard } from '@/ui/floating-card';

interface PinCardProps {
  point: LatLon;
  onOpenParcel: () => void;
  onRemove: () => void;
}

export function PinCard({ point, onOpenParcel, onRemove }: PinCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FloatingCard>
      <ListRow
        glyph={MapPin}
        title={t('map.openParcelAtPin')}
        description={formatLatLon(point)}
        onPress={onOpenParcel}
        trailing={<IconButton label={t('map.removePin')} glyph={X} onPress={onRemove} />}
      />
    </FloatingCard>
  );
}
