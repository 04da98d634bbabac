import Car from 'lucide-react-native/icons/car';
import Download from 'lucide-react-native/icons/download';
import FileOutput from 'lucide-react-native/icons/file-output';
import Route from 'lucide-react-native/icons/route';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanUseFeature } from '@/application/account/use-can-use-feature';
import { useOpenNavigationApp } from '@/application/map/use-open-navigation-app';
import { Badge } from '@/ui/badge';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import type { ShapeTabProps } from './shape-tab-props';

interface ShapeActionListProps extends Pick<ShapeTabProps, 'shape' | 'onNavigate'> {
  /** Defaults to opening Export for `shape`. */
  onExport?: () => void;
  /** Further rows. */
  children?: ReactNode;
}

/** The secondary actions of a parcel or drawing. */
export function ShapeActionList({
  shape,
  onNavigate,
  onExport,
  children,
}: ShapeActionListProps): ReactElement {
  const { t } = useTranslation();
  const canDownload = useCanUseFeature('offline-maps');
  const openNavigationApp = useOpenNavigationApp();
  const params = shape.reference;
  return (
    <ListGroup>
      {shape.boundary.sides.length > 0 && (
        <ListRow
          glyph={Route}
          title={t('shape.followBoundary')}
          onPress={() => onNavigate({ pathname: '/boundary-line', params })}
        />
      )}
      <ListRow
        glyph={Car}
        title={t('shape.openInNavigationApp')}
        onPress={() => openNavigationApp(shape)}
      />
      {shape.parcel && (
        <ListRow
          glyph={Download}
          title={t('shape.downloadOffline')}
          trailing={canDownload ? undefined : <Badge tone="info" label={t('common.pro')} />}
          onPress={() => onNavigate({ pathname: '/download', params })}
        />
      )}
      <ListRow
        glyph={FileOutput}
        title={t('shape.export')}
        onPress={onExport ?? (() => onNavigate({ pathname: '/export', params }))}
      />
      {shape.outline && (
        <ListRow
          glyph={Scissors}
          title={t('shape.split')}
          onPress={() => onNavigate({ pathname: '/split', params })}
        />
      )}
      {children}
    </ListGroup>
  );
}
