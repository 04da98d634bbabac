import LandPlot from 'lucide-react-native/icons/land-plot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state';

export function NoShapesState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      glyph={LandPlot}
      title={t('export.emptyTitle')}
      message={t('errors.report-empty')}
    />
  );
}
