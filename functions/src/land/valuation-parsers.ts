import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { z } from 'zod';
import { parseDecimal, parseGroupedDecimal } from '@/domain/geodesy/parse-decimal';
import type { MultiPolygon, Position } from '@/domain/geometry/geometry-types';
import type { LandPrice, Valuation } from '@/domain/land/land-data';
import { readGeoJson } from '../formats/geojson';
import { parseFeatures } from '../formats/parse-features';

/** A German standard land value (Bodenrichtwert) of one zone and land use. */
interface StandardValue {
  zoneNumber?: string;
  amountEur: number | null;
  developmentCode?: string;
  useCode?: string;
  referenceDate?: string;
}

const amountSchema = z.number().nonnegative();
const semesterListSchema = z
  .array(z.object({ SEMESTRE: z.coerce.string().regex(/^\d{4}[12]$/) }))
  .min(1);

/** Joins the results of several zones or services. */
export function mergeValuations(valuations: Valuation[]): Valuation {
  const fiscalZones = new Set(valuations.flatMap(({ fiscalZone }) => fiscalZone ?? []));
  return {
    fiscalZone: [...fiscalZones].join(', ') || undefined,
    priceGrid: valuations.flatMap(({ priceGrid }) => priceGrid),
  };
}

export function parseEstonianValue(body: string): Valuation {
  const amountText = parseFeatures(body).features[0]?.properties.maks_hind;
  return {
    priceGrid: amountText
      ? [{ kind: 'taxable-value', amountEur: amountSchema.parse(Number(amountText)) }]
      : [],
  };
}

/** Development code B is land ready for building, and LF is farmland or forest. */
function getPriceKind({ developmentCode, useCode }: StandardValue): LandPrice['kind'] {
  if (developmentCode === 'LF') {
    return useCode === 'F' ? 'forest' : 'farmland';
  }
  return developmentCode === 'B' ? 'building-land' : 'other-land';
}

/** Reads `2026-01-01` and `01.01.2026`. */
function parseGermanDate(text = ''): string | undefined {
  return z.iso.date().safeParse(text.slice(0, 10).split('.').reverse().join('-')).data;
}

function convertStandardValues(values: StandardValue[]): Valuation {
  // A service may also return the values that a zone had in earlier years.
  const currentValues = values.filter(
    ({ zoneNumber, referenceDate = '' }) =>
      !values.some(
        (other) => other.zoneNumber === zoneNumber && (other.referenceDate ?? '') > referenceDate,
      ),
  );
  return mergeValuations(
    currentValues.map((value) => ({
      fiscalZone: value.zoneNumber,
      priceGrid: [
        {
          kind: getPriceKind(value),
          amountEur: amountSchema.parse(value.amountEur),
          useCode: value.useCode,
          referenceDate: value.referenceDate,
        },
      ],
    })),
  );
}

export function parseNorthRhineValues(body: string): Valuation {
  return convertStandardValues(
    parseFeatures(body).features.map(({ properties: { BRW = '', BRWZNR, ENTW, NUTA, STAG } }) => ({
      zoneNumber: BRWZNR,
      // In German notation "1.250" is 1250.
      amountEur: (BRW.includes('.') ? parseGroupedDecimal(BRW) : null) ?? parseDecimal(BRW),
      developmentCode: ENTW,
      useCode: NUTA,
      referenceDate: parseGermanDate(STAG),
    })),
  );
}

/** `position` is in the response's CRS. It excludes zones that only their bounding box matched. */
export function parseLowerSaxonyValues(body: string, position: Position): Valuation {
  return convertStandardValues(
    parseFeatures(body)
      .features.filter(({ geometry }) => !geometry || booleanPointInPolygon(position, geometry))
      .map(({ properties }) => ({
        zoneNumber: properties.bodenrichtwertNummer,
        amountEur: Number(properties.bodenrichtwert),
        developmentCode: properties.entwicklungszustand,
        useCode: properties.art,
        referenceDate: parseGermanDate(properties.stichtag),
      })),
  );
}

export function parseLatestOmiSemester(body: string): number {
  const semesters = semesterListSchema.parse(JSON.parse(body));
  return Math.max(...semesters.map(({ SEMESTRE }) => Number(SEMESTRE)));
}

/** The service lists the parts and the holes of a zone as rings of one polygon. */
function isInsideByEvenOddRule(position: Position, { coordinates }: MultiPolygon): boolean {
  const containingRings = coordinates
    .flat()
    .filter((ring) => booleanPointInPolygon(position, { type: 'Polygon', coordinates: [ring] }));
  return containingRings.length % 2 === 1;
}

/** The published prices are for buildings, not land, so only the zone is read. */
export function parseOmiZone(body: string, position: Position): Valuation {
  const zone = readGeoJson(JSON.parse(body).dat).features.find(
    ({ geometry }) => geometry && isInsideByEvenOddRule(position, geometry),
  );
  const zoneCode = zone?.properties.zona;
  return { fiscalZone: zoneCode && `OMI ${zoneCode}`, priceGrid: [] };
}
