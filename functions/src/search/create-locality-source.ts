import type { ServerContext } from '../server-context';
import { createUpstreamClient, type UpstreamClient } from '../upstream/upstream-client';
import { extractPostcode, findPostcode } from './british-postcodes';
import { createGazetteer, readGazetteerEntries } from './gazetteer';
import type { LocalitySource } from './locality-source';

/** Adds the British postcode directory to `gazetteer`. */
export function addPostcodeSearch(
  gazetteer: LocalitySource,
  client: UpstreamClient,
): LocalitySource {
  return {
    ...gazetteer,
    async searchLocalities(text, countryCode, requester) {
      const { postcode, remainder } = extractPostcode(text, countryCode);
      const localities = postcode === null ? [] : await findPostcode(client, postcode, requester);
      return localities.length > 0
        ? localities
        : gazetteer.searchLocalities(remainder, countryCode);
    },
  };
}

export function createLocalitySource(context: ServerContext): LocalitySource {
  const gazetteer = createGazetteer((countryCode) =>
    readGazetteerEntries(context.assetDirectory, countryCode),
  );
  return addPostcodeSearch(gazetteer, createUpstreamClient(context));
}
