const DEVELOPMENT_SOURCE_PATTERN = /^(\.\.\/|\/)*(dev|test|bench)\//;

/** `sources` are source map entries: relative to the map (esbuild) or to the project (Metro). */
export function listDevelopmentSources(sources: string[]): string[] {
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
