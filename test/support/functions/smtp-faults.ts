import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';

export function createSmtpError(responseCode) {
  return Object.assign(new Error('injected SMTP fault'), { responseCode });
}

/** Listens on loopback until the current test ends, and resolves to a value for `SMTP_URL`. */
export async function startRawSmtpServer(handleConnection) {
  const server = createServer((socket) => handleConnection(socket.on('error', () => undefined)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `smtp://127.0.0.1:${server.address().port}`;
}
