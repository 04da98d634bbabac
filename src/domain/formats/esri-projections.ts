// Each text is the output of `projinfo EPSG:<code> -o WKT1_ESRI --single-line`.
import projectionTexts from './esri-projection-texts.json';

/** The content of a .prj file for WGS84 and for every grid, by EPSG code. */
export const ESRI_PROJECTIONS = new Map(
  Object.entries(projectionTexts).map(([epsgCode, text]) => [Number(epsgCode), text]),
);

export function getEsriProjection(epsgCode: number): string {
  const text = ESRI_PROJECTIONS.get(epsgCode);
  if (!text) {
    throw new Error(`esri-projection-texts.json has no entry for epsgCode=${epsgCode}`);
  }
  return text;
}
