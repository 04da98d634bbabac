import { act } from '@testing-library/react-native';
import { computeBoundary } from '@/domain/geometry/boundary';
import { movePoint } from '@/domain/positioning/local-plane';
import { renderApp } from '../screens/render-app';
import { createTestDevice } from '../screens/test-device';
import { createTestParcel } from '../test-parcels';

const RENDER_PERIOD_MS = 100;

/** Runs the fake timers in steps, so that screens render in between as they do on a device. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += RENDER_PERIOD_MS) {
    await act(() => jest.advanceTimersByTimeAsync(RENDER_PERIOD_MS));
  }
}

/** Opens `pathname` for square S as a guest without a connection, on fake timers. */
export async function openSquareOffline(pathname, { access = 'granted', ring } = {}) {
  const parcel = await createTestParcel({ ring, fetchedAt: Date.now() });
  const { corners } = computeBoundary(parcel);
  const device = createTestDevice();
  device.network.setOnline(false);
  device.location.access = access;
  await renderApp({
    device,
    url: `${pathname}?countryCode=GB&inspireId=${parcel.inspireId}`,
    async prepare(services) {
      await services.viewedParcels.storeParcel(parcel);
      jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    },
  });

  function standNearCorner(cornerNumber, { eastM = 0, northM = 0, accuracyM = 3 } = {}) {
    const point = movePoint(corners[cornerNumber - 1], { eastM, northM });
    device.location.setPosition({ ...point, accuracyM });
  }

  return { device, standNearCorner };
}

afterEach(() => jest.useRealTimers());
