import { Asset } from 'expo-asset';
import type { Services } from '@/application/services';
import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import { createDrawingDraft } from '@/domain/drawing/create-drawing-draft';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { reencodePhoto } from '@/infrastructure/project/expo-photo-picker';
import { DEMO_PARCELS } from '../demo/demo-locations';
import samplePhoto from './sample-photo.png';

const SAMPLE_PARCELS = [DEMO_PARCELS.field, DEMO_PARCELS.farmyard, DEMO_PARCELS.pondField];
const SAMPLE_NOTE =
  'Stone at corner 3 is under the hedge\nIt stands about 2 m east of the gate. The neighbour agrees that the ditch is the boundary.';
/** `[lat, lon]` offsets in degrees from a point in the field. */
const PLOT_OFFSETS = [
  [0.0002, -0.0004],
  [0.00025, 0.0003],
  [-0.00015, 0.0004],
  [-0.0002, -0.0003],
];

function listPlotCorners({ lat, lon }: LatLon): LatLon[] {
  return PLOT_OFFSETS.map(([latOffset, lonOffset]) => ({
    lat: lat + latOffset,
    lon: lon + lonOffset,
  }));
}

/** Creates a project of demo parcels for the signed-in account and resolves to its id. */
export async function createSampleProject(services: Services): Promise<string> {
  const { id: projectId } = await services.projects.createProject('Home Farm');
  for (const { countryCode, inspireId } of SAMPLE_PARCELS) {
    const query = { kind: 'id', countryCode, inspireId } as const;
    const { parcel } = await services.api.callEndpoint(lookupParcelEndpoint, query);
    await services.savedParcels.addParcel(projectId, parcel);
  }

  const points = listPlotCorners(DEMO_PARCELS.field.point);
  const draft = await createDrawingDraft(
    { kind: 'measure', name: 'Proposed paddock', points, closed: true },
    services.readGridFile,
  );
  await services.drawings.addDrawing(projectId, draft);
  await services.notes.addNote(projectId, SAMPLE_NOTE);

  const asset = await Asset.fromModule(samplePhoto).downloadAsync();
  await services.attachments.addAttachment(projectId, {
    type: 'photo',
    fileName: 'boundary-stone.jpg',
    mime: 'image/jpeg',
    uri: await reencodePhoto(asset.localUri ?? asset.uri),
  });
  return projectId;
}
