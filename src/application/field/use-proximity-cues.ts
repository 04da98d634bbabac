import { useEffect, useEffectEvent } from 'react';
import { computeBeepIntervalMs, computePulseIntervalMs } from '@/domain/navigation/proximity-cues';
import type { SignalQuality } from '@/domain/positioning/signal-quality';
import { useServices } from '../core/use-services';
import { repeatCue } from './repeat-cue';
import { useGuidanceSetting } from './use-guidance-setting';
import { useIsScreenActive } from './use-is-screen-active';

/** Beeps and vibrates for a target `distanceM` away. Silent without a current position. */
export function useProximityCues(distanceM?: number, signal?: SignalQuality): void {
  const { beeper, vibration } = useServices();
  const isActive = useIsScreenActive();
  const shouldBeep = useGuidanceSetting('isSoundEnabled').isEnabled && isActive;
  const shouldVibrate = useGuidanceSetting('isVibrationEnabled').isEnabled && isActive;

  const getIntervalMs = useEffectEvent((computeIntervalMs: (distanceM: number) => number | null) =>
    distanceM === undefined || signal === 'stale' ? null : computeIntervalMs(distanceM),
  );

  useEffect(() => {
    if (!shouldBeep) {
      return;
    }
    const player = beeper.createPlayer();
    const stopBeeps = repeatCue(() => getIntervalMs(computeBeepIntervalMs), player.playBeep);
    return () => {
      stopBeeps();
      player.release();
    };
  }, [beeper, shouldBeep]);

  useEffect(() => {
    if (!shouldVibrate) {
      return;
    }
    return repeatCue(() => getIntervalMs(computePulseIntervalMs), vibration.playPulse);
  }, [vibration, shouldVibrate]);
}
