import type { Repositories } from '@/application/project/repositories';
import type { GetProjectLimit } from '../records/record-limits';
import type { GetRecordStore } from '../records/record-store';
import { createAttachmentRepository } from './attachment-repository';
import { createCornerRecordRepository } from './corner-record-repository';
import { createDrawingRepository } from './drawing-repository';
import { createNoteRepository } from './note-repository';
import { createProjectRepository } from './project-repository';
import { createRecordRepository } from './record-repository';
import { createSavedParcelRepository } from './saved-parcel-repository';

export function createRepositories(
  getStore: GetRecordStore,
  getProjectLimit: GetProjectLimit,
): Repositories {
  return {
    projects: createProjectRepository(getStore, getProjectLimit),
    savedParcels: createSavedParcelRepository(getStore),
    drawings: createDrawingRepository(getStore),
    notes: createNoteRepository(getStore),
    cornerRecords: createCornerRecordRepository(getStore),
    attachments: createAttachmentRepository(getStore),
    records: createRecordRepository(getStore),
  };
}
