import type { LandDataRequest } from '@/domain/api/land-endpoints';
import type { LandData } from '@/domain/land/land-data';
import type { Requester } from '../upstream/requester';

export interface LandDataSource {
  /** A failed source makes its section `UNAVAILABLE`, and leaves the other sections intact. */
  getLandData(request: LandDataRequest, requester?: Requester): Promise<LandData>;
}
