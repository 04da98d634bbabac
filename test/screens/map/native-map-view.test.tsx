import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, View } from 'react-native';
import MapView, { Polygon, Polyline, UrlTile } from 'react-native-maps';
import { createMapAdapters } from '@/infrastructure/map/create-map-adapters';
import { NativeMapView } from '@/infrastructure/map/native-map-view';
import { findReadyMap, getMapContent, panMap } from '../../support/screens/map-actions';

const ONLINE_LAYER = {
  id: 'imagery',
  urlTemplate: 'https://tiles.test/{z}/{x}/{y}',
  tileSizePx: 256,
  maxNativeZoom: 19,
};
const OFFLINE_LAYER = {
  ...ONLINE_LAYER,
  id: 'pack',
  offlineDirectoryUri: 'file:///data/My%20App/tiles/',
};
const RING = [
  [0, 51],
  [1, 51],
  [1, 52],
  [0, 51],
];
const STROKE = { strokeColor: '#FFFFFF', strokeWidth: 2 };
const POLYGON = { ...STROKE, kind: 'polygon', id: 'parcel', rings: [RING], fillColor: '#000000' };
const LINE = { ...STROKE, kind: 'line', id: 'side', positions: RING };

/** Resolves to a function that renders again with changed props. */
async function renderMapView(overrides = {}) {
  const props = {
    cameraBounds: [0, 51, 1, 52],
    cameraKey: 'initial',
    isTilted: false,
    isFocused: true,
    tileLayers: [OFFLINE_LAYER, ONLINE_LAYER],
    shapeGroups: [[POLYGON], [LINE]],
    markers: [],
    onPress: () => undefined,
    onBoundsChange: () => undefined,
    ...overrides,
  };
  const view = render(<NativeMapView {...props} />);
  await findReadyMap();
  return (changes) => view.rerender(<NativeMapView {...props} {...changes} />);
}

function isRemountedBy(componentType, update) {
  const instance = screen.UNSAFE_getAllByType(componentType)[0].instance;
  update();
  return screen.UNSAFE_getAllByType(componentType)[0].instance !== instance;
}

afterEach(() => jest.restoreAllMocks());

describe('tiles', () => {
  test('reads a pack in offline mode from a decoded path without a trailing slash', async () => {
    await renderMapView();

    expect(getMapContent().tileLayers[0]).toMatchObject({
      offlineMode: true,
      tileCachePath: '/data/My App/tiles',
    });
  });

  test('gives an online layer neither a cache path nor a minimum zoom', async () => {
    await renderMapView();

    const { tileCachePath, minimumZ } = getMapContent().tileLayers[1];
    expect([tileCachePath, minimumZ]).toEqual([undefined, undefined]);
  });

  test('enlarges the last zoom of every layer up to zoom 24', async () => {
    await renderMapView();

    const expectedLayer = { tileSize: 256, maximumNativeZ: 19, maximumZ: 24 };
    expect(getMapContent().tileLayers).toMatchObject([expectedLayer, expectedLayer]);
  });

  test('stacks layers below zIndex 0 and replaces the base map with the bottom one', async () => {
    await renderMapView();

    expect(getMapContent().tileLayers).toMatchObject([
      { zIndex: -100, shouldReplaceMapContent: true },
      { zIndex: -99, shouldReplaceMapContent: false },
    ]);
  });

  test('keeps a pack layer mounted when the online layers go', async () => {
    const update = await renderMapView();

    expect(isRemountedBy(UrlTile, () => update({ tileLayers: [OFFLINE_LAYER] }))).toBe(false);
  });

  test('remounts an online layer above a pack layer that appears', async () => {
    const update = await renderMapView({ tileLayers: [ONLINE_LAYER] });
    const { instance } = screen.UNSAFE_getByType(UrlTile);

    update({ tileLayers: [OFFLINE_LAYER, ONLINE_LAYER] });

    expect(screen.UNSAFE_getAllByType(UrlTile)[1].instance === instance).toBe(false);
  });

  test('uses street tiles of scale 3 only on a 3x iPhone', () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    expect(createMapAdapters().streetTileScale).toBe({ ios: 3, android: 2 }[Platform.OS]);
  });

  test('turns the base map off only on Android', async () => {
    await renderMapView();

    expect(getMapContent().map.mapType).toBe({ ios: 'standard', android: 'none' }[Platform.OS]);
  });
});

describe('shapes', () => {
  test('remounts shapes above a changed layer set', async () => {
    const update = await renderMapView();

    expect(isRemountedBy(Polygon, () => update({ tileLayers: [ONLINE_LAYER] }))).toBe(true);
  });

  test.each([
    ['the shape', Polygon],
    ['the shapes above it', Polyline],
  ])('a changed style remounts %s', async (_description, componentType) => {
    const update = await renderMapView();
    const shapeGroups = [[{ ...POLYGON, strokeWidth: 5 }], [LINE]];

    expect(isRemountedBy(componentType, () => update({ shapeGroups }))).toBe(true);
  });

  test('keeps an equal shape mounted', async () => {
    const update = await renderMapView();

    expect(isRemountedBy(Polygon, () => update({ shapeGroups: [[{ ...POLYGON }], []] }))).toBe(
      false,
    );
  });
});

test('gives a marker a higher zIndex than every shape', async () => {
  const marker = { id: 'pin', point: { lat: 51, lon: 0 }, width: 9, height: 9, content: <View /> };
  await renderMapView({ markers: [marker] });

  const { markers, polylines } = getMapContent();
  expect(markers[0].zIndex).toBeGreaterThan(polylines[0].zIndex);
});

test('unmounts an unfocused map only on Android', async () => {
  const update = await renderMapView();

  update({ isFocused: false });

  expect(screen.UNSAFE_queryAllByType(MapView).length).toBe({ ios: 1, android: 0 }[Platform.OS]);
});

describe('camera', () => {
  test('moves by region, and only when the camera key changes', async () => {
    const update = await renderMapView();
    const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');

    update({ cameraBounds: [5, 45, 6, 46] });
    update({ cameraBounds: [2, 48, 4, 49], cameraKey: 'moved' });

    expect(animateToRegion.mock.calls.map(([region]) => region)).toEqual([
      { latitude: 48.5, longitude: 3, latitudeDelta: 1, longitudeDelta: 2 },
    ]);
  });

  test('restores the tilt once after a move', async () => {
    await renderMapView({ isTilted: true });
    const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');

    await panMap([0, 51, 1, 52]);
    await panMap([0, 51, 1, 53]);

    expect(animateCamera.mock.calls.map(([camera]) => camera)).toEqual([{ pitch: 50 }]);
  });
});

test.each(['marker-press', 'polygon-press'])('ignores a bubbled %s event', async (action) => {
  const onPress = jest.fn();
  await renderMapView({ onPress });

  fireEvent(await findReadyMap(), 'press', {
    nativeEvent: { action, coordinate: { latitude: 51, longitude: 0 } },
  });

  expect(onPress).not.toHaveBeenCalled();
});
