import type { LandDataRequest } from '@/domain/api/land-endpoints';
import type { LandData } from '@/domain/land/land-data';

export interface LandDataSource {
  /** A failed source makes its section `UNAVAILABLE`, and leaves the other sections intact. */
  getLandData(request: LandDataRequest): Promise<LandData>;
}
