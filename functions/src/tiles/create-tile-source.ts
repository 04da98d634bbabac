import type { Cadastre } from '../cadastre/cadastre';
import { createElevationSource, ELEVATION_SERVICES } from '../land/elevation-sources';
import type { ServerContext } from '../server-context';
import { createStreetPainter } from '../streets/street-painter';
import type { StreetSource } from '../streets/street-source';
import { createUpstreamClient, type UpstreamContext } from '../upstream/upstream-client';
import { createBaseMapRenderers } from './base-map-renderers';
import { createImageryRenderer, createOrthophotoLookup } from './imagery-renderer';
import { createOutlineDrawer } from './outline-drawer';
import { createOutlineRenderer } from './outline-renderer';
import { createOverlayRenderer } from './overlay-renderer';
import { OVERLAY_SERVICES } from './overlay-services';
import { createTerrainRenderer, paintContours, paintHillshade } from './terrain-renderer';
import { createRenderingTileSource } from './tile-rendering';
import type { TileSource } from './tile-source';

export function createTileSource(
  context: UpstreamContext & Pick<ServerContext, 'readGridFile' | 'assetDirectory'>,
  cadastre: Pick<Cadastre, 'findLinesInBox'>,
  streetSource: Pick<StreetSource, 'loadTile'>,
): TileSource {
  const client = createUpstreamClient(context);
  const listOrthophotos = createOrthophotoLookup(context.environment);
  const elevationSources = ELEVATION_SERVICES.map((service) =>
    createElevationSource(client, service),
  );
  return createRenderingTileSource({
    ...createBaseMapRenderers({
      paintStreets: createStreetPainter(streetSource, context.assetDirectory),
      renderImagery: createImageryRenderer(context, client),
      renderOutlines: createOutlineRenderer(context, client, createOutlineDrawer(cadastre)),
      hasOrthophoto: (request) => listOrthophotos(request).length > 0,
    }),
    forests: createOverlayRenderer(client, OVERLAY_SERVICES.forests, context.readGridFile),
    water: createOverlayRenderer(client, OVERLAY_SERVICES.water, context.readGridFile),
    'flood-zones': createOverlayRenderer(
      client,
      OVERLAY_SERVICES['flood-zones'],
      context.readGridFile,
    ),
    'protected-areas': createOverlayRenderer(
      client,
      OVERLAY_SERVICES['protected-areas'],
      context.readGridFile,
    ),
    terrain: createTerrainRenderer(elevationSources, paintContours),
    relief: createTerrainRenderer(elevationSources, paintHillshade),
  });
}
