import type { ProjectRepository } from '@/application/project/repositories';
import { correctScottishContent } from '@/domain/migration/correct-scottish-records';
import { createProjectListing } from '@/domain/records/project-listing';
import { assembleProjectContent } from '@/domain/records/assemble-project-content';
import { convertToProject } from '@/domain/records/record-conversion';
import { createEntry, createIdentity, editEntry, runWrite } from '../records/record-edits';
import { canAddProject, assertProjectLimit, type GetProjectLimit } from '../records/record-limits';
import {
  findVisibleEntry,
  listVisibleRecords,
  requireVisibleEntry,
} from '../records/record-queries';
import type { GetRecordStore } from '../records/record-store';
import { insertProjectContent } from './insert-project-content';

export function createProjectRepository(
  getStore: GetRecordStore,
  getProjectLimit: GetProjectLimit,
): ProjectRepository {
  return {
    async listProjects() {
      const store = await getStore();
      return (await store.listIndexRows())
        .flatMap(({ summary }) => summary ?? [])
        .sort((first, second) => second.lastEditedAt - first.lastEditedAt);
    },

    async getProject(projectId) {
      const entry = await findVisibleEntry(await getStore(), 'project', projectId);
      return entry && convertToProject(entry.record);
    },

    async loadProjectContent(projectId) {
      const store = await getStore();
      const project = await findVisibleEntry(store, 'project', projectId);
      if (!project) {
        return null;
      }
      const records = (await store.listAllEntries(projectId)).map(({ record }) => record);
      return assembleProjectContent(project.record, records, store.files);
    },

    async loadProjectListing(projectId) {
      const store = await getStore();
      const project = await findVisibleEntry(store, 'project', projectId);
      const records = (await store.listAllEntries(projectId))
        .map(({ record }) => record)
        .filter(({ id }) => !store.corruptIds.has(id));
      return project && createProjectListing(project.record, records);
    },

    async listItemBoundingBoxes(projectId) {
      const store = await getStore();
      const parcels = await listVisibleRecords(store, 'parcel', { projectId });
      const drawings = await listVisibleRecords(store, 'drawing', { projectId });
      return [...parcels, ...drawings].map(({ boundingBox }) => boundingBox);
    },

    canCreateProject: async () => canAddProject(await getStore(), getProjectLimit()),

    createProject: (name) =>
      runWrite(getStore, async (store) => {
        await assertProjectLimit(store, getProjectLimit());
        const entry = createEntry(store, 'project', createIdentity(store), { name });
        await store.putEntry(entry, 'local');
        return convertToProject(entry.record);
      }),

    importProject: (content, getAttachmentUri) =>
      runWrite(getStore, async (store) => {
        await assertProjectLimit(store, getProjectLimit());
        const currentContent = await correctScottishContent(content, store.context.readGridFile);
        return convertToProject(
          await insertProjectContent(store, currentContent, getAttachmentUri),
        );
      }),

    renameProject: (projectId, name) =>
      runWrite(getStore, async (store) => {
        const entry = await requireVisibleEntry(store, 'project', projectId);
        await store.putEntry(editEntry(store, entry, { name }), 'local');
      }),
  };
}
