import type { CountryCode } from '../country/country-code';
import type { BoundingBox } from '../geometry/geometry-types';

export interface GridDefinition {
  epsgCode: number;
  /** The official name, which is not translated. */
  name: string;
  /** The proj4 string. */
  definition: string;
  /** The NTv2 file of the datum shift, which `definition` then leaves out. */
  datumGridFileName?: string;
  /** The valid eastings and northings: the land extent plus at least 20 km. */
  bounds: BoundingBox;
  /** The degrees within which this grid is selected. Defaults to the country's extent. */
  zone?: BoundingBox;
  /** Codes of systems with the same coordinates, apart from the axis order. */
  equivalentEpsgCodes?: number[];
  /** The cadastre also serves this zone far outside it, where it distorts areas by up to 0.9%. */
  isServedNationwide?: boolean;
  /** The zone number that may be written before the six integer digits of an easting. */
  eastingPrefix?: number;
  /** Present where a converted coordinate can differ from the official one by over 0.3 m. */
  conversionAccuracyM?: number;
}

/** The nine conic zones in which French surveyors work. The northing's millions name the zone. */
const FRENCH_CONIC_ZONES = [42, 43, 44, 45, 46, 47, 48, 49, 50].map((lat): GridDefinition => {
  const falseNorthing = (lat - 41) * 1_000_000 + 200_000;
  return {
    epsgCode: 3900 + lat,
    name: `RGF93 / CC${lat}`,
    definition: `+proj=lcc +lat_0=${lat} +lon_0=3 +lat_1=${lat - 0.75} +lat_2=${lat + 0.75} +x_0=1700000 +y_0=${falseNorthing} +ellps=GRS80`,
    bounds: [1070000, falseNorthing - 250_000, 2270000, falseNorthing + 250_000],
  };
});

/** Parameters from the EPSG dataset. Where zones overlap, the earlier grid is selected. */
export const GRID_DEFINITIONS: Record<CountryCode, GridDefinition[]> = {
  BE: [
    {
      epsgCode: 3812,
      name: 'Lambert 2008',
      definition:
        '+proj=lcc +lat_0=50.797815 +lon_0=4.35921583333333 +lat_1=49.8333333333333 +lat_2=51.1666666666667 +x_0=649328 +y_0=665262 +ellps=GRS80',
      bounds: [490000, 490000, 820000, 770000],
    },
    {
      epsgCode: 31370,
      name: 'Lambert 72',
      definition:
        '+proj=lcc +lat_0=90 +lon_0=4.36748666666667 +lat_1=51.1666672333333 +lat_2=49.8333339 +x_0=150000.013 +y_0=5400088.438 +ellps=intl',
      datumGridFileName: 'be_bd72_120s.gsb',
      bounds: [-10000, -10000, 320000, 270000],
    },
  ],
  CH: [
    {
      epsgCode: 2056,
      name: 'LV95',
      definition:
        '+proj=somerc +lat_0=46.9524055555556 +lon_0=7.43958333333333 +k_0=1 +x_0=2600000 +y_0=1200000 +ellps=bessel +towgs84=674.374,15.056,405.346,0,0,0,0',
      bounds: [2460000, 1050000, 2860000, 1330000],
    },
  ],
  CZ: [
    {
      epsgCode: 5514,
      name: 'S-JTSK',
      definition:
        '+proj=krovak +lat_0=49.5 +lon_0=24.8333333333333 +alpha=30.2881397527778 +k=0.9999 +x_0=0 +y_0=0 +ellps=bessel',
      datumGridFileName: 'cz_sjtsk_120s.gsb',
      bounds: [-940000, -1260000, -400000, -910000],
    },
  ],
  DE: [
    {
      epsgCode: 25832,
      name: 'ETRS89 / UTM 32N',
      definition: '+proj=utm +zone=32 +ellps=GRS80',
      bounds: [250000, 5210000, 950000, 6130000],
      zone: [5, 47, 12, 56],
      eastingPrefix: 32,
    },
    {
      epsgCode: 25833,
      name: 'ETRS89 / UTM 33N',
      definition: '+proj=utm +zone=33 +ellps=GRS80',
      bounds: [130000, 5230000, 530000, 6090000],
      zone: [12, 47, 16, 56],
      eastingPrefix: 33,
    },
  ],
  EE: [
    {
      epsgCode: 3301,
      name: 'L-EST97',
      definition:
        '+proj=lcc +lat_0=57.5175539305556 +lon_0=24 +lat_1=59.3333333333333 +lat_2=58 +x_0=500000 +y_0=6375000 +ellps=GRS80',
      bounds: [340000, 6350000, 770000, 6650000],
    },
  ],
  ES: [
    {
      epsgCode: 25829,
      name: 'ETRS89 / UTM 29N',
      definition: '+proj=utm +zone=29 +ellps=GRS80',
      bounds: [450000, 3980000, 800000, 4880000],
      zone: [-10, 35, -6, 44.5],
    },
    {
      epsgCode: 25830,
      name: 'ETRS89 / UTM 30N',
      definition: '+proj=utm +zone=30 +ellps=GRS80',
      bounds: [-40000, 3860000, 1160000, 4890000],
      zone: [-6, 35, 0, 44.5],
      isServedNationwide: true,
    },
    {
      epsgCode: 25831,
      name: 'ETRS89 / UTM 31N',
      definition: '+proj=utm +zone=31 +ellps=GRS80',
      bounds: [210000, 4250000, 640000, 4780000],
      zone: [0, 35, 5, 44.5],
    },
    {
      epsgCode: 4083,
      name: 'REGCAN95 / UTM 28N',
      definition: '+proj=utm +zone=28 +ellps=GRS80',
      bounds: [160000, 3030000, 680000, 3270000],
      zone: [-19, 27, -13, 30],
      equivalentEpsgCodes: [25828, 32628],
    },
  ],
  FI: [
    {
      epsgCode: 3067,
      name: 'ETRS-TM35FIN',
      definition: '+proj=utm +zone=35 +ellps=GRS80',
      bounds: [60000, 6610000, 760000, 7800000],
    },
  ],
  FR: [
    {
      epsgCode: 2154,
      name: 'Lambert-93',
      definition:
        '+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 +ellps=GRS80',
      bounds: [70000, 6020000, 1270000, 7140000],
    },
    ...FRENCH_CONIC_ZONES,
    {
      epsgCode: 5490,
      name: 'RGAF09 / UTM 20N',
      definition: '+proj=utm +zone=20 +ellps=GRS80',
      bounds: [460000, 1560000, 760000, 2030000],
      zone: [-63.5, 14, -60.5, 18.5],
    },
    {
      epsgCode: 2972,
      name: 'RGFG95 / UTM 22N',
      definition: '+proj=utm +zone=22 +ellps=GRS80',
      bounds: [70000, 210000, 460000, 670000],
      zone: [-55, 2, -51, 6],
    },
    {
      epsgCode: 2975,
      name: 'RGR92 / UTM 40S',
      definition: '+proj=utm +zone=40 +south +ellps=GRS80',
      bounds: [290000, 7610000, 400000, 7720000],
      zone: [55, -21.6, 56, -20.6],
    },
    {
      epsgCode: 4471,
      name: 'RGM04 / UTM 38S',
      definition: '+proj=utm +zone=38 +south +ellps=GRS80',
      bounds: [480000, 8530000, 560000, 8630000],
      zone: [44.8, -13.3, 45.5, -12.4],
    },
  ],
  GB: [
    {
      epsgCode: 27700,
      name: 'British National Grid',
      // `+approx` is the faster classical series, which is within about 1 mm on British land.
      definition:
        '+proj=tmerc +approx +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy',
      datumGridFileName: 'gb_ostn15_stride4.gsb',
      bounds: [0, 0, 700000, 1250000],
    },
  ],
  HR: [
    {
      epsgCode: 3765,
      name: 'HTRS96/TM',
      definition: '+proj=tmerc +lat_0=0 +lon_0=16.5 +k=0.9999 +x_0=500000 +y_0=0 +ellps=GRS80',
      bounds: [240000, 4670000, 760000, 5190000],
    },
  ],
  IE: [
    {
      epsgCode: 2157,
      name: 'Irish Transverse Mercator',
      definition:
        '+proj=tmerc +lat_0=53.5 +lon_0=-8 +k=0.99982 +x_0=600000 +y_0=750000 +ellps=GRS80',
      bounds: [400000, 490000, 760000, 990000],
    },
  ],
  IT: [
    {
      epsgCode: 7791,
      name: 'RDN2008 / UTM 32N',
      definition: '+proj=utm +zone=32 +ellps=GRS80',
      bounds: [280000, 4040000, 800000, 5240000],
      zone: [6, 35, 12, 48],
      equivalentEpsgCodes: [6707],
    },
    {
      epsgCode: 7792,
      name: 'RDN2008 / UTM 33N',
      definition: '+proj=utm +zone=33 +ellps=GRS80',
      bounds: [200000, 3900000, 790000, 5250000],
      zone: [12, 35, 18, 48],
      equivalentEpsgCodes: [6708],
    },
    {
      epsgCode: 7793,
      name: 'RDN2008 / UTM 34N',
      definition: '+proj=utm +zone=34 +ellps=GRS80',
      bounds: [210000, 4380000, 320000, 4530000],
      zone: [18, 35, 19, 48],
      equivalentEpsgCodes: [6709],
    },
  ],
  LT: [
    {
      epsgCode: 3346,
      name: 'LKS-94',
      definition: '+proj=tmerc +lat_0=0 +lon_0=24 +k=0.9998 +x_0=500000 +y_0=0 +ellps=GRS80',
      bounds: [270000, 5940000, 710000, 6290000],
    },
  ],
  LU: [
    {
      epsgCode: 2169,
      name: 'LUREF',
      definition:
        '+proj=tmerc +lat_0=49.8333333333333 +lon_0=6.16666666666667 +k=1 +x_0=80000 +y_0=100000 +ellps=intl +towgs84=-189.228,12.0035,-42.6303,-0.48171,-3.09948,2.68639,0.46346',
      bounds: [20000, 30000, 130000, 170000],
    },
  ],
  LV: [
    {
      epsgCode: 3059,
      name: 'LKS-92',
      definition: '+proj=tmerc +lat_0=0 +lon_0=24 +k=0.9996 +x_0=500000 +y_0=-6000000 +ellps=GRS80',
      bounds: [280000, 140000, 790000, 470000],
    },
  ],
  NL: [
    {
      epsgCode: 28992,
      name: 'RD New',
      definition:
        '+proj=sterea +lat_0=52.1561605555556 +lon_0=5.38763888888889 +k=0.9999079 +x_0=155000 +y_0=463000 +ellps=bessel',
      datumGridFileName: 'nl_rdtrans2018_120s.gsb',
      bounds: [-20000, 280000, 310000, 650000],
    },
  ],
  NO: [
    {
      epsgCode: 25832,
      name: 'EUREF89 / UTM 32N',
      definition: '+proj=utm +zone=32 +ellps=GRS80',
      bounds: [230000, 6400000, 790000, 7670000],
      zone: [4, 57, 12, 72],
    },
    {
      epsgCode: 25833,
      name: 'EUREF89 / UTM 33N',
      definition: '+proj=utm +zone=33 +ellps=GRS80',
      bounds: [-100000, 6420000, 1150000, 7970000],
      zone: [12, 57, 22, 72],
      isServedNationwide: true,
    },
    {
      epsgCode: 25835,
      name: 'EUREF89 / UTM 35N',
      definition: '+proj=utm +zone=35 +ellps=GRS80',
      bounds: [230000, 7580000, 680000, 7930000],
      zone: [22, 57, 32, 72],
    },
  ],
  PL: [
    {
      epsgCode: 2180,
      name: 'PL-1992',
      definition: '+proj=tmerc +lat_0=0 +lon_0=19 +k=0.9993 +x_0=500000 +y_0=-5300000 +ellps=GRS80',
      bounds: [140000, 100000, 890000, 810000],
    },
    {
      epsgCode: 2176,
      name: 'PL-2000/15',
      definition: '+proj=tmerc +lat_0=0 +lon_0=15 +k=0.999923 +x_0=5500000 +y_0=0 +ellps=GRS80',
      bounds: [5410000, 5540000, 5640000, 6080000],
    },
    {
      epsgCode: 2177,
      name: 'PL-2000/18',
      definition: '+proj=tmerc +lat_0=0 +lon_0=18 +k=0.999923 +x_0=6500000 +y_0=0 +ellps=GRS80',
      bounds: [6360000, 5440000, 6640000, 6110000],
    },
    {
      epsgCode: 2178,
      name: 'PL-2000/21',
      definition: '+proj=tmerc +lat_0=0 +lon_0=21 +k=0.999923 +x_0=7500000 +y_0=0 +ellps=GRS80',
      bounds: [7360000, 5410000, 7640000, 6070000],
    },
    {
      epsgCode: 2179,
      name: 'PL-2000/24',
      definition: '+proj=tmerc +lat_0=0 +lon_0=24 +k=0.999923 +x_0=8500000 +y_0=0 +ellps=GRS80',
      bounds: [8360000, 5400000, 8540000, 6060000],
    },
  ],
  PT: [
    {
      epsgCode: 3763,
      name: 'PT-TM06',
      definition:
        '+proj=tmerc +lat_0=39.6682583333333 +lon_0=-8.13310833333333 +k=1 +x_0=0 +y_0=0 +ellps=GRS80',
      bounds: [-150000, -330000, 190000, 310000],
    },
  ],
  RO: [
    {
      epsgCode: 3844,
      name: 'Stereo 70',
      definition:
        '+proj=sterea +lat_0=46 +lon_0=25 +k=0.99975 +x_0=500000 +y_0=500000 +ellps=krass +towgs84=2.3287,-147.0425,-92.0802,-0.3092483,0.32482185,0.49729934,5.68906266',
      bounds: [100000, 210000, 900000, 780000],
      equivalentEpsgCodes: [31700],
      conversionAccuracyM: 1.5,
    },
  ],
  SI: [
    {
      epsgCode: 3794,
      name: 'D96/TM',
      definition: '+proj=tmerc +lat_0=0 +lon_0=15 +k=0.9999 +x_0=500000 +y_0=-5000000 +ellps=GRS80',
      bounds: [340000, 0, 650000, 220000],
    },
  ],
  SK: [
    {
      epsgCode: 5514,
      name: 'S-JTSK',
      definition:
        '+proj=krovak +lat_0=49.5 +lon_0=24.8333333333333 +alpha=30.2881397527778 +k=0.9999 +x_0=0 +y_0=0 +ellps=bessel',
      datumGridFileName: 'sk_sjtsk_120s.gsb',
      bounds: [-620000, -1360000, -140000, -1100000],
    },
  ],
};
