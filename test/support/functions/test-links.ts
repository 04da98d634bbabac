import { expect } from 'vitest';
import {
  createLinkDraftEndpoint,
  publishLinkEndpoint,
  uploadLinkPhotoEndpoint,
} from '@/domain/api/sharing-endpoints';
import { createSelection } from '@/domain/report/content-selection';
import { mergeDuplicateParcels } from '@/domain/report/merge-duplicate-parcels';
import { TEST_PHOTO_BYTES } from '../adapters/project-adapters';
import { createTestParcel } from '../test-parcels';
import { REPORT_SETTINGS } from '../test-reports';
import { grantTestPlan } from './grant-test-plan';
import { syncTestProject } from './test-projects';

/** What the app sends for a `ProjectContent` when the owner selects every record and note. */
export function selectEverything(content) {
  return createSelection({ photos: [], ...mergeDuplicateParcels(content) });
}

/** A paid account with a synced project, and each step of creating a link to it. */
export async function createLinkOwner(server, projectOptions = {}) {
  const client = await server.createSignedInClient();
  await grantTestPlan(server, client.account.uid);
  const content = await syncTestProject(client, {
    parcels: [await createTestParcel()],
    ...projectOptions,
  });
  const projectId = content.project.id;

  const loadSelection = async () =>
    selectEverything(await content.device.projects.loadProjectContent(projectId));
  const createDraft = async (options) =>
    client.callEndpoint(createLinkDraftEndpoint, {
      projectId,
      settings: REPORT_SETTINGS,
      selection: await loadSelection(),
      photoIds: [],
      ...options,
    });
  const uploadPhoto = (linkId, photoId, bytes = TEST_PHOTO_BYTES) =>
    client.callEndpoint(uploadLinkPhotoEndpoint, {
      linkId,
      photoId,
      jpegBase64: Buffer.from(bytes).toString('base64'),
    });
  const publishLink = (linkId) => client.callEndpoint(publishLinkEndpoint, { linkId });

  async function createLink({ photoBytes, ...options } = {}) {
    const { linkId } = (await createDraft(options)).body;
    for (const photoId of options.photoIds ?? []) {
      await uploadPhoto(linkId, photoId, photoBytes);
    }
    const response = await publishLink(linkId);
    expect(response).toMatchObject({ status: 200 });
    return response.body;
  }

  const photoIds = content.attachments.map(({ id }) => id);
  return {
    ...content,
    client,
    projectId,
    photoIds,
    loadSelection,
    createDraft,
    uploadPhoto,
    publishLink,
    createLink,
  };
}

/** Requests a link's page, or the path or query `suffix` below it, as a recipient does. */
export async function visitLink(server, linkId, suffix = '', headers = {}) {
  const response = await server.createClient().sendRequest(`/l/${linkId}${suffix}`, { headers });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, bytes, html: bytes.toString() };
}

/** The link document, its snapshot chunks and its photos. */
export async function countLinkDocuments({ firestore }, linkId) {
  const link = firestore.collection('links').doc(linkId);
  const contents = await Promise.all(
    ['linkChunks', 'linkPhotos'].map((name) => link.collection(name).get()),
  );
  return Number((await link.get()).exists) + contents[0].size + contents[1].size;
}
