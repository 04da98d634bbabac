import type { LatLon } from '@/domain/geometry/geometry-types';

/** Locations where sources are known to have data, by a prefix of the source id. */
const CHECK_POINTS: Record<string, [lat: number, lon: number]> = {
  'be-vlg': [51.054, 3.725], // Ghent
  'be-wal': [50.466, 4.867], // Namur
  ch: [46.948, 7.447], // Bern
  cz: [50.078, 14.432], // Prague
  'de-bb': [52.4, 13.058], // Potsdam
  'de-bw': [48.776, 9.177], // Stuttgart
  'de-by': [48.137, 11.575], // Munich
  'de-hb': [53.078, 8.806], // Bremen
  'de-he': [50.113, 8.682], // Frankfurt
  'de-hh': [53.55, 9.992], // Hamburg
  'de-mv': [53.629, 11.413], // Schwerin
  'de-ni': [52.522, 7.317], // Lingen
  'de-nw': [51.962, 7.628], // Münster
  'de-rp': [49.444, 7.769], // Kaiserslautern
  'de-sh': [54.323, 10.13], // Kiel
  'de-sl': [49.347, 7.18], // Neunkirchen
  'de-sn': [51.05, 13.738], // Dresden
  'de-st': [52.128, 11.632], // Magdeburg
  'de-th': [50.978, 11.029], // Erfurt
  ee: [59.437, 24.745], // Tallinn
  es: [40.108, -3.388], // Colmenar de Oreja
  eu: [48.135, 16.7], // The Danube floodplain forest east of Vienna
  fi: [60.166, 24.94], // Helsinki
  fr: [45.764, 4.835], // Lyon
  gb: [50.855, -1.53], // The New Forest
  'gb-eng-flood': [51.993, -2.163], // The Avon at Tewkesbury
  'gb-eng-rivers': [51.993, -2.163],
  'gb-sct': [56.396, -3.428], // The Tay at Perth
  'gb-sct-sssi': [55.944, -3.162], // Arthur's Seat
  'gb-wls-flood': [51.478, -3.184], // The Taff at Cardiff
  'gb-wls-sssi': [53.068, -4.076], // Yr Wyddfa
  hr: [45.811, 15.975], // Zagreb
  ie: [53.343, -6.262], // Dublin
  it: [45.464, 9.19], // Milan
  'it-2022': [43.772, 11.255], // Florence
  'it-2023': [41.899, 12.477], // Rome
  lt: [54.685, 25.283], // Vilnius
  lu: [49.611, 6.13], // Luxembourg
  lv: [56.951, 24.11], // Riga
  mapterhorn: [45.764, 4.835], // Lyon
  nl: [52.091, 5.121], // Utrecht
  no: [59.916, 10.745], // Oslo
  pl: [52.229, 21.015], // Warsaw
  pt: [38.712, -9.138], // Lisbon
  ro: [44.433, 26.102], // Bucharest
  'sentinel-2': [45.764, 4.835], // Lyon
  si: [46.052, 14.505], // Ljubljana
  sk: [48.735, 19.146], // Banská Bystrica
  'terrain-tiles': [45.764, 4.835], // Lyon
};

/** The entry with the longest matching prefix applies. */
export function getCheckPoint(sourceId: string): LatLon {
  const [prefix] = Object.keys(CHECK_POINTS)
    .filter((candidate) => `${sourceId}-`.startsWith(`${candidate}-`))
    .sort((first, second) => second.length - first.length);
  if (!prefix) {
    throw new Error(`CHECK_POINTS has no entry for sourceId=${sourceId}`);
  }
  const [lat, lon] = CHECK_POINTS[prefix];
  return { lat, lon };
}
