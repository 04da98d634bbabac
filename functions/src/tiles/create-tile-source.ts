import type { Cadastre } from '../cadastre/cadastre';
import { createElevationSource, ELEVATION_SERVICES } from '../land/elevation-sources';
import type { ServerContext } from '../server-context';
import { addCircuitBreaker } from '../upstream/circuit-breaker';
import { createUpstreamClient } from '../upstream/upstream-client';
import { createImageryRenderer, type TileClients } from './imagery-renderer';
import { createOutlineDrawer } from './outline-drawer';
import { createOutlineRenderer } from './outline-renderer';
import { createOverlayRenderer } from './overlay-renderer';
import { OVERLAY_SERVICES } from './overlay-services';
import { createTerrainRenderer, paintContours, paintHillshade } from './terrain-renderer';
import { createRenderingTileSource } from './tile-rendering';
import type { TileSource } from './tile-source';

export function createTileSource(
  context: Pick<ServerContext, 'environment' | 'logger' | 'clock'>,
  cadastre: Pick<Cadastre, 'findParcelsInBox'>,
): TileSource {
  const client = createUpstreamClient(context);
  // A pack has no use for a quick substitute, so it always tries the source.
  const clients: TileClients = { screen: addCircuitBreaker(client, context.clock), pack: client };
  const elevationSources = ELEVATION_SERVICES.map((service) =>
    createElevationSource(clients.screen, service),
  );
  return createRenderingTileSource({
    imagery: createImageryRenderer(clients, context.environment),
    outlines: createOutlineRenderer(context, clients, createOutlineDrawer(cadastre)),
    forests: createOverlayRenderer(clients.screen, OVERLAY_SERVICES.forests),
    water: createOverlayRenderer(clients.screen, OVERLAY_SERVICES.water),
    'flood-zones': createOverlayRenderer(clients.screen, OVERLAY_SERVICES['flood-zones']),
    'protected-areas': createOverlayRenderer(clients.screen, OVERLAY_SERVICES['protected-areas']),
    terrain: createTerrainRenderer(elevationSources, paintContours),
    relief: createTerrainRenderer(elevationSources, paintHillshade),
  });
}
