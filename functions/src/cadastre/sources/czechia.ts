import { formatCrsUrn } from '../../../../src/domain/formats/crs-name';
import { defineArcgisLayer } from '../../protocols/arcgis';
import { defineWfsLayer, GET_FEATURE_QUERY } from '../../protocols/wfs';
import { joinValues, parseArea, parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

/** Output in degrees has only 6 decimals. */
const EPSG_CODE = 5514;
const STORED_QUERY = { ...GET_FEATURE_QUERY, srsName: formatCrsUrn(EPSG_CODE) };
const INSPIRE_ID_PREFIX = 'CP.';

export const czechSource = defineCadastreSource({
  id: 'cz-cuzk',
  countryCode: 'CZ',
  defaultUrl: 'https://services.cuzk.gov.cz/wfs/inspire-cp-wfs.asp',
  checkPoint: { lat: 50.431809, lon: 15.361221 },
  layer: defineWfsLayer({
    typeName: 'cp:CadastralParcel',
    outputEpsgCode: EPSG_CODE,
    boxEpsgCode: EPSG_CODE,
  }),
  createIdRequest(identifier) {
    const [area, number] = identifier.split('-');
    const parameters: Record<string, string> = identifier.startsWith(INSPIRE_ID_PREFIX)
      ? { storedQuery_id: 'urn:ogc:def:query:OGC-WFS::GetFeatureById', Id: identifier }
      : { storedQuery_id: 'GetParcel', UPPER_ZONING_ID: area, TEXT: number };
    return { query: { ...STORED_QUERY, ...parameters } };
  },
  readAttributes: (properties) => ({
    inspireId: properties.localId,
    nationalReference: properties.nationalCadastralReference,
    locality: properties.zoning ?? properties.administrativeUnit,
    registeredAreaM2: parseArea(properties.areaValue),
    dataDate: parseDate(properties.beginLifespanVersion),
  }),
});

const registerLayer = defineArcgisLayer(EPSG_CODE);

/** The same parcels from the territorial register, for when the WFS fails. */
export const czechFallbackSource = defineCadastreSource({
  id: 'cz-ruian',
  countryCode: 'CZ',
  defaultUrl: 'https://ags.cuzk.cz/arcgis/rest/services/RUIAN/MapServer/5',
  checkPoint: { lat: 50.08862, lon: 14.4183 },
  layer: registerLayer,
  createIdRequest: (identifier) =>
    identifier.startsWith(INSPIRE_ID_PREFIX)
      ? registerLayer.createFilterRequest({
          id: Number(identifier.slice(INSPIRE_ID_PREFIX.length)),
        })
      : null,
  readAttributes: ({ id, katastralniuzemi, cisloparcely, druhcislovanikod, vymeraparcely }) => ({
    inspireId: id && INSPIRE_ID_PREFIX + id,
    // Numbering series 1 is that of building plots.
    nationalReference: joinValues(
      [katastralniuzemi, cisloparcely?.replace('st. ', '')],
      druhcislovanikod === '1' ? '-st. ' : '-',
    ),
    registeredAreaM2: parseArea(vymeraparcely),
  }),
});
