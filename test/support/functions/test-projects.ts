import { AppError } from '@/domain/errors/app-error';
import { startProjectDevice } from '../project-device';
import { createTestProject } from '../screens/test-projects';

/**
 * A device that syncs through a signed-in `client` of the test server. `connection.exchanges` lists
 * its requests and responses. Replace `connection.intercept` to drop or delay them.
 */
export async function startSyncingDevice(client, options = {}) {
  const connection = { exchanges: [], intercept: (send) => send() };
  const api = {
    callEndpoint: (endpoint, request) =>
      connection.intercept(async () => {
        const { status, body } = await client.callEndpoint(endpoint, request);
        connection.exchanges.push({ request, response: body });
        if (status !== 200) {
          throw new AppError(body.error.code, body.error.message);
        }
        return endpoint.responseSchema.parse(body);
      }),
  };
  return startProjectDevice({ uid: client.account.uid, api, connection, ...options });
}

/**
 * Creates a project as `createTestProject` does and syncs it. Resolves to its `ProjectContent` and
 * the `device` that holds it, for further edits followed by `device.sync.syncNow()`.
 */
export async function syncTestProject(client, options) {
  const device = await startSyncingDevice(client);
  const content = await createTestProject(device, options);
  await device.sync.syncProject(content.project.id);
  return { ...content, device };
}

/** Runs a pass whose first request reaches the server and whose response is lost. */
export async function syncAndDropResponse({ connection, sync }) {
  const { intercept } = connection;
  const droppedError = new AppError('request-timeout', 'the test dropped the response');
  connection.intercept = async (send) => {
    await send();
    throw droppedError;
  };
  await sync.syncNow().catch((error) => {
    if (error !== droppedError) {
      throw error;
    }
  });
  connection.intercept = intercept;
}
