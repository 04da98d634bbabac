import path from 'node:path/posix';
import ts from 'typescript';

export const FEATURE_ROOTS = ['src/domain', 'src/application', 'src/components', 'functions/src'];

/** The feature directory that holds `filePath`, such as `src/domain/plan`; null outside one. */
function findFeatureDirectory(filePath: string): string | null {
  const segments = filePath.split('/');
  const isInFeature = segments.length > 3 && FEATURE_ROOTS.includes(segments.slice(0, 2).join('/'));
  return isInFeature ? segments.slice(0, 3).join('/') : null;
}

function resolveImport(filePath: string, specifier: string): string {
  return specifier.startsWith('.')
    ? path.join(path.dirname(filePath), specifier)
    : specifier.replace(/^@\//, 'src/');
}

/** Returns one message for each pair of sibling directories that import each other. */
export function findMutualImports(sourceByPath: Map<string, string>): string[] {
  const exampleByEdge = new Map<string, string>();
  const messages: string[] = [];
  for (const [filePath, source] of sourceByPath) {
    for (const { fileName } of ts.preProcessFile(source).importedFiles) {
      const importer = findFeatureDirectory(filePath);
      const imported = findFeatureDirectory(resolveImport(filePath, fileName));
      const edge = `${importer} ${imported}`;
      if (!importer || !imported || importer === imported || exampleByEdge.has(edge)) {
        continue;
      }
      const example = `${filePath} imports ${fileName}`;
      exampleByEdge.set(edge, example);
      const reverseExample = exampleByEdge.get(`${imported} ${importer}`);
      if (reverseExample) {
        messages.push(
          `${importer} and ${imported} import each other: ${example}; ${reverseExample}`,
        );
      }
    }
  }
  return messages;
}
