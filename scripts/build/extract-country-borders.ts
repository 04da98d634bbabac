// Usage: npx tsx scripts/build/extract-country-borders.ts
// country-coder parses and indexes the whole world when it is imported, which would be most of the
// app's start-up time. This copies the borders of the supported countries out of it.
import { writeFile } from 'node:fs/promises';
import { borders, iso1A2Code } from '@rapideditor/country-coder';
import { COUNTRY_CODES, type CountryCode } from '@/domain/country/country-code';
import { computeBoundingBox } from '@/domain/geometry/bounding-box';
import type { LatLon, MultiPolygon } from '@/domain/geometry/geometry-types';
import { findInteriorPoint } from '@/domain/geometry/interior-point';
import { runMain } from '../run-main';

const OUTPUT_PATH = 'src/domain/country/country-borders.json';

/** Territories with their own ISO code that a supported country's cadastre covers. */
const COUNTRIES_BY_TERRITORY: Partial<Record<string, CountryCode>> = {
  AX: 'FI',
  BL: 'FR',
  EA: 'ES',
  FX: 'FR',
  GF: 'FR',
  GP: 'FR',
  IC: 'ES',
  MF: 'FR',
  MQ: 'FR',
  RE: 'FR',
  SJ: 'NO',
  YT: 'FR',
};

const LICENCE_NOTICE =
  'Copyright (c) 2026, country-coder contributors. ISC License: permission to use, copy, modify, and/or distribute this software for any purpose with or without fee is hereby granted, provided that the above copyright notice and this permission notice appear in all copies.';

function findSupportedCountry({ lat, lon }: LatLon): CountryCode | undefined {
  const territoryCode = iso1A2Code([lon, lat], { level: 'territory' }) ?? '';
  return (
    COUNTRIES_BY_TERRITORY[territoryCode] ??
    COUNTRY_CODES.find((countryCode) => countryCode === territoryCode)
  );
}

runMain(async () => {
  const geometries = borders.features.flatMap(({ geometry }) => geometry ?? []) as MultiPolygon[];
  const polygons = geometries.flatMap((geometry) => {
    const countryCode = findSupportedCountry(findInteriorPoint(geometry));
    if (!countryCode) {
      return [];
    }
    return geometry.coordinates.map((rings) => ({
      countryCode,
      boundingBox: computeBoundingBox(rings[0]),
      rings,
    }));
  });
  await writeFile(OUTPUT_PATH, `${JSON.stringify({ notice: LICENCE_NOTICE, polygons })}\n`);
});
