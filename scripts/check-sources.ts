// Usage: npm run check:sources -- [<source id prefix>...]
import pLimit from 'p-limit';
import { systemClock } from '@/domain/clock';
import { listCadastreSourceChecks } from '../functions/src/cadastre/cadastre-source-checks';
import { deedSourceChecks } from '../functions/src/deeds/deed-source-checks';
import { createGridFileReader } from '../functions/src/grid-file-reader';
import { listLandSourceChecks } from '../functions/src/land/land-source-checks';
import { listAddressSourceChecks } from '../functions/src/search/address-source-checks';
import { postcodeSourceCheck } from '../functions/src/search/british-postcodes';
import { defineStreetSourceCheck } from '../functions/src/streets/street-source-check';
import { listTileSourceChecks } from '../functions/src/tiles/tile-source-checks';
import type { SourceCheck } from '../functions/src/upstream/source-check';
import {
  createUpstreamClient,
  type UpstreamClient,
} from '../functions/src/upstream/upstream-client';
import { runMain } from './run-main';

interface CheckResult {
  sourceId: string;
  status: 'ok' | 'FAILED';
  durationMs: number;
  description: string;
}

const CONCURRENT_CHECK_COUNT = 8;
const MAX_DESCRIPTION_LENGTH = 100;
// The table shows each failure, so the client's own log would repeat it.
const SILENT_LOGGER = { warn: () => undefined, error: () => undefined };

function listChecks(idPrefixes: string[]): SourceCheck[] {
  const readGridFile = createGridFileReader('assets');
  const checks = [
    ...listCadastreSourceChecks(readGridFile),
    ...listTileSourceChecks(process.env),
    ...listLandSourceChecks(readGridFile),
    defineStreetSourceCheck({ environment: process.env, logger: SILENT_LOGGER }),
    ...listAddressSourceChecks(readGridFile),
    ...deedSourceChecks,
    postcodeSourceCheck,
  ];
  return checks.filter(
    ({ source }) =>
      idPrefixes.length === 0 || idPrefixes.some((prefix) => source.id.startsWith(prefix)),
  );
}

function describeRootCause(error: unknown): string {
  return error instanceof Error && error.cause ? describeRootCause(error.cause) : String(error);
}

async function runSourceCheck(check: SourceCheck, client: UpstreamClient): Promise<CheckResult> {
  const startedAt = Date.now();
  const outcome = await check.runCheck(client).then(
    (description) => ({ status: 'ok' as const, description }),
    (error: unknown) => ({ status: 'FAILED' as const, description: describeRootCause(error) }),
  );
  return { sourceId: check.source.id, durationMs: Date.now() - startedAt, ...outcome };
}

function printRow(sourceId: string, status: string, duration: string, description: string): void {
  const summary = description.replace(/\s+/g, ' ').slice(0, MAX_DESCRIPTION_LENGTH);
  console.log(`${sourceId.padEnd(26)}${status.padEnd(6)}${duration.padStart(10)}  ${summary}`);
}

runMain(async () => {
  const idPrefixes = process.argv.slice(2);
  const checks = listChecks(idPrefixes);
  if (checks.length === 0) {
    throw new Error(`no source id starts with idPrefixes=${idPrefixes.join(',')}`);
  }
  const client = createUpstreamClient({
    environment: process.env,
    logger: SILENT_LOGGER,
    clock: systemClock,
    hostQueues: new Map(),
  });
  const results = await pLimit(CONCURRENT_CHECK_COUNT).map(checks, (check) =>
    runSourceCheck(check, client),
  );

  printRow('Source', 'Status', 'Time', 'Answer');
  for (const { sourceId, status, durationMs, description } of results) {
    printRow(sourceId, status, `${durationMs} ms`, description);
  }
  const passedCount = results.filter(({ status }) => status === 'ok').length;
  console.log(`${passedCount} of ${results.length} sources passed`);
  process.exitCode = passedCount === results.length ? 0 : 1;
});
