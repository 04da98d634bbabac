import { readGridFile } from '../grid-files';

/** The part of `ServerContext` that a source adapter needs, directed at `sourceServer`. */
export function createSourceContext(sourceServer, environment = {}) {
  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  return {
    clock,
    readGridFile,
    hostQueues: new Map(),
    logger: { warn: () => undefined, error: console.error },
    environment: { ...sourceServer.environment, ...environment },
  };
}
