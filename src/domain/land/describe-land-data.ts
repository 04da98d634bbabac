import type { TFunction } from 'i18next';
import type { Formatters } from '../format/formatters';
import { getCompassPoint } from '../geometry/compass-point';
import { formatCredits } from '../tiles/layer-attribution';
import { MAP_SOURCE_IDS, MAP_SOURCES } from '../tiles/map-sources';
import { STREET_CREDIT } from '../tiles/street-credit';
import {
  getNearestStreetName,
  UNAVAILABLE,
  type LandData,
  type LandDataRow,
  type LandPrice,
  type ZoneSection,
} from './land-data';

/** Heights and slopes from data at least this coarse are marked as approximate. */
const APPROXIMATE_RESOLUTION_M = 20;

function describeZones(
  section: ZoneSection,
  landData: LandData,
  t: TFunction,
  { formatPercent }: Formatters,
): LandDataRow[] {
  const shares = landData[section];
  if (shares === undefined) {
    return [];
  }
  if (shares === UNAVAILABLE || shares.length === 0) {
    const value = shares === UNAVAILABLE ? t('common.unavailable') : t('land.noneMapped');
    return [{ key: section, label: t(`land.sections.${section}`), value }];
  }
  return shares.map(({ kind, name, fraction }) => ({
    key: `${kind}/${name}`,
    label: name ? `${name} (${t(`land.zones.${kind}`)})` : t(`land.zones.${kind}`),
    value: formatPercent(fraction, 2),
  }));
}

function describeAspect(aspectDeg: number | null, t: TFunction): string {
  return t(`land.aspects.${aspectDeg === null ? 'none' : getCompassPoint(aspectDeg)}`);
}

function describeTerrain(
  { terrain }: LandData,
  t: TFunction,
  { formatLength, formatNumber }: Formatters,
): LandDataRow[] {
  if (terrain === UNAVAILABLE) {
    return [{ key: 'elevation', label: t('land.elevation'), value: t('common.unavailable') }];
  }
  const isApproximate = terrain.resolutionM >= APPROXIMATE_RESOLUTION_M;
  const prefix = isApproximate ? '≈ ' : '';
  const decimalCount = isApproximate ? 0 : 1;
  const range = [terrain.minElevationM, terrain.maxElevationM]
    .map((elevationM) => formatLength(elevationM, decimalCount))
    .join(' – ');
  return [
    { key: 'elevation', label: t('land.elevation'), value: `${prefix}${range}` },
    {
      key: 'slope',
      label: t('land.meanSlope'),
      value: `${prefix}${formatNumber(terrain.meanSlopeDeg, decimalCount)}°`,
    },
    { key: 'aspect', label: t('land.aspect'), value: describeAspect(terrain.aspectDeg, t) },
    { key: 'resolution', label: t('land.resolution'), value: formatLength(terrain.resolutionM, 0) },
  ];
}

function describePrice(
  { kind, amountEur, useCode, referenceDate }: LandPrice,
  t: TFunction,
  { formatNumber, formatDate }: Formatters,
): Omit<LandDataRow, 'key'> {
  const qualifier = [useCode, referenceDate && formatDate(referenceDate)]
    .filter(Boolean)
    .join(', ');
  return {
    label: qualifier ? `${t(`land.prices.${kind}`)} (${qualifier})` : t(`land.prices.${kind}`),
    value:
      kind === 'taxable-value'
        ? `${formatNumber(amountEur)} €`
        : `${formatNumber(amountEur, 2)} €/m²`,
  };
}

function describeValuation(
  { valuation }: LandData,
  t: TFunction,
  formatters: Formatters,
): LandDataRow[] {
  if (valuation === undefined) {
    return [];
  }
  if (valuation === UNAVAILABLE) {
    return [{ key: 'valuation', label: t('land.landValues'), value: t('common.unavailable') }];
  }
  const priceRows = valuation.priceGrid.map((price, priceIndex) => ({
    key: `price/${priceIndex}`,
    ...describePrice(price, t, formatters),
  }));
  return valuation.fiscalZone
    ? [
        { key: 'fiscalZone', label: t('land.fiscalZone'), value: valuation.fiscalZone },
        ...priceRows,
      ]
    : priceRows;
}

export function describeFloodZones(
  landData: LandData,
  t: TFunction,
  formatters: Formatters,
): LandDataRow[] {
  return describeZones('floodZones', landData, t, formatters);
}

/** Nature sites, woodland, terrain and land values. */
export function describeLandCharacter(
  landData: LandData,
  t: TFunction,
  formatters: Formatters,
): LandDataRow[] {
  return [
    ...describeZones('protectedAreas', landData, t, formatters),
    ...describeZones('woodland', landData, t, formatters),
    ...describeTerrain(landData, t, formatters),
    ...describeValuation(landData, t, formatters),
  ];
}

/** The credit line that must accompany the rows and the street name. Null when no source answered. */
export function getLandDataAttribution(landData: LandData): string | null {
  const credits = [
    ...MAP_SOURCE_IDS.filter((id) => landData.sourceIds.includes(id)).map((id) => MAP_SOURCES[id]),
    ...(getNearestStreetName(landData) === null ? [] : [STREET_CREDIT]),
  ];
  return credits.length > 0 ? formatCredits(credits) : null;
}
