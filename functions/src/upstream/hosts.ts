import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export interface RequestRate {
  maxCount: number;
  windowMs: number;
}

/** What a server tolerates from us, whichever of its sources is requested. */
export interface HostLimits {
  /** Simultaneous requests from one function instance. */
  maxConcurrency: number;
  /** The rate of one function instance. Requests above it wait. */
  pace?: RequestRate;
  /** The rate of all instances together, counted in Firestore. Requests above it fail. */
  budget?: RequestRate;
  /** The status with which the host means HTTP 429. */
  throttleStatus?: number;
  /** The pause after a throttled request whose response has no Retry-After. */
  pauseMs: number;
}

export interface Host extends HostLimits {
  name: string;
}

const DEFAULT_LIMITS: HostLimits = { maxConcurrency: 8, pauseMs: 5000 };

/** By host name, with the first path segment where only that part of the host is limited. */
const HOST_LIMITS: Partial<Record<string, Partial<HostLimits>>> = {
  'aks.geoportaal.ee': { pace: { maxCount: 2500, windowMs: 10 * millisecondsInMinute } },
  // The terms of use allow a mean of 20 requests a minute.
  'api3.geo.admin.ch': { pace: { maxCount: 100, windowMs: 5 * millisecondsInMinute } },
  'data.geopf.fr': { maxConcurrency: 24 },
  'environment.data.gov.uk/spatialdata': {
    pace: { maxCount: 15, windowMs: millisecondsInMinute },
    throttleStatus: 403,
    pauseMs: millisecondsInMinute,
  },
  // The land data of one parcel takes nine requests.
  'map.sepa.org.uk': { maxConcurrency: 12 },
  // Resets parallel connections, and blocks a network for hours after about 320 requests in one.
  'ovc.catastro.meh.es': {
    maxConcurrency: 1,
    budget: { maxCount: 280, windowMs: millisecondsInHour },
    throttleStatus: 403,
    pauseMs: 10 * millisecondsInMinute,
  },
  's3.amazonaws.com': { maxConcurrency: 12 },
  // Blocks busy addresses.
  'services.gugik.gov.pl': { maxConcurrency: 2 },
  'tiles.mapterhorn.com': { maxConcurrency: 12 },
  'wmts.terrascope.be': { maxConcurrency: 12 },
  'www.planning.data.gov.uk': {
    pace: { maxCount: 500, windowMs: millisecondsInMinute },
    pauseMs: millisecondsInMinute,
  },
  'www1.agenziaentrate.gov.it': { maxConcurrency: 2 },
};

/** `fallbackLimits` applies where the host of `url` has no entry in the table. */
export function getHost(url: string, fallbackLimits?: Partial<HostLimits>): Host {
  const { host, pathname } = new URL(url);
  const scopedName = `${host}/${pathname.split('/')[1]}`;
  const name = scopedName in HOST_LIMITS ? scopedName : host;
  return { name, ...DEFAULT_LIMITS, ...(HOST_LIMITS[name] ?? fallbackLimits) };
}
