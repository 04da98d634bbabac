const FIX_PERIOD_MS = 100;

function createEmitter() {
  const listeners = new Set();
  return {
    listeners,
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeLocation(clock) {
  let currentFields = null;
  const createFix = ({ lat, lon, ...fields }) => ({
    lat,
    lon,
    timestampMs: clock.now(),
    accuracyM: 3,
    speedMps: null,
    courseDeg: null,
    receiver: 'phone',
    ...fields,
  });
  const location = {
    access: 'granted',
    /** What the user answers when `access` is `undetermined` and the app prompts. */
    promptAnswer: 'granted',
    promptCount: 0,
    openSettingsCount: 0,
    subscribers: new Set(),
    /** Reports `{lat, lon, accuracyM?}` continuously from now on. Null stops the fixes. */
    setPosition(fields) {
      currentFields = fields;
    },
    /** Delivers one fix to the current subscribers. */
    emitFix: (fields) => location.subscribers.forEach(({ onFix }) => onFix(createFix(fields))),
    getAccess: async () => location.access,
    async requestAccess() {
      if (location.access === 'undetermined') {
        location.promptCount += 1;
        location.access = location.promptAnswer;
      }
      return location.access;
    },
    watchFixes(subscriber) {
      location.subscribers.add(subscriber);
      const timer = setInterval(
        () => currentFields && subscriber.onFix(createFix(currentFields)),
        FIX_PERIOD_MS,
      );
      return () => {
        clearInterval(timer);
        location.subscribers.delete(subscriber);
      };
    },
  };
  return location;
}

/** Fakes of the field ports. No sensor reports anything until a test tells it to. */
export function createTestFieldAdapters({ clock }) {
  const location = createFakeLocation(clock);
  const headings = createEmitter();
  const accelerations = createEmitter();
  const beeper = {
    beepTimesMs: [],
    playerCount: 0,
    createPlayer() {
      beeper.playerCount += 1;
      return {
        playBeep: () => beeper.beepTimesMs.push(clock.now()),
        release: () => (beeper.playerCount -= 1),
      };
    },
  };
  const vibration = { pulseCount: 0, playPulse: () => (vibration.pulseCount += 1) };
  const keepAwake = {
    lockCount: 0,
    acquireLock() {
      keepAwake.lockCount += 1;
      return () => (keepAwake.lockCount -= 1);
    },
  };
  return {
    location,
    openLocationSettings: async () => (location.openSettingsCount += 1),
    compass: {
      subscribers: headings.listeners,
      watchHeading: headings.subscribe,
      emitHeading: (headingDeg) => headings.emit({ timestampMs: clock.now(), headingDeg }),
    },
    accelerometer: {
      subscribers: accelerations.listeners,
      watchAcceleration: accelerations.subscribe,
    },
    beeper,
    vibration,
    keepAwake,
  };
}
