import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnfinishedWalk } from '@/application/field/use-walk';
import { useProjectSaveTarget } from '@/application/project/use-save-target';
import { joinParts } from '@/domain/report/table';
import { FloatingCard } from '@/ui/floating-card';
import { ListRow } from '@/ui/list-row';

/** Shown while Walk Measure has corners that are not saved to a project. */
export function ResumeWalkCard(): ReactElement | null {
  const { t } = useTranslation();
  const entry = useUnfinishedWalk();
  const { projectName } = useProjectSaveTarget(entry?.projectId ?? null);
  if (!entry) {
    return null;
  }
  const details = [t('common.cornerCount', { count: entry.draft.points.length }), projectName];
  return (
    <FloatingCard>
      <ListRow
        glyph={Footprints}
        title={t('map.resumeWalk')}
        description={joinParts(details)}
        onPress={() =>
          router.push({ pathname: '/walk', params: { projectId: entry.projectId ?? undefined } })
        }
      />
    </FloatingCard>
  );
}
