import { Readable } from 'node:stream';
import { formatLandRegistryGml } from '../../../dev/demo/land-registry-gml';
import { importTitles } from '../../../functions/src/cadastre/land-registry/import-titles';
import { createSquareRing } from '../cadastre-fixtures';

/** A title in the National Grid. The default is a 20 m square in a row that is ordered by ID. */
export function createTitle(
  inspireId,
  ring = createSquareRing([530_000 + (inspireId % 1000) * 20, 180_000], 20),
) {
  return {
    inspireId: String(inspireId),
    dataDate: '2024-01-02',
    geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
  };
}

export function formatTitleFile(titles) {
  return [...formatLandRegistryGml(titles)].join('');
}

export function importTitleFile({ firestore }, text, options = {}) {
  return importTitles(firestore, { openFile: () => Readable.from([text]), ...options });
}
