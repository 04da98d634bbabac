import { useStore } from 'zustand';
import { getAttachmentStatus, type AttachmentStatus } from '@/domain/project/attachment-status';
import type { Attachment } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { useProjectQuery } from './use-project-query';

export interface AttachmentFile {
  /** Null when the file is not on this device. */
  uri: string | null;
  status: AttachmentStatus;
}

/** Returns null until the file has been looked up. */
export function useAttachmentFile({ id, remoteKey }: Attachment): AttachmentFile | null {
  const { attachments, documentFiles, mediaStore, mediaQueue } = useServices();
  const failure = useStore(mediaQueue, ({ failures }) => failures.get(id));
  const { data: path } = useProjectQuery(['attachment-path', id], () =>
    attachments.getLocalPath(id),
  );
  if (path === undefined) {
    return null;
  }
  return {
    uri: path && documentFiles.getUri(path),
    status: getAttachmentStatus({
      isOnDevice: path !== null,
      isUploaded: remoteKey !== null,
      hasMediaStore: mediaStore !== null,
      failure,
    }),
  };
}
