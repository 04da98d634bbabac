import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { addDocument } from '@/application/project/add-attachments';
import { AppError } from '@/domain/errors/app-error';
import { LIMITS } from '@/domain/limits';
import { MemoryMediaStore } from '../../../dev/project/memory-media-store';
import { TEST_PHOTO_BYTES } from '../../support/adapters/project-adapters';
import { startProjectDevice } from '../../support/project-device';
import { createAcceptingApi } from '../../support/project-fixtures';
import { createTestProject } from '../../support/screens/test-projects';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

async function startUpload(mode) {
  const mediaStore = new MemoryMediaStore();
  mediaStore.setMode(mode);
  vi.spyOn(mediaStore, 'put');
  const device = await startProjectDevice({ mediaStore, api: createAcceptingApi() });
  const { attachments } = await createTestProject(device, { photoCount: 1 });
  device.network.setState({ isOnline: true });
  await vi.advanceTimersByTimeAsync(10);
  return { device, mediaStore, photoId: attachments[0].id };
}

describe('media queue', () => {
  it('uploads a photo and records its remote key', async () => {
    const { device, mediaStore, photoId } = await startUpload('accept');

    const { remoteKey } = await device.attachments.getAttachment(photoId);

    expect(mediaStore.files.get(remoteKey)).toEqual(TEST_PHOTO_BYTES);
  });

  it('retries a failed upload after 2, 4 and 8 seconds', async () => {
    const { mediaStore } = await startUpload('fail');

    await vi.advanceTimersByTimeAsync(2000 + 4000 + 8000);

    expect(mediaStore.put).toHaveBeenCalledTimes(4);
  });

  it('clears the failure once a retry succeeds', async () => {
    const { device, mediaStore, photoId } = await startUpload('fail');
    expect(device.mediaQueue.getState().failures.get(photoId)).toBe('failed');

    mediaStore.setMode('accept');
    await vi.advanceTimersByTimeAsync(2000);

    expect(device.mediaQueue.getState().failures.size).toBe(0);
  });

  it('publishes a refusal and does not retry it', async () => {
    const { device, mediaStore, photoId } = await startUpload('refuse');

    await vi.advanceTimersByTimeAsync(600_000);

    expect(device.mediaQueue.getState().failures.get(photoId)).toBe('refused');
    expect(mediaStore.put).toHaveBeenCalledTimes(1);
  });

  it('uploads a moved photo again, because the erasure of the original deletes its file', async () => {
    const { device, mediaStore, photoId } = await startUpload('accept');
    const target = await device.projects.createProject('Farm South');

    await device.records.moveRecord(photoId, target.id);
    await vi.advanceTimersByTimeAsync(10);

    const [copy] = (await device.projects.loadProjectContent(target.id)).attachments;
    expect(copy.remoteKey).toBe(`user-1/${copy.id}`);
    expect(mediaStore.files.get(copy.remoteKey)).toEqual(TEST_PHOTO_BYTES);
  });
});

describe('account erasure', () => {
  async function eraseAccount({ accountErasureHandlers }) {
    for (const eraseFeatureData of accountErasureHandlers) {
      await eraseFeatureData('user-1');
    }
  }

  it('deletes the remote files', async () => {
    const { device, mediaStore } = await startUpload('accept');

    await eraseAccount(device);

    expect(mediaStore.files.size).toBe(0);
  });

  it('completes when the media store refuses a deletion', async () => {
    const { device, mediaStore } = await startUpload('accept');
    vi.spyOn(mediaStore, 'delete').mockRejectedValue(
      new AppError('media-refused', 'injected refusal'),
    );

    await expect(eraseAccount(device)).resolves.toBeUndefined();
  });

  it('deletes the copies that the pickers left in the cache', async () => {
    const { device } = await startUpload('accept');
    device.filePicker.queueFile('Deed.pdf', '%PDF-1.7');

    await eraseAccount(device);

    expect(device.cacheFiles.files.size).toBe(0);
  });
});

describe('pickers', () => {
  async function pickDocument(sizeBytes) {
    const device = await startProjectDevice();
    const { project } = await createTestProject(device);
    device.filePicker.queueFile('Deed.pdf', new Uint8Array(sizeBytes), 'application/pdf');
    return addDocument(device, project.id);
  }

  it('stores a document of exactly 20 MB', async () => {
    expect(await pickDocument(LIMITS.documentBytes)).toMatchObject({
      sizeBytes: LIMITS.documentBytes,
    });
  });

  it('refuses a larger document and names the limit', async () => {
    await expect(pickDocument(LIMITS.documentBytes + 1)).rejects.toMatchObject({
      code: 'document-too-large',
      details: { limitMb: 20 },
    });
  });

  it('stores a photo that was taken while Android ended the app', async () => {
    const device = await startProjectDevice();
    const { project } = await createTestProject(device);
    device.photoPicker.pickPhotos = () => new Promise(() => undefined);
    void device.addPhotos(project.id, 'camera');
    device.photoPicker.queuePhoto();

    await device.restart();
    await vi.advanceTimersByTimeAsync(0);

    expect((await device.projects.loadProjectContent(project.id)).attachments).toHaveLength(1);
  });
});
