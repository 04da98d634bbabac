import type { FeatureProperties } from '../../../../src/domain/formats/feature';
import type { AttributeFilter, FeatureRequest } from '../../protocols/feature-query';
import { createPostFilterRequest, defineWfsLayer } from '../../protocols/wfs';
import { parseArea, parseDate } from '../attribute-values';
import type { ParcelAttributes } from '../cadastre';
import { defineCadastreSource, type CadastreSource } from '../cadastre-source';
import { GERMAN_STATES, type GermanState } from './german-states';

const TYPE_NAMES = { alkis: 'ave:Flurstueck', inspire: 'cp:CadastralParcel' };
const ALKIS_NAMESPACE_URI =
  'http://repository.gdi-de.org/schemas/adv/produkt/alkis-vereinfacht/2.0';

/** Takes a 20-character key or `district[-section]-number`. The caller selects the exact match. */
function createNumberFilter(identifier: string): AttributeFilter {
  const fields = identifier.includes('-')
    ? identifier.split('-')
    : [identifier.slice(0, 6), identifier.slice(6, 9), identifier.slice(9, 14)];
  const section = fields.length === 3 ? Number(fields[1]) : 0;
  return {
    'ave:gemaschl': fields[0],
    ...(section > 0 && { 'ave:flurschl': fields[0] + String(section).padStart(3, '0') }),
    'ave:flstnrzae': parseInt(fields[fields.length - 1], 10),
  };
}

/** A POST, because Lower Saxony's firewall rejects a filter in the query string. */
function createAlkisIdRequest(identifier: string, outputEpsgCode: number): FeatureRequest {
  return createPostFilterRequest(
    { typeName: TYPE_NAMES.alkis, namespaceUri: ALKIS_NAMESPACE_URI, outputEpsgCode },
    createNumberFilter(identifier),
  );
}

function readAlkisAttributes(properties: FeatureProperties): Partial<ParcelAttributes> {
  const { flstkennz, gemaschl, flstnrzae, flstnrnen, tntxt } = properties;
  const section = Number(flstkennz?.slice(6, 9));
  const number = [flstnrzae, flstnrnen].filter(Boolean).join('/');
  return {
    inspireId: flstkennz,
    nationalReference: gemaschl && [gemaschl, section, number].filter(Boolean).join('-'),
    locality: properties.gemarkung ?? properties.gemeinde,
    registeredAreaM2: parseArea(properties.flaeche),
    // `tntxt` has the form `use;area|use;area`.
    landUse: tntxt
      ?.split('|')
      .map((entry) => entry.split(';')[0])
      .join('; '),
    dataDate: parseDate(properties.aktualit),
  };
}

function readInspireAttributes(properties: FeatureProperties): Partial<ParcelAttributes> {
  return {
    inspireId: properties.nationalCadastralReference,
    registeredAreaM2: parseArea(properties.areaValue),
    dataDate: parseDate(properties.beginLifespanVersion),
  };
}

function defineStateSource({
  schema,
  stateKey,
  epsgCode,
  box,
  ...state
}: GermanState): CadastreSource {
  const layer = defineWfsLayer({
    typeName: TYPE_NAMES[schema],
    outputEpsgCode: epsgCode,
    boxEpsgCode: epsgCode,
  });
  return defineCadastreSource({
    ...state,
    countryCode: 'DE',
    coverage: [box],
    layer,
    createIdRequest: (identifier) =>
      schema === 'alkis' && identifier.startsWith(stateKey)
        ? createAlkisIdRequest(identifier, epsgCode)
        : null,
    readAttributes: schema === 'alkis' ? readAlkisAttributes : readInspireAttributes,
  });
}

const berlinSource = defineCadastreSource({
  id: 'de-be',
  countryCode: 'DE',
  defaultUrl: 'https://gdi.berlin.de/services/wfs/alkis_flurstuecke',
  coverage: [[13.08, 52.33, 13.77, 52.68]],
  checkPoint: { lat: 52.5186, lon: 13.4083 },
  layer: defineWfsLayer({
    typeName: 'alkis_flurstuecke:flurstuecke',
    dialect: 'geoserver',
    boxEpsgCode: 25833,
  }),
  readAttributes: (properties) => ({
    inspireId: properties.fsko,
    locality: properties.namgmk,
    registeredAreaM2: parseArea(properties.afl),
  }),
});

const bremenSource = defineCadastreSource({
  id: 'de-hb',
  countryCode: 'DE',
  defaultUrl: 'https://geodienste.bremen.de/wfs_hduk2958loah3976niun',
  // The cities of Bremen and Bremerhaven.
  coverage: [
    [8.47, 53, 9, 53.24],
    [8.47, 53.46, 8.67, 53.62],
  ],
  checkPoint: { lat: 53.076, lon: 8.8078 },
  layer: defineWfsLayer({ typeName: 'app:flurstuecke', outputEpsgCode: 25832, boxEpsgCode: 25832 }),
  readAttributes: readAlkisAttributes,
});

/** The two enclaves precede the states whose boxes contain them. */
export const germanSources = [berlinSource, bremenSource, ...GERMAN_STATES.map(defineStateSource)];
