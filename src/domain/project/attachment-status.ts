/** A `failed` transfer is retried with backoff, and a `refused` one at the next start of the app. */
export type TransferFailure = 'failed' | 'refused';

export type AttachmentStatus =
  | 'synced'
  | 'device-only'
  | 'other-device'
  | `${'upload' | 'download'}-${'waiting' | TransferFailure}`;

interface AttachmentFacts {
  isOnDevice: boolean;
  isUploaded: boolean;
  hasMediaStore: boolean;
  failure: TransferFailure | undefined;
}

export function getAttachmentStatus({
  isOnDevice,
  isUploaded,
  hasMediaStore,
  failure,
}: AttachmentFacts): AttachmentStatus {
  if (!hasMediaStore) {
    return isOnDevice ? 'device-only' : 'other-device';
  }
  if (isOnDevice) {
    return isUploaded ? 'synced' : `upload-${failure ?? 'waiting'}`;
  }
  return isUploaded ? `download-${failure ?? 'waiting'}` : 'other-device';
}
