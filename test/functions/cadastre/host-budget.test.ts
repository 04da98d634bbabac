import { expect, it } from 'vitest';
import { createUpstreamClient } from '../../../functions/src/upstream/upstream-client';
import { startCadastreServers } from '../../support/functions/cadastre-servers';

/** One client may use 1 request for lookups and 1 for tiles, and all tiles together 2. */
const SOURCE = {
  id: 'budgeted',
  defaultUrl: 'https://source.example/wfs',
  hostLimits: { budget: { maxCount: 4, windowMs: 3_600_000 } },
};

async function startBudgetedSource() {
  const { server } = await startCadastreServers(() => ({ body: 'answer' }));
  const client = createUpstreamClient(server);
  return (clientKey, page, purpose) =>
    client.sendRequest(SOURCE, { query: { page }, requester: { clientKey, purpose } }, String);
}

it('stops one client at a quarter of the budget and still serves another', async () => {
  const sendRequest = await startBudgetedSource();
  await sendRequest('first', 1);

  await expect(sendRequest('first', 2)).rejects.toMatchObject({ code: 'rate-limited' });
  await expect(sendRequest('second', 2)).resolves.toBe('answer');
});

it('does not charge for a cached response', async () => {
  const sendRequest = await startBudgetedSource();
  await sendRequest('first', 1);

  await expect(sendRequest('first', 1)).resolves.toBe('answer');
});

it('makes the host unavailable once lookups and tiles together have spent the budget', async () => {
  const sendRequest = await startBudgetedSource();
  for (const [page, purpose] of ['lookup', 'screen', 'lookup', 'screen'].entries()) {
    await sendRequest(`client-${page}`, page, purpose);
  }

  await expect(sendRequest('client-5', 5)).rejects.toMatchObject({ code: 'source-unavailable' });
});

it('stops all tiles at half of the budget', async () => {
  const sendRequest = await startBudgetedSource();
  await sendRequest('first', 1, 'screen');
  await sendRequest('second', 2, 'screen');

  await expect(sendRequest('third', 3, 'screen')).rejects.toMatchObject({
    code: 'source-unavailable',
  });
});

it('serves the lookup of a client that has spent its share for tiles', async () => {
  const sendRequest = await startBudgetedSource();
  await sendRequest('first', 1, 'screen');

  await expect(sendRequest('first', 2)).resolves.toBe('answer');
});
