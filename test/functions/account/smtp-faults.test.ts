import { expect, onTestFinished, test } from 'vitest';
import { requestSignInCodeEndpoint } from '@/domain/api/account-endpoints';
import { BYTES_PER_MB } from '@/domain/limits';
import { createSmtpError, startRawSmtpServer } from '../../support/functions/smtp-faults';
import { startTestServer } from '../../support/functions/test-server';

const CONNECTION_FAULTS = {
  'never greets': () => undefined,
  'disconnects before its greeting': (socket) => socket.end(),
  'resets the connection': (socket) => socket.resetAndDestroy(),
  'stalls after its greeting': (socket) => socket.write('220 ready\r\n'),
  'disconnects within a reply': (socket) => {
    socket.write('220 ready\r\n');
    socket.once('data', () => socket.end('25'));
  },
  'speaks another protocol': (socket) => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n'),
  'sends an oversized reply': (socket) => socket.write('2'.repeat(12 * BYTES_PER_MB)),
};

async function startServer(options) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  return server;
}

function requestCode(server) {
  return server
    .createClient()
    .callEndpoint(requestSignInCodeEndpoint, { email: 'farm@example.test', language: 'en' });
}

/** Answers the first `RCPT TO` with `responseCode` and accepts later ones. */
function refuseFirstRecipient(responseCode) {
  const errors = [createSmtpError(responseCode)];
  return { onRcptTo: (_address, _session, callback) => callback(errors.shift()) };
}

test.each(Object.entries(CONNECTION_FAULTS))(
  'reports the delivery as failed when the SMTP server %s',
  async (_description, handleConnection) => {
    const server = await startServer({
      environment: { SMTP_URL: await startRawSmtpServer(handleConnection), SMTP_TIMEOUT_MS: '200' },
    });

    expect((await requestCode(server)).body.error).toMatchObject({
      code: 'mail-unavailable',
      details: { delivery: 'failed' },
    });
  },
);

test.each([
  { responseCode: 451, expectedCode: 'mail-unavailable' },
  { responseCode: 550, expectedCode: 'mail-recipient-refused' },
])(
  'reports reply $responseCode to the recipient as $expectedCode',
  async ({ responseCode, expectedCode }) => {
    const server = await startServer({ smtpOptions: refuseFirstRecipient(responseCode) });

    expect((await requestCode(server)).body.error.code).toBe(expectedCode);
  },
);

test('reports the delivery as failed when the SMTP server stalls at the recipient', async () => {
  const server = await startServer({
    environment: { SMTP_TIMEOUT_MS: '1000' },
    smtpOptions: { onRcptTo: () => undefined },
  });

  expect((await requestCode(server)).body.error.details).toEqual({ delivery: 'failed' });
});

test('reports the delivery as unknown when the SMTP server does not confirm the message', async () => {
  const server = await startServer({
    environment: { SMTP_TIMEOUT_MS: '3000' },
    smtpOptions: { onData: (stream) => stream.resume() },
  });

  expect((await requestCode(server)).body.error.details).toEqual({ delivery: 'unknown' });
});

test('starts no cooldown after a failed send', async () => {
  const server = await startServer({ smtpOptions: refuseFirstRecipient(451) });
  await requestCode(server);

  await requestCode(server);

  expect(server.sentMessages).toHaveLength(1);
});

test('stores no code after a failed send', async () => {
  const server = await startServer({ smtpOptions: refuseFirstRecipient(451) });

  await requestCode(server);

  expect(await server.firestore.collection('signInCodes').listDocuments()).toEqual([]);
});
