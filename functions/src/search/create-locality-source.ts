import type { ServerContext } from '../server-context';
import { createUpstreamClient } from '../upstream/upstream-client';
import { findPostcode, parsePostcode } from './british-postcodes';
import { createGazetteer, readGazetteerEntries } from './gazetteer';
import type { LocalitySource } from './locality-source';

export function createLocalitySource(context: ServerContext): LocalitySource {
  const client = createUpstreamClient(context);
  const gazetteer = createGazetteer((countryCode) =>
    readGazetteerEntries(context.assetDirectory, countryCode),
  );
  return {
    findNearestLocality: gazetteer.findNearestLocality,
    searchLocalities(text, countryCode) {
      const postcode = countryCode === 'GB' ? parsePostcode(text) : null;
      return postcode === null
        ? gazetteer.searchLocalities(text, countryCode)
        : findPostcode(client, postcode);
    },
  };
}
