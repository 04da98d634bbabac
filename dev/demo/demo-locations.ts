// Known locations in the generated demo sites. The villages and identifiers are invented.
import type { CountryCode } from '@/domain/country/country-code';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { ParcelReference } from '@/domain/parcel/parcel';

export interface DemoParcel extends ParcelReference {
  /** A tap here opens the parcel. */
  point: LatLon;
}

export interface DemoVillage {
  countryCode: CountryCode;
  name: string;
  region: string;
  center: LatLon;
}

function defineParcel(
  countryCode: CountryCode,
  inspireId: string,
  lat: number,
  lon: number,
): DemoParcel {
  return { countryCode, inspireId, point: { lat, lon } };
}

export const DEMO_PARCELS = {
  /** 12 corners. Its neighbours include `farmyard`, `orchard` and `cottage`. */
  field: defineParcel('GB', '90400011', 51.812063, -1.870351),
  /** The pond is a hole. */
  pondField: defineParcel('GB', '90400024', 51.810951, -1.873412),
  farmyard: defineParcel('GB', '90400037', 51.811125, -1.871991),
  orchard: defineParcel('GB', '90400050', 51.812036, -1.872223),
  paddock: defineParcel('GB', '90400063', 51.80998, -1.872239),
  /** 4 corners. It lies inside `paddock`, so its point is in both titles. */
  barn: defineParcel('GB', '90400076', 51.810468, -1.872009),
  meadow: defineParcel('GB', '90400089', 51.810671, -1.869683),
  /** 4,323 corners. */
  wood: defineParcel('GB', '90400102', 51.815172, -1.875337),
  /** 4 corners. */
  cottage: defineParcel('GB', '90410100', 51.812002, -1.869075),
};

/** These have a registered area that differs from the computed one. */
export const FRENCH_DEMO_PARCELS = {
  field: defineParcel('FR', '41999000ZA0016', 47.748986, 1.329902),
  house: defineParcel('FR', '41999000ZA0001', 47.748266, 1.330706),
};

/** Points of the British site that are in no parcel. */
export const DEMO_EMPTY_POINTS = {
  lane: { lat: 51.810716, lon: -1.871881 },
  pond: { lat: 51.811363, lon: -1.874274 },
} satisfies Record<string, LatLon>;

export const DEMO_STREETS = {
  /** The farm and the houses of Merebrook lie on it. */
  lane: 'Church Lane',
  northRoad: 'Mill Road',
  southRoad: 'Orchard Way',
  /** The houses of Bornéville lie on it. */
  frenchStreet: 'Rue de la Borne',
  frenchTrack: 'Chemin des Vignes',
};

export const DEMO_FARM_NAME = 'Merebrook Farm';
export const DEMO_FARM_CENTER: LatLon = { lat: 51.8115, lon: -1.8713 };

export const DEMO_VILLAGES: DemoVillage[] = [
  {
    countryCode: 'GB',
    name: 'Merebrook',
    region: 'Gloucestershire',
    center: { lat: 51.812083, lon: -1.86657 },
  },
  {
    countryCode: 'FR',
    name: 'Bornéville',
    region: 'Loir-et-Cher',
    center: { lat: 47.748508, lon: 1.33173 },
  },
];
