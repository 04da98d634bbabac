import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { deleteAccountEndpoint } from '@/domain/api/account-endpoints';
import { listLinksEndpoint, revokeLinkEndpoint } from '@/domain/api/sharing-endpoints';
import { LIMITS } from '@/domain/limits';
import { MAX_LINKS_PER_PROJECT } from '../../../functions/src/links/manage-links';
import { TEST_PHOTO_BYTES } from '../../support/adapters/project-adapters';
import { grantTestPlan } from '../../support/functions/grant-test-plan';
import { countLinkDocuments, createLinkOwner, visitLink } from '../../support/functions/test-links';
import { startTestServer } from '../../support/functions/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

const revokeLink = ({ client }, linkId) => client.callEndpoint(revokeLinkEndpoint, { linkId });
const endPlan = ({ client }) => grantTestPlan(server, client.account.uid, { dayCount: -1 });
const getErrorCode = async (responsePromise) => (await responsePromise).body.error?.code;

async function listLinks({ client, projectId }) {
  return (await client.callEndpoint(listLinksEndpoint, { projectId })).body.links;
}

async function deleteAndSync({ device }, recordId) {
  await device.records.deleteRecord(recordId);
  await device.sync.syncNow();
}

describe('creating a link', () => {
  test('returns and lists a URL with a 22-character id', async () => {
    const owner = await createLinkOwner(server);

    const link = await owner.createLink();

    expect(link.url).toMatch(new RegExp(`^${server.baseUrl}/l/[\\w-]{22}$`));
    expect(await listLinks(owner)).toEqual([link]);
  });

  test('requires a current subscription at the first and the last step', async () => {
    const owner = await createLinkOwner(server);
    const { linkId } = (await owner.createDraft()).body;

    await endPlan(owner);

    expect(await getErrorCode(owner.createDraft())).toBe('subscription-required');
    expect(await getErrorCode(owner.publishLink(linkId))).toBe('subscription-required');
  });

  test('refuses a project without parcels or drawings', async () => {
    const owner = await createLinkOwner(server, { parcels: [] });

    expect(await getErrorCode(owner.createDraft())).toBe('report-empty');
  });

  test.each([0, 1, 2])(
    'publishes nothing when it stops after %i of 2 photos',
    async (photoCount) => {
      const owner = await createLinkOwner(server, { photoCount: 2 });
      const { photoIds } = owner;
      const { linkId } = (await owner.createDraft({ photoIds })).body;

      await Promise.all(
        photoIds.slice(0, photoCount).map((photoId) => owner.uploadPhoto(linkId, photoId)),
      );

      expect(await listLinks(owner)).toEqual([]);
      expect((await visitLink(server, linkId)).status).toBe(404);
      expect((await visitLink(server, linkId, `/photos/${photoIds[0]}`)).status).toBe(404);
    },
  );

  test('refuses to publish while a photo is missing', async () => {
    const owner = await createLinkOwner(server, { photoCount: 1 });
    const { linkId } = (await owner.createDraft({ photoIds: owner.photoIds })).body;

    expect(await getErrorCode(owner.publishLink(linkId))).toBe('link-incomplete');
  });

  test('erases an interrupted attempt on the next one', async () => {
    const owner = await createLinkOwner(server);
    const { linkId } = (await owner.createDraft()).body;

    await owner.createLink();

    expect(await countLinkDocuments(server, linkId)).toBe(0);
  });

  test('returns the same link when publishing is repeated', async () => {
    const owner = await createLinkOwner(server);
    const link = await owner.createLink();

    expect((await owner.publishLink(link.id)).body).toEqual(link);
  });

  test('refuses one link more than the limit of a project', async () => {
    const owner = await createLinkOwner(server);
    for (let linkCount = 0; linkCount < MAX_LINKS_PER_PROJECT; linkCount++) {
      await owner.createLink();
    }

    const { linkId } = (await owner.createDraft()).body;

    expect(await getErrorCode(owner.publishLink(linkId))).toBe('link-limit-reached');
  });
});

describe('photos', () => {
  test('reduces a photo below the size limit and removes its metadata', async () => {
    const owner = await createLinkOwner(server, { photoCount: 1 });
    const raw = { width: 1400, height: 1400, channels: 3 };
    const photoBytes = await sharp(randomBytes(3 * 1400 ** 2), { raw })
      .withExif({ IFD0: { Artist: 'Owner' } })
      .jpeg()
      .toBuffer();

    const link = await owner.createLink({ photoIds: owner.photoIds, photoBytes });

    const { bytes } = await visitLink(server, link.id, `/photos/${owner.photoIds[0]}`);
    expect(photoBytes.length).toBeGreaterThan(2 * LIMITS.linkPhotoBytes);
    expect(bytes.length).toBeLessThanOrEqual(LIMITS.linkPhotoBytes);
    expect(await sharp(bytes).metadata()).not.toHaveProperty('exif');
  });

  test('accepts 20 photos and refuses 21', async () => {
    const owner = await createLinkOwner(server, { photoCount: 21 });

    expect(await owner.createLink({ photoIds: owner.photoIds.slice(1) })).toMatchObject({
      photoCount: 20,
    });
    expect(await getErrorCode(owner.createDraft({ photoIds: owner.photoIds }))).toBe(
      'invalid-request',
    );
  });

  test.each([
    ['an SVG file', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>')],
    ['a truncated JPEG', TEST_PHOTO_BYTES.slice(0, 60)],
  ])('refuses %s', async (_description, bytes) => {
    const owner = await createLinkOwner(server, { photoCount: 1 });
    const { linkId } = (await owner.createDraft({ photoIds: owner.photoIds })).body;

    expect(await getErrorCode(owner.uploadPhoto(linkId, owner.photoIds[0], bytes))).toBe(
      'export-photo-unreadable',
    );
  });

  test('refuses a photo that is not in the project', async () => {
    const owner = await createLinkOwner(server);

    expect(await getErrorCode(owner.createDraft({ photoIds: [randomUUID()] }))).toBe(
      'selection-changed',
    );
  });

  test('refuses to replace a photo after publishing', async () => {
    const owner = await createLinkOwner(server, { photoCount: 1 });
    const link = await owner.createLink({ photoIds: owner.photoIds });

    expect(await getErrorCode(owner.uploadPhoto(link.id, owner.photoIds[0]))).toBe(
      'link-incomplete',
    );
  });

  test('removes only the published copy of a deleted photo', async () => {
    const owner = await createLinkOwner(server, { photoCount: 2 });
    const [deletedId, keptId] = owner.photoIds;
    const link = await owner.createLink({ photoIds: owner.photoIds });

    await visitLink(server, link.id);

    await deleteAndSync(owner, deletedId);

    expect((await visitLink(server, link.id, `/photos/${deletedId}`)).status).toBe(404);
    expect((await visitLink(server, link.id)).html.match(/photos\/[\w-]+/g)).toEqual([
      `photos/${keptId}`,
    ]);
  });
});

describe('closing a link', () => {
  test.each([
    ['revoking it', (owner, link) => revokeLink(owner, link.id)],
    [
      'revoking it after a lapse',
      (owner, link) => endPlan(owner).then(() => revokeLink(owner, link.id)),
    ],
    ['deleting the project', (owner) => deleteAndSync(owner, owner.projectId)],
    [
      'deleting the account',
      ({ client }) => client.callEndpoint(deleteAccountEndpoint, { isConfirmed: true }),
    ],
  ])('%s erases it and makes it look like an unknown one', async (_action, closeLink) => {
    const owner = await createLinkOwner(server, { photoCount: 1 });
    const link = await owner.createLink({ photoIds: owner.photoIds });
    const { status, html } = await visitLink(server, 'A'.repeat(22));
    await visitLink(server, link.id);

    await closeLink(owner, link);

    expect(html).toContain('Link no longer available');
    expect(await visitLink(server, link.id)).toMatchObject({ status, html });
    expect(await visitLink(server, link.id, `/photos/${owner.photoIds[0]}`)).toMatchObject({
      status,
      html,
    });
    expect((await visitLink(server, link.id, '?download=kml')).status).toBe(status);
    expect(await countLinkDocuments(server, link.id)).toBe(0);
  });

  test('closes the page and its photos when the account deletion is interrupted', async () => {
    const owner = await createLinkOwner(server, { photoCount: 1 });
    const link = await owner.createLink({ photoIds: owner.photoIds });

    // The tombstone is the first write of a deletion.
    await server.firestore
      .doc(`accountDeletions/${owner.client.account.uid}`)
      .set({ isComplete: false });

    expect((await visitLink(server, link.id)).status).toBe(404);
    expect((await visitLink(server, link.id, `/photos/${owner.photoIds[0]}`)).status).toBe(404);
  });

  test('keeps the page open after a lapse', async () => {
    const owner = await createLinkOwner(server);
    const link = await owner.createLink();

    await endPlan(owner);

    expect((await visitLink(server, link.id)).status).toBe(200);
  });
});

test('lets no other account create, list, change or revoke the links of a project', async () => {
  const [owner, otherUser] = await Promise.all([
    createLinkOwner(server, { photoCount: 1 }),
    createLinkOwner(server),
  ]);
  const { projectId, photoIds } = owner;
  const link = await owner.createLink({ photoIds });

  const responses = [
    otherUser.createDraft({ projectId }),
    otherUser.uploadPhoto(link.id, photoIds[0]),
    otherUser.publishLink(link.id),
    revokeLink(otherUser, link.id),
  ];

  expect(await Promise.all(responses.map(getErrorCode))).toEqual(Array(4).fill('not-found'));
  expect(await listLinks({ ...otherUser, projectId })).toEqual([]);
  expect(await listLinks(owner)).toEqual([link]);
});
