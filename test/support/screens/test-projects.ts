import { createPickedPhoto } from '../adapters/project-adapters';

/** Stores a project for the signed-in account and resolves to its `ProjectContent`. */
export async function createTestProject(
  services,
  { name = 'Farm North', parcels = [], drawings = [], notes = [], photoCount = 0 } = {},
) {
  const { id: projectId } = await services.projects.createProject(name);
  for (const parcel of parcels) {
    await services.savedParcels.addParcel(projectId, parcel);
  }
  for (const draft of drawings) {
    await services.drawings.addDrawing(projectId, draft);
  }
  for (const text of notes) {
    await services.notes.addNote(projectId, text);
  }
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber++) {
    await services.attachments.addAttachment(projectId, {
      type: 'photo',
      fileName: `photo-${photoNumber}.jpg`,
      mime: 'image/jpeg',
      uri: createPickedPhoto(services.cacheFiles),
    });
  }
  return services.projects.loadProjectContent(projectId);
}
