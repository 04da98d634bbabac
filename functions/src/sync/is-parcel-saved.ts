import { getParcelKey, type ParcelReference } from '@/domain/parcel/parcel';
import type { ServerContext } from '../server-context';
import { getRecordCollection, isActiveDocument } from './record-documents';

/** True when the parcel is in a project of `uid`, and neither of the two is deleted. */
export async function isParcelSaved(
  { firestore }: ServerContext,
  uid: string,
  reference: ParcelReference,
): Promise<boolean> {
  const collection = getRecordCollection(firestore, uid);
  const { docs: parcels } = await collection
    .where('parcelKey', '==', getParcelKey(reference))
    .select('record.projectId')
    .get();
  const projects = await Promise.all(
    parcels.map((parcel) => collection.doc(parcel.get('record.projectId')).get()),
  );
  return projects.some(isActiveDocument);
}
