import { readdirSync, readFileSync } from 'node:fs';
import { FEATURE_ROOTS, findMutualImports } from './find-mutual-imports';

const filePaths = FEATURE_ROOTS.flatMap((root) =>
  readdirSync(root, { recursive: true, encoding: 'utf8' }).map((name) => `${root}/${name}`),
).filter((filePath) => /\.tsx?$/.test(filePath));

const sourceByPath = new Map(
  filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
);
for (const message of findMutualImports(sourceByPath)) {
  console.error(message);
  process.exitCode = 1;
}
