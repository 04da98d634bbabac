import { expect, test } from 'vitest';
import { searchLocalitiesEndpoint } from '@/domain/api/locality-endpoints';
import { BACKEND_HOST, PORTS, PROJECT_ID } from '../../../dev/backend-addresses';

const FUNCTION_URL = `http://${BACKEND_HOST}:${PORTS.functions}/${PROJECT_ID}/europe-west2/api`;

function postSearch(body) {
  return fetch(FUNCTION_URL + searchLocalitiesEndpoint.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ text: 'Cirencester', countryCode: 'GB', ...body }),
  });
}

test('serves a request from its bundled assets in the Functions emulator', async () => {
  const { localities } = await (await postSearch()).json();

  expect(localities[0].name).toBe('Cirencester');
});

test('applies the body size limit after the runtime has parsed the body', async () => {
  expect((await postSearch({ padding: 'x'.repeat(100_000) })).status).toBe(413);
});
