import { z } from 'zod';
import type { Environment } from '../server-context';
import type { HostLimits } from './hosts';

/** A public data service. */
export interface UpstreamSource {
  /** Kebab-case and unique. `fr-cadastre` is configured by `SOURCE_URL_FR_CADASTRE`. */
  id: string;
  /** Its host determines the limits, also where the configuration replaces the URL. */
  defaultUrl: string;
  /** For a host that comes from the configuration, and is therefore not in `hosts.ts`. */
  hostLimits?: Partial<HostLimits>;
  /** Defaults to one hour. */
  cacheTtlMs?: number;
  /** Further attempts after a failed transfer, except after a timeout. Defaults to 0. */
  retryCount?: number;
  /** Treats a redirect as a failure. */
  refusesRedirects?: boolean;
}

const DEFAULT_TIMEOUT_MS = 10_000;

const urlSchema = z.url({ protocol: /^https?$/ });
const timeoutSchema = z.coerce.number().int().positive().default(DEFAULT_TIMEOUT_MS);

/** Returns undefined for an unset or empty variable, and throws for a value that is not a URL. */
export function readUrlVariable(
  environment: Environment,
  variableName: string,
): string | undefined {
  const url = environment[variableName];
  if (url && !urlSchema.safeParse(url).success) {
    throw new Error(`environment variable ${variableName} must be an http or https URL`);
  }
  return url || undefined;
}

export function getUrlVariableName({ id }: Pick<UpstreamSource, 'id'>): string {
  return `SOURCE_URL_${id.toUpperCase().replaceAll('-', '_')}`;
}

/** The first of `SOURCE_URL_<ID>`, `<SOURCE_MIRROR_URL>/<id>` and `defaultUrl` that is set. */
export function getSourceUrl(environment: Environment, source: UpstreamSource): string {
  const mirrorUrl = readUrlVariable(environment, 'SOURCE_MIRROR_URL');
  return (
    readUrlVariable(environment, getUrlVariableName(source)) ??
    (mirrorUrl ? `${mirrorUrl}/${source.id}` : source.defaultUrl)
  );
}

/** The deadline of one source request, from the moment at which it is sent. */
export function getSourceTimeoutMs(environment: Environment): number {
  return timeoutSchema.parse(environment.SOURCE_TIMEOUT_MS);
}
