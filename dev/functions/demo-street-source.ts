import type { Feature, GeoJsonProperties } from 'geojson';
import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { toLonLatPosition } from '@/domain/geometry/positions';
import type { ServerContext } from '../../functions/src/server-context';
import { composeStreetSource } from '../../functions/src/streets/create-street-source';
import type { VectorTileReader } from '../../functions/src/streets/street-archive';
import type { StreetSource } from '../../functions/src/streets/street-source';
import { loadDemoLandCover } from '../demo/demo-land-cover';
import { DEMO_FARM_NAME, DEMO_PARCELS, DEMO_VILLAGES } from '../demo/demo-locations';
import { loadDemoAddresses, loadDemoStreets } from '../demo/demo-streets';
import type { LandCoverKind } from '../demo/site-layout';
import { createFeature, createVectorTileEncoder, type BasemapLayers } from '../demo/vector-tiles';
import { listCoverGeometries } from './demo-landscape';

const MAX_OVERVIEW_DATA_ZOOM = 10;

function createPointFeature(point: LatLon, properties: GeoJsonProperties): Feature {
  return createFeature({ type: 'Point', coordinates: toLonLatPosition(point) }, properties);
}

async function loadSiteLayers(readGridFile: ReadGridFile): Promise<BasemapLayers> {
  const landCover = await loadDemoLandCover(readGridFile);
  const streets = await loadDemoStreets(readGridFile);
  const addresses = await loadDemoAddresses(readGridFile);
  const listAreas = (coverKind: LandCoverKind, kind: string): Feature[] =>
    listCoverGeometries(landCover, coverKind).map((geometry) => createFeature(geometry, { kind }));
  return {
    roads: streets.map(({ name, roadClass, line }) =>
      createFeature({ type: 'LineString', coordinates: line }, { name, kind_detail: roadClass }),
    ),
    buildings: [
      ...listAreas('building', 'building'),
      ...addresses.map(({ number, point }) =>
        createPointFeature(point, { kind: 'address', addr_housenumber: number }),
      ),
    ],
    landuse: [
      ...listAreas('crop', 'farmland'),
      ...listAreas('ploughed', 'farmland'),
      ...listAreas('pasture', 'meadow'),
      ...listAreas('wood', 'wood'),
    ],
    water: listAreas('water', 'water'),
    places: [
      ...DEMO_VILLAGES.map(({ name, center }) =>
        createPointFeature(center, { name, kind_detail: 'village', min_zoom: 10 }),
      ),
      createPointFeature(DEMO_PARCELS.farmyard.point, {
        name: DEMO_FARM_NAME,
        kind_detail: 'farm',
        min_zoom: 14,
      }),
    ],
  };
}

/** Generates its layers on first use. */
function createLazyReader(loadLayers: () => Promise<BasemapLayers>): VectorTileReader {
  let encoder: Promise<ReturnType<typeof createVectorTileEncoder>> | undefined;
  return async (tile) => {
    encoder ??= loadLayers().then(createVectorTileEncoder);
    return (await encoder)(tile);
  };
}

/** Generated vector tiles, read by the real decoder. */
export function createDemoStreetSource({
  readGridFile,
  assetDirectory,
  logger,
}: Pick<ServerContext, 'readGridFile' | 'assetDirectory' | 'logger'>): StreetSource {
  const readSiteTile = createLazyReader(() => loadSiteLayers(readGridFile));
  const readOverviewTile = createLazyReader(async () => {
    const { loadOverviewLayers } = await import('./demo-overview');
    return loadOverviewLayers(assetDirectory);
  });
  return composeStreetSource(
    (tile) => (tile.z > MAX_OVERVIEW_DATA_ZOOM ? readSiteTile(tile) : readOverviewTile(tile)),
    logger,
  );
}
