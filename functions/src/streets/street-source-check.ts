import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import type { ServerContext } from '../server-context';
import type { SourceCheck } from '../upstream/source-check';
import { composeStreetSource } from './create-street-source';
import { openStreetArchive, STREET_SERVICE } from './street-archive';

const KNOWN_STREET = { name: 'Guernsey Grove', lat: 51.44855, lon: -0.10065 };
const SEARCH_RADIUS_M = 100;

export function defineStreetSourceCheck({
  environment,
  logger,
}: Pick<ServerContext, 'environment' | 'logger'>): SourceCheck {
  return {
    source: STREET_SERVICE,
    async runCheck(client) {
      const { name, lat, lon } = KNOWN_STREET;
      const source = composeStreetSource(openStreetArchive(environment, client), logger);
      const box = expandBoundingBox([lon, lat, lon, lat], SEARCH_RADIUS_M);
      const roads = await source.findFeatures('roads', box);
      if (!roads.some((road) => road.name === name)) {
        throw new Error(`expected a road with name=${name} near lat=${lat}, lon=${lon}`);
      }
      return `roadCount=${roads.length}`;
    },
  };
}
