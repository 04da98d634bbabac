import { act, waitFor } from '@testing-library/react-native';
import { yieldToEventLoop } from '@/application/core/yield-to-event-loop';
import { createShapeGroups } from '@/components/map/create-shape-groups';
import { computeBoundary } from '@/domain/geometry/boundary';
import { computeGeometryBoundingBox, expandBoundingBox } from '@/domain/geometry/bounding-box';
import { panMap } from '../../support/screens/map-actions';
import { findParcelPanel } from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { signInTestUser } from '../../support/screens/sign-in';
import { createTestProject } from '../../support/screens/test-projects';
import { createTestParcel } from '../../support/test-parcels';

jest.mock('@/components/map/create-shape-groups', () => {
  const actual = jest.requireActual('@/components/map/create-shape-groups');
  return { ...actual, createShapeGroups: jest.fn(actual.createShapeGroups) };
});
jest.mock('@/domain/geometry/boundary', () => {
  const actual = jest.requireActual('@/domain/geometry/boundary');
  return { ...actual, computeBoundary: jest.fn(actual.computeBoundary) };
});

/** Opens a saved parcel offline, so that no land data changes it, and returns a function that pans. */
async function openSavedParcel() {
  const parcel = await createTestParcel();
  let content;
  const { services, openUrl } = await renderApp({
    prepare: async (services) => {
      await signInTestUser(services);
      services.network.setOnline(false);
      content = await createTestProject(services, { parcels: [parcel] });
    },
  });
  await openUrl({ pathname: '/', params: { itemId: content.parcels[0].id } });
  await findParcelPanel(parcel);

  async function panAroundParcel(marginM) {
    await panMap(expandBoundingBox(computeGeometryBoundingBox(parcel.geometry), marginM));
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    await act(yieldToEventLoop);
  }
  await panAroundParcel(100);
  return panAroundParcel;
}

it("keeps the open parcel's boundary during a pan", async () => {
  const panAroundParcel = await openSavedParcel();
  expect(computeBoundary).toHaveBeenCalled();
  computeBoundary.mockClear();

  await panAroundParcel(200);

  expect(computeBoundary).not.toHaveBeenCalled();
});

it('creates the shapes of the map once for a pan, when the saved shapes have loaded', async () => {
  const panAroundParcel = await openSavedParcel();
  createShapeGroups.mockClear();

  await panAroundParcel(200);

  expect(createShapeGroups).toHaveBeenCalledTimes(1);
});
