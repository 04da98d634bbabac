import type { CountryCode } from '@/domain/country/country-code';
import { findCountryAtPoint } from '@/domain/country/find-country';
import { getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import type { Tile } from '@/domain/tiles/tile-layers';
import type { Cadastre } from '../../functions/src/cadastre/cadastre';
import type { ServerContext } from '../../functions/src/server-context';
import { createStreetPainter } from '../../functions/src/streets/street-painter';
import type { StreetSource } from '../../functions/src/streets/street-source';
import { createBaseMapRenderers } from '../../functions/src/tiles/base-map-renderers';
import { drawFills, drawZones } from '../../functions/src/tiles/draw-zones';
import { createOutlineDrawer } from '../../functions/src/tiles/outline-drawer';
import {
  createTerrainRenderer,
  paintContours,
  paintHillshade,
} from '../../functions/src/tiles/terrain-renderer';
import { getTileBoundingBox } from '../../functions/src/raster/tile-math';
import type { Pixels } from '../../functions/src/raster/tile-pixels';
import {
  catchSourceFailure,
  stackSourceImages,
  type TileRenderer,
} from '../../functions/src/tiles/tile-rendering';
import type { TileSource } from '../../functions/src/tiles/tile-source';
import { createFakeTileSource } from '../../test/fakes/fake-tile-source';
import { loadDemoLandCover } from '../demo/demo-land-cover';
import type { LandCoverArea } from '../demo/demo-sites';
import { createImageryPainter } from './demo-imagery/create-imagery-painter';
import { createDemoZones, demoElevationSource, listCoverGeometries } from './demo-landscape';

type CoverLayer = 'imagery' | 'forests' | 'water' | 'flood-zones' | 'protected-areas';
type CoverPainters = Record<CoverLayer, (tile: Tile) => Promise<Pixels | null>>;

/** Below this zoom the overview shows, as where the Sentinel-2 service has no tiles. */
const MIN_IMAGERY_ZOOM = 11;

function findTileCountry(tile: Tile): CountryCode | null {
  return findCountryAtPoint(getBoundingBoxCenter(getTileBoundingBox(tile)));
}

function createCoverPainters(landCover: LandCoverArea[]): CoverPainters {
  const zones = createDemoZones(landCover);
  const water = listCoverGeometries(landCover, 'water');
  return {
    imagery: createImageryPainter(landCover),
    forests: (tile) => drawZones(zones.woodland, tile),
    water: (tile) => drawFills([{ styleId: 'water', geometries: water }], tile),
    'flood-zones': (tile) => drawZones(zones.floodZones, tile),
    'protected-areas': (tile) => drawZones(zones.protectedAreas, tile),
  };
}

/** Generated imagery, and the real street, outline, zone and terrain renderers on the demo data. */
export function createDemoTileSource(
  { readGridFile, assetDirectory }: Pick<ServerContext, 'readGridFile' | 'assetDirectory'>,
  cadastre: Pick<Cadastre, 'findLinesInBox'>,
  streetSource: Pick<StreetSource, 'loadTile'>,
): TileSource {
  const drawOutlines = createOutlineDrawer(cadastre);
  let painters: Promise<CoverPainters> | undefined;

  function createCoverRenderer(layer: CoverLayer): TileRenderer {
    return async ({ tile }) => {
      painters ??= loadDemoLandCover(readGridFile).then(createCoverPainters);
      return catchSourceFailure((await painters)[layer](tile));
    };
  }

  const renderImagery = createCoverRenderer('imagery');
  return createFakeTileSource({
    ...createBaseMapRenderers({
      paintStreets: createStreetPainter(streetSource, assetDirectory),
      renderImagery: async (request) =>
        request.tile.z < MIN_IMAGERY_ZOOM
          ? { pixels: null, isFinal: true }
          : renderImagery(request),
      renderOutlines: (request) => {
        const countryCode = findTileCountry(request.tile);
        return stackSourceImages(countryCode ? [drawOutlines(countryCode, request)] : []);
      },
      hasOrthophoto: ({ tile }) => findTileCountry(tile) === 'FR',
    }),
    forests: createCoverRenderer('forests'),
    water: createCoverRenderer('water'),
    'flood-zones': createCoverRenderer('flood-zones'),
    'protected-areas': createCoverRenderer('protected-areas'),
    terrain: createTerrainRenderer([demoElevationSource], paintContours),
    relief: createTerrainRenderer([demoElevationSource], paintHillshade),
  });
}
