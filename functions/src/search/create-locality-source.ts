import type { ServerContext } from '../server-context';
import type { LocalitySource } from './locality-source';

export function createLocalitySource(context: ServerContext): LocalitySource {
  return {} as LocalitySource;
}
