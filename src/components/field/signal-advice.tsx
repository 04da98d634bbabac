import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PositionTracker } from '@/application/field/position-tracker';
import { Text } from '@/ui/text';

/** What to do about a missing, weak or lost signal. Empty while the signal is good. */
export function SignalAdvice({ tracker }: { tracker: PositionTracker }): ReactElement | null {
  const { t } = useTranslation();
  const isSignalGood = useStore(tracker, ({ estimate }) => estimate?.signal === 'good');
  return isSignalGood ? null : (
    <Text variant="secondaryStrong" color="warning" isCentered>
      {t('gpsSignal.advice')}
    </Text>
  );
}
