import { randomUUID } from 'node:crypto';
import { millisecondsInYear } from 'date-fns/constants';
import { verifyPurchaseEndpoint } from '@/domain/api/billing-endpoints';
import { sendChatMessageEndpoint } from '@/domain/api/chat-endpoints';
import { SYNC_FORMAT_VERSION } from '@/domain/sync/sync-protocol';
import { encodeFakePurchaseToken } from '../../../dev/account/fake-purchase-token';
import { DEMO_FARM_CENTER, DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { getTileAtPoint } from '../../../functions/src/raster/tile-math';
import { TEST_PHOTO_BYTES } from '../adapters/project-adapters';
import { createTestDrawingDraft, createTestParcel } from '../test-parcels';
import { REPORT_SETTINGS } from '../test-reports';
import {
  createDrawingChange,
  createNoteChange,
  createParcelChange,
  createProjectChange,
} from './pushed-changes';
import { createLinkOwner } from './test-links';

const ENDPOINT_MODULES = import.meta.glob('../../../src/domain/api/*-endpoints.ts', {
  eager: true,
});

export const ENDPOINTS = Object.values(ENDPOINT_MODULES)
  .flatMap((exports) => Object.values(exports))
  .filter((value) => value.requestSchema);

/** Stored in the owner's note and chat message, and in none of the valid requests. */
export const PRIVATE_TEXT = 'Gate code 4711';

/**
 * Creates a paid account with every kind of server data. `inputs` has a valid input of that account
 * for each route: the body of a POST, or the path and query parameters of a GET.
 */
export async function createValidRequests(server) {
  const owner = await createLinkOwner(server, { notes: [PRIVATE_TEXT], photoCount: 1 });
  const { client, projectId, photoIds } = owner;
  const { uid, email } = client.account;
  const purchaseToken = encodeFakePurchaseToken({
    purchaseId: randomUUID(),
    expiresAt: server.clock.now() + millisecondsInYear,
  });
  await client.callEndpoint(verifyPurchaseEndpoint, { purchaseToken });
  await client.callEndpoint(sendChatMessageEndpoint, {
    id: randomUUID(),
    body: PRIVATE_TEXT,
    language: 'en',
  });
  const { id: linkId } = await owner.createLink({ photoIds });
  const { body: draft } = await owner.createDraft({ photoIds });
  await owner.uploadPhoto(draft.linkId, photoIds[0]);

  const parcel = await createTestParcel();
  const { countryCode, inspireId, point } = DEMO_PARCELS.field;
  const tile = { layer: 'outlines', ...getTileAtPoint(DEMO_FARM_CENTER, 17) };
  const selection = await owner.loadSelection().then(({ records }) => ({ records, texts: {} }));
  const settings = REPORT_SETTINGS;
  const jpegBase64 = Buffer.from(TEST_PHOTO_BYTES).toString('base64');
  const changes = [
    createProjectChange(projectId),
    createParcelChange(projectId, parcel),
    createDrawingChange(projectId, await createTestDrawingDraft()),
    createNoteChange(projectId, 'Hedge'),
  ];
  const inputs = {
    '/account/delete': { isConfirmed: true },
    '/account/deletion-status': { uid },
    '/account/request-code': { email, language: 'en' },
    '/account/verify-code': { email: `other-${email}`, code: '123456' },
    '/addresses/search': { countryCode: 'FR', text: '1 rue de la Borne', mapCenter: point },
    '/billing/verify-purchase': { purchaseToken },
    '/chat/list': { cursor: 0 },
    '/chat/send': { id: randomUUID(), body: 'Hello', language: 'en' },
    '/deed-references/search': {
      countryCode: 'FR',
      municipality: 'Bornéville',
      regions: ['41'],
      section: 'ZA',
      number: '16',
      mapCenter: point,
    },
    '/l/:linkId': { linkId, lang: 'en', item: 1 },
    '/l/:linkId/': { linkId },
    '/l/:linkId/photos/:photoId': { linkId, photoId: photoIds[0] },
    '/land-data': { countryCode, inspireId, geometry: parcel.geometry },
    '/links/draft': { projectId, settings, selection, photoIds },
    '/links/list': { projectId },
    '/links/photo': { ...draft, photoId: photoIds[0], jpegBase64 },
    '/links/publish': draft,
    '/links/revoke': { linkId },
    '/localities/search': { countryCode, text: 'Bath' },
    '/pack-tiles/:layer/:z/:x/:y': tile,
    '/parcels/lookup': { kind: 'id', countryCode, inspireId, lookupPoint: point },
    '/parcels/quota': { countryCode },
    '/parcels/search': { countryCode, text: inspireId },
    '/plan-context': { tile: getTileAtPoint(DEMO_FARM_CENTER, 15), isBackground: false },
    '/reports/email': {
      requestId: randomUUID(),
      projectId,
      recipient: 'client@example.test',
      settings,
      selection,
    },
    '/streets/search': { countryCode, text: 'Church Lane, Merebrook', mapCenter: point },
    '/sync': { formatVersion: SYNC_FORMAT_VERSION, cursor: 0, changes },
    '/tiles/:layer/:z/:x/:y': tile,
  };
  return { client, linkId, inputs };
}
