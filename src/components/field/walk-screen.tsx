import { useLocalSearchParams } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useWalkEntry, type WalkEntry } from '@/application/field/use-walk';
import { useProjectSaveTarget } from '@/application/project/use-save-target';
import { EMPTY_WALK, type Walk } from '@/domain/navigation/walk';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { NotFoundScreen } from '../shell/not-found-screen';
import { LocationGate } from './location-gate';
import { WalkRecorder } from './walk-recorder';
import { WalkReview } from './walk-review';

const paramsSchema = z.object({ projectId: z.uuid().optional() });

/** Starts or resumes the walk of `projectId`, or the one that has no project yet. */
export function WalkScreen(): ReactElement {
  const { t } = useTranslation();
  const params = paramsSchema.safeParse(useLocalSearchParams());
  const projectId = params.data?.projectId ?? null;
  const entry = useWalkEntry(projectId);
  const target = useProjectSaveTarget(projectId);
  const { points } = entry?.draft ?? EMPTY_WALK;
  const hasCorners = points.length > 0;
  const [hasStarted, setHasStarted] = useState(hasCorners);
  // A copy, because saving removes the stored walk while the review is still on screen.
  const [finishedEntry, setFinishedEntry] = useState<WalkEntry>();

  function finishWalk(changes?: Partial<Walk>): void {
    setFinishedEntry(entry && { ...entry, draft: { ...entry.draft, ...changes } });
  }

  if (!params.success) {
    return <NotFoundScreen />;
  }
  if (finishedEntry) {
    return (
      <WalkReview
        entry={finishedEntry}
        target={target}
        onResume={() => setFinishedEntry(undefined)}
      />
    );
  }
  return (
    <LocationGate
      title={t('walk.title')}
      footer={
        hasCorners && (
          <Button variant="secondary" label={t('walk.reviewTitle')} onPress={finishWalk} />
        )
      }
    >
      {hasStarted ? (
        <WalkRecorder
          projectId={projectId}
          projectName={target.projectName}
          points={points}
          onFinish={finishWalk}
          onCloseOutline={() => finishWalk({ closed: true })}
        />
      ) : (
        <Screen
          title={t('walk.title')}
          subtitle={target.projectName}
          headerActions={<GuideButton article="measuring" />}
          footer={<Button isLarge label={t('walk.start')} onPress={() => setHasStarted(true)} />}
        >
          <EmptyState
            glyph={Footprints}
            title={t('walk.introTitle')}
            message={t('walk.introMessage')}
          />
        </Screen>
      )}
    </LocationGate>
  );
}
