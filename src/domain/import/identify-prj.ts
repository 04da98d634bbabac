import { ESRI_PROJECTIONS } from '../formats/esri-projections';
import { listGridsByEpsgCode } from '../geodesy/grids';
import { createProjectedCrs, DEGREES_CRS, findOlderDatumName, type FileCrs } from './file-crs';
import { abbreviateValue } from './imported-shape';

// ESRI, GDAL and farm programs give one CRS different names and seldom an EPSG code, so a .prj file
// is identified by its datum and its numbers.

/** WGS84, ETRS89 and the national realisations of either, as ESRI and EPSG spell them. */
const UNSHIFTED_DATUM =
  /wgs.?(?:19)?84|world.geodetic|etr[sf]|euref|european.terrestrial|rg[fmr].?(?:g.?)?\d|rgaf|reseau.geodesique|irenet|rdn.?2008|rete.dinamica|regcan|canarias.1995|sweref|latvia.*1992|lithuania.1994|estonia.1997|croatian.terrestrial|slovenia.*1996|chtr[fs]/i;

/** The semi-major axis, the unit, and the projection's parameters. */
const DEFINING_VALUES = [
  /SPHEROID\["[^"]*",([\d.]+)/i,
  /PROJECTION\[.*?UNIT\["[^"]*",([\d.]+)/i,
  /"false_easting",([-\d.]+)/i,
  /"false_northing",([-\d.]+)/i,
  /"(?:central_meridian|longitude_of_center)",([-\d.]+)/i,
  /"(?:latitude_of_origin|latitude_of_center)",([-\d.]+)/i,
];
const RELATIVE_TOLERANCE = 1e-7;
/** A .prj file has under 1,000 characters. */
const MAX_TEXT_LENGTH = 5000;

function listDefiningValues(wkt: string): number[] {
  const scaleFactor = Number(/"scale_factor",([\d.]+)/i.exec(wkt)?.[1] ?? 1);
  const parallels = [...wkt.matchAll(/"standard_parallel_\d",([-\d.]+)/gi)];
  const parallelSum = parallels.reduce((sum, match) => sum + Number(match[1]), 0);
  const values = DEFINING_VALUES.map((pattern) => Number(pattern.exec(wkt)?.[1]));
  return [...values, scaleFactor, parallelSum];
}

function listMatchingEpsgCodes(wkt: string): number[] {
  const values = listDefiningValues(wkt);
  const isSameValue = (value: number, index: number): boolean =>
    Math.abs(value - values[index]) <= RELATIVE_TOLERANCE * Math.abs(value);
  return [...ESRI_PROJECTIONS]
    .filter(([, text]) => listDefiningValues(text).every(isSameValue))
    .map(([epsgCode]) => epsgCode);
}

/** An unsupported CRS where proj4 does not have the projection. */
function parseProjectedCrs(name: string, wkt: string): FileCrs {
  try {
    return createProjectedCrs(name, wkt);
  } catch {
    return { name, grids: [] };
  }
}

/** The bracketed element that starts at `startIndex`. */
function sliceElement(text: string, startIndex: number): string {
  let depth = 0;
  for (let index = startIndex; index < text.length; index++) {
    depth += Number(text[index] === '[') - Number(text[index] === ']');
    if (text[index] === ']' && depth === 0) {
      return text.slice(startIndex, index + 1);
    }
  }
  return '';
}

/** Reads the WKT of a .prj file, ignoring a vertical CRS beside the horizontal one. */
export function identifyPrj(fileText: string): FileCrs {
  const text = fileText.slice(0, MAX_TEXT_LENGTH).replace(/([,[\]])\s+/g, '$1');
  const wkt = sliceElement(text, Math.max(0, text.search(/PROJCS\[|GEOGCS\[/)));
  const name = abbreviateValue(/"([^"]*)"/.exec(wkt)?.[1] ?? text.trim());
  const needsNoShift = UNSHIFTED_DATUM.test(/DATUM\["([^"]*)"/.exec(wkt)?.[1] ?? '');
  if (needsNoShift && wkt.startsWith('GEOGCS')) {
    return DEGREES_CRS;
  }
  const grids = listMatchingEpsgCodes(wkt).flatMap(listGridsByEpsgCode);
  if (needsNoShift) {
    return { ...parseProjectedCrs(name, wkt), grids };
  }
  const datumName = findOlderDatumName(wkt);
  return { name: datumName ? `${datumName} (${name})` : name, grids };
}
