import type { ReadGridFile } from '../geodesy/grid-converter';
import { computeBoundary } from '../geometry/boundary';
import type { BoundingBox } from '../geometry/geometry-types';
import { computeHaversineDistanceM } from '../navigation/corner-guidance';
import { findNearestCorner } from '../navigation/corner-selection';
import type { Parcel, ParcelReference } from '../parcel/parcel';
import { correctScottishPoint, correctScottishSnapshot } from '../parcel/scottish-correction';
import type { CornerRecord, ProjectContent } from '../project/entities';

const SCOTLAND_MIN_LAT = 54.6;
/** The correction reproduces a corner to 1 mm. */
const MATCH_TOLERANCE_M = 0.005;

type CornerFields = Pick<CornerRecord, 'cornerNumber' | 'cornerPosition' | 'measurement'>;

/** Selects the parcels whose snapshot is worth reading. */
export function mayBeScottish(
  { countryCode }: ParcelReference,
  [, , , north]: BoundingBox,
): boolean {
  return countryCode === 'GB' && north >= SCOTLAND_MIN_LAT;
}

/**
 * The corrected fields of a record that was made on the uncorrected form of `snapshot`, or else null.
 * Only such a record lands on a corner when it is shifted, so none is shifted twice.
 */
export async function correctScottishCorner(
  { cornerPosition, measurement }: CornerFields,
  snapshot: Parcel,
  readGridFile: ReadGridFile,
): Promise<CornerFields | null> {
  if (snapshot.sourceId !== 'gb-ros') {
    return null;
  }
  const shiftedPosition = await correctScottishPoint(cornerPosition, readGridFile);
  const corner = findNearestCorner(computeBoundary(snapshot).corners, shiftedPosition);
  if (computeHaversineDistanceM(corner, shiftedPosition) > MATCH_TOLERANCE_M) {
    return null;
  }
  return {
    cornerNumber: corner.number,
    cornerPosition: { lat: corner.lat, lon: corner.lon },
    measurement: measurement && {
      ...measurement,
      offsetM: computeHaversineDistanceM(measurement, corner),
    },
  };
}

/** For content of format 1 that is read but never rewritten, such as a public link's. */
export async function correctScottishContent<
  Content extends Pick<ProjectContent, 'parcels' | 'cornerRecords'>,
>(content: Content, readGridFile: ReadGridFile): Promise<Content> {
  const parcels = await Promise.all(
    content.parcels.map(async (item) => ({
      ...item,
      snapshot: await correctScottishSnapshot(item.snapshot, readGridFile),
    })),
  );
  const cornerRecords = await Promise.all(
    content.cornerRecords.map(async (record) => {
      const snapshot = parcels.find(({ id }) => id === record.itemId)?.snapshot;
      return {
        ...record,
        ...(snapshot && (await correctScottishCorner(record, snapshot, readGridFile))),
      };
    }),
  );
  return { ...content, parcels, cornerRecords };
}
