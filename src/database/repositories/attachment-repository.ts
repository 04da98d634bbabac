import type { AttachmentRepository, DeviceOnlyFiles } from '@/application/project/repositories';
import type { Project } from '@/domain/project/entities';
import { convertToAttachment, convertToProject } from '@/domain/records/record-conversion';
import { createEntry, createIdentity, editEntry, runWrite } from '../records/record-edits';
import {
  findVisibleEntry,
  listActiveProjects,
  listVisibleRecords,
  requireVisibleEntry,
} from '../records/record-queries';
import type { GetRecordStore, RecordStore } from '../records/record-store';

async function countDeviceOnlyFiles(
  store: RecordStore,
  project: Project,
): Promise<DeviceOnlyFiles> {
  const files = { project, fileCount: 0, sizeBytes: 0 };
  for (const record of await listVisibleRecords(store, 'attachment', { projectId: project.id })) {
    if (record.remoteKey === null && (await store.files.isStored(record))) {
      files.fileCount += 1;
      files.sizeBytes += record.sizeBytes;
    }
  }
  return files;
}

export function createAttachmentRepository(getStore: GetRecordStore): AttachmentRepository {
  return {
    addAttachment: (projectId, { type, fileName, mime, uri }) =>
      runWrite(getStore, async (store) => {
        const { documentFiles } = store.context;
        await requireVisibleEntry(store, 'project', projectId);
        const fields = { attachmentType: type, fileName, mime, sizeBytes: 0, remoteKey: null };
        const entry = createEntry(store, 'attachment', createIdentity(store, projectId), fields);
        const path = store.files.getPath(entry.record);
        await documentFiles.copyFromUri(uri, path);
        const record = { ...entry.record, sizeBytes: (await documentFiles.getFileSize(path)) ?? 0 };
        await store.putEntry({ ...entry, record }, 'local');
        return convertToAttachment(record);
      }),

    updateCaption: (attachmentId, caption) =>
      runWrite(getStore, async (store) => {
        const entry = await requireVisibleEntry(store, 'attachment', attachmentId);
        await store.putEntry(editEntry(store, entry, { caption }), 'local');
      }),

    async getAttachment(attachmentId) {
      const entry = await findVisibleEntry(await getStore(), 'attachment', attachmentId);
      return entry && convertToAttachment(entry.record);
    },

    async getLocalPath(attachmentId) {
      const store = await getStore();
      const record = (await store.getEntry('attachment', attachmentId))?.record;
      return record && (await store.files.isStored(record)) ? store.files.getPath(record) : null;
    },

    async listDeviceOnlyFiles() {
      const store = await getStore();
      const projects = (await listActiveProjects(store)).map(convertToProject);
      const counts = await Promise.all(
        projects.map((project) => countDeviceOnlyFiles(store, project)),
      );
      return counts.filter(({ fileCount }) => fileCount > 0);
    },
  };
}
