import { act, screen, within } from '@testing-library/react-native';
import MapView, { Marker, Polygon, Polyline, UrlTile } from 'react-native-maps';
import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import { convertToLatLng, convertToRegion } from '@/infrastructure/map/native-geometry';

const VIEW_RADIUS_M = 150;

function sendNativeEvent(element, handlerName, nativeEvent) {
  let target = element;
  while (!target.props[handlerName]) {
    target = target.parent;
  }
  return act(async () => target.props[handlerName]({ nativeEvent, stopPropagation() {} }));
}

/** Waits for the topmost map and reports it ready, which mounts its tiles, shapes and markers. */
export async function findReadyMap() {
  const map = (await screen.findAllByTestId('map-view')).at(-1);
  await sendNativeEvent(map, 'onMapReady', {});
  return map;
}

/** Brings `point` into view at the scale of a field, as a user would, and taps it. */
export async function tapMap(point) {
  await panMap(expandBoundingBox([point.lon, point.lat, point.lon, point.lat], VIEW_RADIUS_M));
  await tapMapWithoutPanning(point);
}

export async function tapMapWithoutPanning(point) {
  await sendNativeEvent(await findReadyMap(), 'onPress', { coordinate: convertToLatLng(point) });
}

export async function longPressMap(point) {
  await sendNativeEvent(await findReadyMap(), 'onLongPress', {
    coordinate: convertToLatLng(point),
  });
}

/** Pans and zooms to `[west, south, east, north]`. */
export async function panMap(boundingBox) {
  await sendNativeEvent(await findReadyMap(), 'onRegionChangeComplete', {
    region: convertToRegion(boundingBox),
  });
}

async function findMarker(accessibilityLabel) {
  return within(await findReadyMap()).findByLabelText(accessibilityLabel);
}

export async function tapMarker(accessibilityLabel) {
  await sendNativeEvent(await findMarker(accessibilityLabel), 'onPress', {
    action: 'marker-press',
  });
}

export async function dragMarker(accessibilityLabel, point) {
  await sendNativeEvent(await findMarker(accessibilityLabel), 'onDragEnd', {
    coordinate: convertToLatLng(point),
  });
}

/** The react-native-maps props of the topmost map and its children. Await `findReadyMap` first. */
export function getMapContent() {
  const map = screen.UNSAFE_getAllByType(MapView).at(-1);
  const listProps = (type) => map.findAllByType(type).map((element) => element.props);
  return {
    map: map.props,
    tileLayers: listProps(UrlTile),
    polygons: listProps(Polygon),
    polylines: listProps(Polyline),
    markers: listProps(Marker),
  };
}
