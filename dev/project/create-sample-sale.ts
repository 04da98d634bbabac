import type { Services } from '@/application/services';
import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import { DEMO_PARCELS } from '../demo/demo-locations';

const LOTS = [
  { Farmyard: DEMO_PARCELS.farmyard, Orchard: DEMO_PARCELS.orchard },
  { Paddock: DEMO_PARCELS.paddock, 'Stone barn': DEMO_PARCELS.barn },
  {
    'Church Field': DEMO_PARCELS.field,
    'Pond Field': DEMO_PARCELS.pondField,
    'Long Meadow': DEMO_PARCELS.meadow,
  },
];

/** Creates a farm sale in three lots and resolves to its id. Its seven views need the paid plan. */
export async function createSampleSale({
  api,
  projects,
  records,
  savedParcels,
}: Services): Promise<string> {
  const { id: projectId } = await projects.createProject('Merebrook Farm sale');
  for (const [colorIndex, parcelsByName] of LOTS.entries()) {
    const lot = { name: `Lot ${colorIndex + 1}`, colorIndex };
    for (const [name, { countryCode, inspireId }] of Object.entries(parcelsByName)) {
      const { parcel } = await api.callEndpoint(lookupParcelEndpoint, {
        kind: 'id',
        countryCode,
        inspireId,
      });
      const { id } = await savedParcels.addParcel(projectId, parcel);
      await records.updateLabels([id], { name, lot });
    }
  }
  return projectId;
}
