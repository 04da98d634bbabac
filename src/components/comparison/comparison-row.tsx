import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/ui/list-row';

export function ComparisonRow({ drawingId }: { drawingId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      glyph={ArrowLeftRight}
      title={t('comparison.title')}
      onPress={() => router.push({ pathname: '/compare', params: { itemId: drawingId } })}
    />
  );
}
