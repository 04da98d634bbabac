import { z } from 'zod';
import type { Locality } from '@/domain/api/locality-endpoints';
import type { SourceCheck } from '../upstream/source-check';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { UpstreamSource } from '../upstream/upstream-source';

const ONS_POSTCODE_DIRECTORY: UpstreamSource = {
  id: 'gb-postcodes',
  defaultUrl:
    'https://services1.arcgis.com/ESMARspQHYMw9BZ9/arcgis/rest/services/Online_ONS_Postcode_Directory_Live/FeatureServer/1',
};

/** Northern Ireland's BT postcodes are excluded: their commercial use needs a separate licence. */
const POSTCODE_PATTERN = /^(?!BT)([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/;
/** The directory gives latitude 99.999999 to a postcode without a position. */
const MAX_LATITUDE = 90;

const responseSchema = z.object({
  features: z.array(
    z.object({ attributes: z.object({ PCDS: z.string(), LAT: z.number(), LONG: z.number() }) }),
  ),
});

/** Returns the postcode in the directory's `PCDS` form, such as `EC2Y 5AS`, or null for other text. */
export function parsePostcode(text: string): string | null {
  const match = POSTCODE_PATTERN.exec(text.toUpperCase().replace(/\s+/g, ''));
  return match && `${match[1]} ${match[2]}`;
}

function parseResponse(bytes: Buffer): Locality[] {
  return responseSchema
    .parse(JSON.parse(bytes.toString()))
    .features.filter(({ attributes }) => attributes.LAT <= MAX_LATITUDE)
    .map(({ attributes }) => ({
      kind: 'postcode',
      name: attributes.PCDS,
      lat: attributes.LAT,
      lon: attributes.LONG,
    }));
}

/** `postcode` is a result of `parsePostcode`, so it contains no character that SQL would interpret. */
export function findPostcode(client: UpstreamClient, postcode: string): Promise<Locality[]> {
  const query = {
    where: `PCDS='${postcode}'`,
    outFields: 'PCDS,LAT,LONG',
    returnGeometry: true,
    outSR: 4326,
    f: 'json',
  };
  return client.sendRequest(ONS_POSTCODE_DIRECTORY, { path: '/query', query }, parseResponse);
}

const KNOWN_POSTCODE = 'EC2Y 5AS';

export const postcodeSourceCheck: SourceCheck = {
  source: ONS_POSTCODE_DIRECTORY,
  async runCheck(client) {
    const [locality] = await findPostcode(client, KNOWN_POSTCODE);
    if (!locality) {
      throw new Error(`no feature has postcode=${KNOWN_POSTCODE}`);
    }
    return `${locality.name} at ${locality.lat}, ${locality.lon}`;
  },
};
