import { useLocalSearchParams } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useWalk } from '@/application/field/use-walk';
import type { Walk } from '@/domain/navigation/walk';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { NotFoundScreen } from '../shell/not-found-screen';
import { LocationGate } from './location-gate';
import { WalkRecorder } from './walk-recorder';
import { WalkReview } from './walk-review';

const paramsSchema = z.object({ projectId: z.uuid().optional() });

function WalkIntro({ onStart }: { onStart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('walk.title')}
      headerActions={<GuideButton article="measuring" />}
      footer={<Button isLarge label={t('walk.start')} onPress={onStart} />}
    >
      <EmptyState
        glyph={Footprints}
        title={t('walk.introTitle')}
        message={t('walk.introMessage')}
      />
    </Screen>
  );
}

/** Starts a walk, or resumes the stored one. */
export function WalkScreen(): ReactElement {
  const { t } = useTranslation();
  const params = paramsSchema.safeParse(useLocalSearchParams());
  const walk = useWalk();
  const hasCorners = walk.points.length > 0;
  const [hasStarted, setHasStarted] = useState(hasCorners);
  // A copy, because saving empties the stored walk while the review is still on screen.
  const [finishedWalk, setFinishedWalk] = useState<Walk | null>(null);
  const finishWalk = (): void => setFinishedWalk(walk);

  if (!params.success) {
    return <NotFoundScreen />;
  }
  if (finishedWalk) {
    return (
      <WalkReview
        walk={finishedWalk}
        projectId={params.data.projectId}
        onResume={() => setFinishedWalk(null)}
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
        <WalkRecorder onFinish={finishWalk} />
      ) : (
        <WalkIntro onStart={() => setHasStarted(true)} />
      )}
    </LocationGate>
  );
}
