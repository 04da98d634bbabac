import { z } from 'zod';
import type { Locality } from '@/domain/api/locality-endpoints';
import type { CountryCode } from '@/domain/country/country-code';
import type { Requester } from '../upstream/requester';
import type { SourceCheck } from '../upstream/source-check';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { UpstreamSource } from '../upstream/upstream-source';

const ONS_POSTCODE_DIRECTORY: UpstreamSource = {
  id: 'gb-postcodes',
  defaultUrl:
    'https://services1.arcgis.com/ESMARspQHYMw9BZ9/arcgis/rest/services/Online_ONS_Postcode_Directory_Live/FeatureServer/1',
};

/**
 * Captures: district, inward code. A district alone must end the text. Northern Ireland's BT
 * postcodes are excluded: their commercial use needs a separate licence.
 */
const POSTCODE_PATTERN = /\b(?!BT)([A-Z]{1,2}\d[A-Z\d]?)(?:\s*(\d[A-Z]{2})\b|[\s.,]*$)/i;
/** The directory gives latitude 99.999999 to a postcode without a position. */
const MAX_LATITUDE = 90;

const responseSchema = z.object({
  features: z.array(
    z.object({ attributes: z.object({ PCDS: z.string(), LAT: z.number(), LONG: z.number() }) }),
  ),
});

/** `postcode` is in the directory's `PCDS` form, such as `EC2Y 5AS`, or a district, such as `EC2Y`. */
export function extractPostcode(
  text: string,
  countryCode: CountryCode,
): { postcode: string | null; remainder: string } {
  const match = countryCode === 'GB' && POSTCODE_PATTERN.exec(text);
  if (!match) {
    return { postcode: null, remainder: text };
  }
  const postcode = match.slice(1).filter(Boolean).join(' ').toUpperCase();
  return { postcode, remainder: text.replace(POSTCODE_PATTERN, '') };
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

function computeMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** `postcode` is from `extractPostcode`, so it contains no character that SQL would interpret. */
export async function findPostcode(
  client: UpstreamClient,
  postcode: string,
  requester?: Requester,
): Promise<Locality[]> {
  const isDistrict = !postcode.includes(' ');
  const query = {
    where: isDistrict ? `PCDS LIKE '${postcode} %'` : `PCDS='${postcode}'`,
    outFields: 'PCDS,LAT,LONG',
    returnGeometry: true,
    outSR: 4326,
    f: 'json',
  };
  const request = { path: '/query', query, requester };
  const localities = await client.sendRequest(ONS_POSTCODE_DIRECTORY, request, parseResponse);
  if (!isDistrict || localities.length === 0) {
    return localities;
  }
  // A mean would be drawn towards the distant sorting offices of post office boxes.
  const lat = computeMedian(localities.map((locality) => locality.lat));
  const lon = computeMedian(localities.map((locality) => locality.lon));
  return [{ kind: 'postcode', name: postcode, lat, lon }];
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
