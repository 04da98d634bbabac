import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';

interface StoredPhoto {
  projectId: string;
  /** Null when the file is not on this device. */
  uri: string | null;
}

/** Null until it has loaded, and for a photo that was deleted. */
export function useStoredPhoto(photoId: string): StoredPhoto | null {
  const { attachments, documentFiles } = useServices();
  const { data = null } = useProjectQuery(['stored-photo', photoId], async () => {
    const photo = await attachments.getAttachment(photoId);
    const path = await attachments.getLocalPath(photoId);
    return photo && { projectId: photo.projectId, uri: path && documentFiles.getUri(path) };
  });
  return data;
}
