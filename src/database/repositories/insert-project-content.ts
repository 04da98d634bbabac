import type { Attachment, ProjectContent, ProjectItem } from '@/domain/project/entities';
import { findUnusedName } from '@/domain/project/find-unused-name';
import type { RecordEntry } from '@/domain/records/record-entry';
import { remapReferences } from '@/domain/records/record-references';
import type { RecordOf } from '@/domain/records/records';
import { encodeDrawing, encodeParcel } from '../records/encode-shapes';
import {
  createCopyIdentity,
  createEntry,
  createIdentity,
  type RecordIdentity,
} from '../records/record-edits';
import { assertParcelCount } from '../records/record-limits';
import { listActiveProjects } from '../records/record-queries';
import type { RecordStore } from '../records/record-store';

/** Writes the files and then the records as one batch. Files without a record are orphans. */
export async function insertProjectContent(
  store: RecordStore,
  content: ProjectContent,
  getAttachmentUri: (attachment: Attachment) => string | null,
): Promise<RecordOf<'project'>> {
  assertParcelCount(content.parcels.length);
  const { createUuid, documentFiles } = store.context;
  const usedNames = (await listActiveProjects(store)).map((other) => other.name);
  const name = findUnusedName(content.project.name, usedNames);
  const project = createEntry(store, 'project', createIdentity(store), {
    ...content.project,
    name,
  });
  const entries: RecordEntry[] = [project];
  const newIds = new Map<string, string>();

  function assignIdentity(item: ProjectItem): RecordIdentity {
    const identity = createCopyIdentity(store, item, project.record.id);
    newIds.set(item.id, identity.id);
    return identity;
  }

  for (const attachment of content.attachments) {
    const fields = { ...attachment, attachmentType: attachment.type, remoteKey: null };
    const entry = createEntry(store, 'attachment', assignIdentity(attachment), fields);
    const uri = getAttachmentUri(attachment);
    if (uri !== null) {
      await documentFiles.copyFromUri(uri, store.files.getPath(entry.record));
    }
    entries.push(entry);
  }
  for (const parcel of content.parcels) {
    const { fields, geometry } = encodeParcel(parcel, createUuid());
    const entry = createEntry(store, 'parcel', assignIdentity(parcel), fields);
    await documentFiles.writeFile(store.files.getPath(entry.record), geometry);
    entries.push(entry);
  }
  for (const drawing of content.drawings) {
    const { fields, geometry } = encodeDrawing(remapReferences(drawing, newIds), createUuid());
    const entry = createEntry(store, 'drawing', assignIdentity(drawing), fields);
    await documentFiles.writeFile(store.files.getPath(entry.record), geometry);
    entries.push(entry);
  }
  for (const note of content.notes) {
    entries.push(createEntry(store, 'note', assignIdentity(note), note));
  }
  for (const cornerRecord of content.cornerRecords) {
    const fields = remapReferences(cornerRecord, newIds);
    entries.push(createEntry(store, 'corner-record', assignIdentity(cornerRecord), fields));
  }

  await store.insertEntries(entries);
  return project.record;
}
