import type { TFunction } from 'i18next';
import Crosshair from 'lucide-react-native/icons/crosshair';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { showPointOnMap } from '@/application/map/map-link';
import type { SearchResults } from '@/application/search/use-search';
import type { Locality } from '@/domain/api/locality-endpoints';
import type { Address, SearchQuery, Street } from '@/domain/api/search-endpoints';
import type { CountryCode } from '@/domain/country/country-code';
import type { CoordinateMatch } from '@/domain/search/find-coordinate-matches';
import { STREET_CREDIT } from '@/domain/tiles/street-credit';
import type { Glyph } from '@/ui/icon';

/** A result that moves the map and opens no parcel. */
export interface PositionRow {
  glyph: Glyph;
  title: string;
  description?: string;
  isNearMiss?: boolean;
  /** Replaces the typed text in the recent searches, because it finds this result more exactly. */
  searchText?: string;
  showOnMap(): void;
}

export interface PositionGroup {
  title: string;
  footnote?: string;
  rows: PositionRow[];
}

function createCoordinateRow({ point, text, grid }: CoordinateMatch, t: TFunction): PositionRow {
  return {
    glyph: Crosshair,
    title: text,
    description: grid?.name ?? t('common.wgs84'),
    searchText: text,
    showOnMap: () => showPointOnMap(point, 'pin'),
  };
}

function createAddressRow(address: Address, countryCode: CountryCode): PositionRow {
  const { kind, label, inspireId } = address;
  const parcel = inspireId === undefined ? undefined : { countryCode, inspireId };
  return {
    glyph: kind === 'street' ? Signpost : House,
    title: label,
    isNearMiss: kind === 'near-miss',
    showOnMap: () =>
      kind === 'address'
        ? showPointOnMap(address, 'pin', { label, parcel })
        : showPointOnMap(address, 'approximate', { label }),
  };
}

function createStreetRow(street: Street, t: TFunction): PositionRow {
  return {
    glyph: Signpost,
    title: street.name,
    description: street.locality && t('search.nearTown', { town: street.locality }),
    showOnMap: () => showPointOnMap(street, 'approximate', { label: street.name }),
  };
}

function createLocalityRow(locality: Locality, t: TFunction): PositionRow {
  const { name, kind, region, nearbyTown: town } = locality;
  const details = [region, town && t('search.nearTown', { town })].filter(Boolean);
  return {
    glyph: MapPin,
    title: name,
    description: details.length > 0 ? details.join(' · ') : undefined,
    searchText: [name, region].filter(Boolean).join(', '),
    showOnMap: () => showPointOnMap(locality, kind),
  };
}

/** The groups that have rows, in the order in which they are shown. */
export function listPositionGroups(
  { coordinates, addresses, streets, isNearMapCenter, localities }: SearchResults,
  { countryCode }: SearchQuery,
  t: TFunction,
): PositionGroup[] {
  const coordinateGroup = {
    title: t('search.coordinate'),
    rows: coordinates.map((match) => createCoordinateRow(match, t)),
  };
  const localityGroup = {
    title: t('search.places'),
    rows: localities.map((locality) => createLocalityRow(locality, t)),
  };
  const addressGroup = {
    title: t('search.addresses'),
    rows: addresses.map((address) => createAddressRow(address, countryCode)),
  };
  const streetGroup = {
    title: t('search.streets'),
    footnote: [isNearMapCenter && t('search.streetsNearMap'), `© ${STREET_CREDIT.name}`]
      .filter(Boolean)
      .join('\n'),
    rows: streets.map((street) => createStreetRow(street, t)),
  };
  // A postcode is part of an address, whose street is the better answer.
  const groups =
    localities[0]?.kind === 'postcode'
      ? [streetGroup, localityGroup]
      : [coordinateGroup, localityGroup, addressGroup, streetGroup];
  return groups.filter(({ rows }) => rows.length > 0);
}
