import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFieldTracker } from '@/application/field/use-position-tracker';
import { getCurrentPoint, type PositionEstimate } from '@/domain/positioning/signal-quality';
import { LinkButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { SIZES } from '@/ui/tokens';
import { SignalStatus } from '../field/distance-readout';
import { SignalAdvice } from '../field/signal-advice';
import { PointForm } from './point-form';

/**
 * Adds a point at the user's position. The position is held from the first input, so that stepping
 * back for a photo, or walking on while typing, does not move the point.
 */
export function MeasuredPointForm({ projectId }: { projectId?: string }): ReactElement {
  const { t } = useTranslation();
  const tracker = useFieldTracker();
  const liveEstimate = useStore(tracker, (state) => state.mapEstimate);
  const [hasInput, setHasInput] = useState(false);
  const [heldEstimate, setHeldEstimate] = useState<PositionEstimate | null>(null);
  const hasLivePosition = getCurrentPoint(liveEstimate) !== null;
  if (hasInput && hasLivePosition && !heldEstimate) {
    setHeldEstimate(liveEstimate);
  }
  const estimate = heldEstimate ?? liveEstimate;

  return (
    <PointForm
      projectId={projectId}
      position={getCurrentPoint(estimate)}
      onInput={() => setHasInput(true)}
    >
      <Row canWrap justify="space-between" style={{ minHeight: SIZES.touchTarget, rowGap: 0 }}>
        <SignalStatus position={estimate} />
        {heldEstimate && (
          <LinkButton
            label={t('point.updatePosition')}
            glyph={LocateFixed}
            isDisabled={!hasLivePosition}
            onPress={() => setHeldEstimate(liveEstimate)}
          />
        )}
      </Row>
      {estimate?.signal !== 'good' && <SignalAdvice tracker={tracker} />}
    </PointForm>
  );
}
