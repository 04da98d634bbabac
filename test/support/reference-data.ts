import path from 'node:path';

/** Resolves a path in the third-party data directory given to `npm run test:conformance`. */
export function getReferencePath(relativePath) {
  return path.resolve(process.env.REFERENCE_DATA_DIRECTORY, relativePath);
}
