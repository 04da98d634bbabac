import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { normalizeAngleDeg } from '@/domain/geometry/planar';
import { HeadingSmoother } from '@/domain/positioning/heading-smoother';
import { PositionFilter } from '@/domain/positioning/position-filter';
import type { Fix } from '@/domain/positioning/sensor-samples';
import type { PositionEstimate } from '@/domain/positioning/signal-quality';
import type { CoreAdapters } from '../core/core-services';
import type { ReadonlyStore } from '../core/persisted-store';
import type { FixSubscriber, LocationSource, Unsubscribe } from './field-ports';
import type { FieldAdapters } from './field-services';

const ESTIMATE_PERIOD_MS = 200;
const HEADING_PERIOD_MS = 50;
const RESUBSCRIBE_DELAY_MS = 3000;

export interface TrackingState {
  /** Changes up to five times a second. Null until the first fix. */
  estimate: PositionEstimate | null;
  /** `estimate` as of the newest fix or change of signal, for the native map. */
  mapEstimate: PositionEstimate | null;
  /** Smoothed, in whole degrees. Null without a compass. */
  headingDeg: number | null;
}

export interface TrackingOptions extends Pick<FixSubscriber, 'receiverMode'> {
  usesMotionSensors: boolean;
}

export interface PositionTracker extends ReadonlyStore<TrackingState> {
  /** Runs the sensors until the returned function is called, which also clears the state. */
  startTracking(options: TrackingOptions): Unsubscribe;
  /** Reports the unfiltered fixes that arrive while tracking. */
  subscribeToFixes(onFix: (fix: Fix) => void): Unsubscribe;
}

type TrackerPorts = Pick<CoreAdapters, 'clock'> &
  Pick<FieldAdapters, 'location' | 'compass' | 'accelerometer'>;

const IDLE_STATE: TrackingState = { estimate: null, mapEstimate: null, headingDeg: null };

function watchFixesWithRetry(
  location: LocationSource,
  subscriber: Omit<FixSubscriber, 'onInterrupted'>,
): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = location.watchFixes({ ...subscriber, onInterrupted: scheduleRetry });

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      unsubscribe();
      unsubscribe = location.watchFixes({ ...subscriber, onInterrupted: scheduleRetry });
    }, RESUBSCRIBE_DELAY_MS);
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

export function createPositionTracker(ports: TrackerPorts): PositionTracker {
  const { clock, location, compass, accelerometer } = ports;
  const { setState, ...store } = createStore(() => IDLE_STATE);
  const fixListeners = new Set<(fix: Fix) => void>();

  function publishEstimate(filter: PositionFilter, hasNewFix: boolean): void {
    const state = store.getState();
    const estimate = filter.estimatePosition(clock.now());
    if (!shallow(estimate, state.estimate)) {
      setState({ estimate });
    }
    const isMapDue = hasNewFix || estimate?.signal !== state.mapEstimate?.signal;
    if (isMapDue && !shallow(estimate, state.mapEstimate)) {
      setState({ mapEstimate: estimate });
    }
  }

  function trackFixes(filter: PositionFilter, { receiverMode }: TrackingOptions): Unsubscribe {
    const timer = setInterval(() => publishEstimate(filter, false), ESTIMATE_PERIOD_MS);
    const stopFixes = watchFixesWithRetry(location, {
      receiverMode,
      onFix: (fix) => {
        filter.addFix(fix);
        publishEstimate(filter, true);
        fixListeners.forEach((onFix) => onFix(fix));
      },
    });
    return () => {
      clearInterval(timer);
      stopFixes();
    };
  }

  function trackMotion(filter: PositionFilter): Unsubscribe {
    const smoother = new HeadingSmoother();
    const timer = setInterval(() => {
      const smoothedDeg = smoother.getHeadingDeg(clock.now());
      const headingDeg = smoothedDeg === null ? null : normalizeAngleDeg(Math.round(smoothedDeg));
      if (headingDeg !== store.getState().headingDeg) {
        setState({ headingDeg });
      }
    }, HEADING_PERIOD_MS);
    const stopAccelerometer = accelerometer.watchAcceleration((sample) =>
      filter.addAcceleration(sample),
    );
    const stopCompass = compass.watchHeading((sample) => {
      filter.addHeading(sample);
      smoother.addSample(sample);
    });
    return () => {
      clearInterval(timer);
      stopAccelerometer();
      stopCompass();
    };
  }

  return {
    ...store,
    startTracking(options) {
      const filter = new PositionFilter();
      const stopFixes = trackFixes(filter, options);
      const stopMotion = options.usesMotionSensors ? trackMotion(filter) : undefined;
      return () => {
        stopFixes();
        stopMotion?.();
        setState(IDLE_STATE);
      };
    },
    subscribeToFixes(onFix) {
      fixListeners.add(onFix);
      return () => void fixListeners.delete(onFix);
    },
  };
}
