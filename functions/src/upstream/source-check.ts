import type { UpstreamClient } from './upstream-client';
import type { UpstreamSource } from './upstream-source';

/** One known request with which an operator verifies a source before a release. */
export interface SourceCheck {
  source: UpstreamSource;
  /** Resolves to a short description of the answer, and rejects when it is not the expected one. */
  runCheck(client: UpstreamClient): Promise<string>;
}
