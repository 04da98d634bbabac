import type { ServerContext } from '../server-context';
import type { LandDataSource } from './land-data-source';

export function createLandDataSource(context: ServerContext): LandDataSource {
  return {} as LandDataSource;
}
