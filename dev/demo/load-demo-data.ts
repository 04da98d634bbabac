import { Readable } from 'node:stream';
import { importTitles } from '../../functions/src/cadastre/land-registry/import-titles';
import type { ServerContext } from '../../functions/src/server-context';
import { buildBritishSite } from './demo-sites';
import { formatLandRegistryGml } from './land-registry-gml';

/** Writes the British demo site as a Land Registry file and imports it. */
export async function loadDemoData({ firestore }: Pick<ServerContext, 'firestore'>): Promise<void> {
  const { titles } = buildBritishSite();
  await importTitles(firestore, {
    openFile: () => Readable.from(formatLandRegistryGml(titles)),
    authorityId: 'demo',
  });
}
