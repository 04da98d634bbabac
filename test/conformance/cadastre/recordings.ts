import { readFileSync } from 'node:fs';
import { getReferencePath } from '../../support/reference-data';

export function readRecording(filePath) {
  return readFileSync(getReferencePath(`cadastre/${filePath}`), 'utf8');
}

/** File, source id, number of parcels, and fields of the first parcel. */
// prettier-ignore
export const PARCEL_RECORDINGS = [
  ['BE/federal-arcgis-brussels.json', 'be-finance', 3, { inspireId: '21802B1269/00C000' }],
  ['BE/federal-arcgis-liege.json', 'be-finance', 3, { epsgCode: 3812 }],
  ['CH/geoadmin-find-egrid.json', 'ch-swisstopo', 1, { inspireId: 'CH959983779505' }],
  ['CH/geoadmin-identify-esri.json', 'ch-swisstopo', 1, { inspireId: 'CH586746359755' }],
  ['CH/geoadmin-identify-geojson.json', 'ch-swisstopo', 1, { inspireId: 'CH586746359755' }],
  ['CH/geodienste-wfs-bern.gml', 'ch-geodienste', 3, { registeredAreaM2: 1452 }],
  ['CZ/ruian-arcgis-prague.json', 'cz-ruian', 3, { nationalReference: '727008-18/1' }],
  ['CZ/wfs-getparcel.gml', 'cz-cuzk', 1, { nationalReference: '645834-844/7' }],
  ['CZ/wfs-jicin.gml', 'cz-cuzk', 3, { inspireId: 'CP.1760295604', locality: 'Jičín' }],
  ['CZ/wfs-smichov-5514.gml', 'cz-cuzk', 1, { registeredAreaM2: 850, epsgCode: 5514 }],
  ['DE/nrw-wfs-bbox-essen.gml', 'de-nw', 3, { inspireId: '05344102100139______', epsgCode: 25832 }],
  ['DE/saxony-wfs-by-number.gml', 'de-sn', 1, { landUse: 'Wohnbaufläche; Landwirtschaft', epsgCode: 25833 }],
  ['EE/wfs-by-id-kopli.geojson', 'ee-land-board', 1, { inspireId: '78401:101:7194' }],
  ['EE/wfs-by-id-raekoja.geojson', 'ee-land-board', 1, { registeredAreaM2: 264 }],
  ['ES/wfs-bbox-count10.gml', 'es-catastro', 10, { epsgCode: 25830 }],
  ['ES/wfs-getparcel.gml', 'es-catastro', 1, { inspireId: 'ES.SDGC.CP.9398516VK3799G' }],
  ['ES/wfs-neighbours-rural-duplicates.gml', 'es-catastro', 6, { registeredAreaM2: 75_743 }],
  ['ES/wfs-neighbours-urban.gml', 'es-catastro', 5, { neighbourStatus: 'complete' }],
  ['FI/wfs-bbox-helsinki.gml', 'fi-nls', 2, { nationalReference: '91-432-1-26' }],
  ['FR/apicarto-chaumont.geojson', 'fr-ign', 1, { locality: 'Chaumont-sur-Tharonne' }],
  ['FR/apicarto-paris-page.geojson', 'fr-ign', 3, { inspireId: '75105000AD0045' }],
  ['FR/apicarto-penmarch-aw1.geojson', 'fr-ign', 1, { nationalReference: '29158 AW 1' }],
  ['FR/apicarto-penmarch-aw2.geojson', 'fr-ign', 1, { epsgCode: 2154 }],
  ['FR/apicarto-point-reunion.geojson', 'fr-ign', 1, { epsgCode: 2975 }],
  ['GB/planning-data-chadhurst-rural.geojson', 'gb-planning-data', 14, { inspireId: '34330528' }],
  ['GB/planning-data-darlington-mixed.geojson', 'gb-planning-data', 2, { neighbourIds: [] }],
  ['GB/ros-getfeatureinfo-edinburgh.geojson', 'gb-ros', 1, { nationalReference: 'SCT0004051212' }],
  ['GB/ros-getfeatureinfo-inverness.geojson', 'gb-ros', 1, { neighbourStatus: 'unsupported' }],
  ['HR/wfs-bbox-zagreb.geojson', 'hr-dgu', 1, { nationalReference: '335240 2379' }],
  ['IE/arcgis-bbox-dublin.json', 'ie-tailte', 3, { inspireId: '1737318' }],
  ['IT/wfs-bbox-milan.gml', 'it-entrate', 3, { epsgCode: 7791 }],
  ['IT/wfs-bbox-naples.gml', 'it-entrate', 3, { epsgCode: 7792 }],
  ['IT/wfs-bbox-rome.gml', 'it-entrate', 3, { nationalReference: 'H501A048700.1' }],
  ['IT/wfs-road-parcel.gml', 'it-entrate', 1, { nationalReference: 'A000W000200.STRADA001' }],
  ['LT/arcgis-by-id.json', 'lt-registru-centras', 1, { registeredAreaM2: 1544, epsgCode: 3346 }],
  ['LU/wfs-bbox-4326.geojson', 'lu-act', 6, { inspireId: '075F00138000000' }],
  ['LU/wfs-default-crs.geojson', 'lu-act', 3, { epsgCode: 2169 }],
  ['LV/wfs-bbox.geojson', 'lv-vzd', 5, { landUse: 'Publiskie ūdeņi' }],
  ['LV/wfs-by-code.geojson', 'lv-vzd', 1, { inspireId: '01000070006' }],
  ['NL/ogcapi-bbox-amsterdam.geojson', 'nl-kadaster', 3, { nationalReference: 'ASD05 G 1933' }],
  ['NL/ogcapi-bbox-rural-28992.geojson', 'nl-kadaster', 5, { locality: 'Sint Maartensdijk' }],
  ['NO/wfs-bbox-bergen.gml', 'no-kartverket', 3, { nationalReference: '4601-167/714', epsgCode: 25832 }],
  ['../search-and-constraints/parcel-search/NO/eiendom-punkt-omrader.geojson', 'no-kartverket-points', 1, { inspireId: '291305462', nationalReference: '0301-215/42' }],
  ['PL/county-wfs-sosnowiec.gml', 'pl-gugik-wfs', 1, { inspireId: '247501_1.0011.29' }],
  ['PL/uldk-warsaw-2180.txt', 'pl-gugik', 1, { locality: 'Warszawa (miasto)' }],
  ['PL/uldk-warsaw-4326.txt', 'pl-gugik', 1, { inspireId: '146506_8.0104.1' }],
  ['PT/ogcapi-algarve.geojson', 'pt-dgt', 2, { epsgCode: 3763 }],
  ['PT/wfs-bbox.geojson', 'pt-dgt', 3, { nationalReference: 'AAA 000 053 323' }],
  ['RO/imobile-point-cluj.json', 'ro-ancpi', 1, { inspireId: 'RO.127.54975.256892' }],
  ['SI/wfs-block.geojson', 'si-gurs', 55, { locality: 'MARIBOR GRAD' }],
  ['SI/wfs-by-eid-3794.geojson', 'si-gurs', 1, { inspireId: '100100001379837235' }],
  ['SI/wfs-by-number.geojson', 'si-gurs', 1, { nationalReference: '657 1587' }],
  ['SK/wfs-register-c-point.geojson', 'sk-register-c', 1, { registeredAreaM2: 6923 }],
  ['SK/wfs-register-e.geojson', 'sk-register-e', 1, { inspireId: '871541_503.E' }],
];

// A file from a service that is not used is given to a source of its country with the same format.
export const EMPTY_RECORDINGS = [
  ['CZ/wfs-empty.gml', 'cz-cuzk'],
  ['ES/wfs-error-empty-bbox.xml', 'es-catastro'],
  ['ES/wfs-error-unknown-reference.xml', 'es-catastro'],
  ['FR/apicarto-empty.geojson', 'fr-ign'],
  ['LV/wfs-empty.geojson', 'lv-vzd'],
  ['PL/uldk-empty.txt', 'pl-gugik'],
  ['PT/ogcapi-empty-lisbon.geojson', 'pt-dgt'],
  ['SK/eskn-arcgis-empty.json', 'sk-register-c'],
];

export const ERROR_RECORDINGS = [
  ['GB/hmlr-wfs-error-disabled.xml', 'gb-planning-data'],
  ['GB/hmlr-wms-capabilities.xml', 'gb-ros'],
  ['GB/hmlr-wms-error-not-queryable.xml', 'gb-ros'],
  ['HR/wfs-error-database.xml', 'hr-dgu'],
  ['LV/wfs-error-type-name.xml', 'lv-vzd'],
  ['NO/wfs-error-type-name.xml', 'no-kartverket'],
  ['RO/eterra-error-400.json', 'ro-ancpi'],
  ['SI/wfs-error.xml', 'si-gurs'],
];
