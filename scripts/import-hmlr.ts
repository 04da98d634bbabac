import { createReadStream } from 'node:fs';
import { parseArgs } from 'node:util';
import {
  importTitles,
  type ImportReport,
} from '../functions/src/cadastre/land-registry/import-titles';
import { createOperatorContext } from './operator-context';
import { runMain } from './run-main';

const USAGE = 'Usage: npm run import:hmlr -- <file.gml> [--authority <name>]';

function printProgress({
  writtenCount,
  unchangedCount,
  skippedIds,
  titleCount,
}: ImportReport): void {
  console.log(`${writtenCount + unchangedCount + skippedIds.length} of ${titleCount} titles`);
}

function printReport(report: ImportReport): void {
  const { authorityId, writtenCount, unchangedCount, withdrawnCount, skippedIds } = report;
  console.log(
    `Authority ${authorityId}: ${writtenCount} written, ${unchangedCount} unchanged, ${withdrawnCount} withdrawn`,
  );
  if (skippedIds.length > 0) {
    console.warn(`Skipped for unsupported or oversized geometry: ${skippedIds.join(', ')}`);
  }
}

runMain(async () => {
  const { values, positionals } = parseArgs({
    options: { authority: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const report = await importTitles(createOperatorContext().firestore, {
    openFile: () => createReadStream(positionals[0], 'utf8'),
    authorityId: values.authority,
    onProgress: printProgress,
  });
  printReport(report);
});
