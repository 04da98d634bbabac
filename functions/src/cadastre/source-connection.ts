import type { FeaturePage } from '@/domain/formats/feature';
import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import type { FeatureRequest } from '../protocols/feature-query';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { UpstreamSource } from '../upstream/upstream-source';
import type { CadastreSource } from './cadastre-source';
import { readParcels } from './read-parcels';

export interface SourceConnection {
  source: CadastreSource;
  client: UpstreamClient;
  readGridFile: ReadGridFile;
}

export function fetchPage(
  { source, client }: SourceConnection,
  request: FeatureRequest,
  upstreamSource: UpstreamSource = source,
): Promise<FeaturePage> {
  function parsePage(bytes: Buffer): FeaturePage {
    const page = source.parsePage(bytes.toString());
    // Throws for features that are not parcels, so that the client does not cache them.
    readParcels(source, page.features);
    return page;
  }
  return client.sendRequest(
    upstreamSource,
    request,
    parsePage,
    ({ features }) => features.length > 0 || !source.hasFalseEmptyResults,
  );
}
