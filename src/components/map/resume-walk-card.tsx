import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/application/core/use-services';
import { ListRow } from '@/ui/list-row';
import { FloatingCard } from '@/ui/floating-card';

/** Shown while Walk Measure has corners that are not saved to a project. */
export function ResumeWalkCard(): ReactElement | null {
  const { t } = useTranslation();
  const cornerCount = useStore(useServices().walk, ({ points }) => points.length);
  if (cornerCount === 0) {
    return null;
  }
  return (
    <FloatingCard>
      <ListRow
        glyph={Footprints}
        title={t('map.resumeWalk')}
        description={t('common.cornerCount', { count: cornerCount })}
        onPress={() => router.push('/walk')}
      />
    </FloatingCard>
  );
}
