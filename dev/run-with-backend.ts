// Usage: tsx dev/run-with-backend.ts [--live] [--no-functions] [--data <directory>] -- <command...>
// Starts the emulators and the SMTP server, loads the demo data, runs the command, and stops them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { createServerContext } from '../functions/src/create-server-context';
import { API_BASE_URL, PORTS, PROJECT_ID } from './backend-addresses';
import { BACKEND_ENVIRONMENT } from './backend/backend-environment';
import { startEmulators } from './backend/emulators';
import { startMailServer, type ReceivedMail } from './backend/mail-server';
import { startMailboxServer } from './backend/mailbox-server';
import { loadDemoData } from './demo/load-demo-data';

const CACHE_DIRECTORY = path.resolve('node_modules/.cache');

const { values: options, positionals } = parseArgs({
  options: {
    live: { type: 'boolean' },
    'no-functions': { type: 'boolean' },
    'print-mail': { type: 'boolean' },
    data: { type: 'string' },
  },
  allowPositionals: true,
});

const interruption = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => interruption.abort());
}

function printMessage({ recipients, subject, text }: ReceivedMail): void {
  console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n${text}`);
}

async function prepareFunctions(assetDirectory: string): Promise<void> {
  // The emulator starts the function's process on its first request.
  const firstResponse = fetch(API_BASE_URL);
  if (!options.live) {
    const firebaseApp = initializeApp({ projectId: PROJECT_ID });
    await loadDemoData(createServerContext(firebaseApp, assetDirectory));
    await deleteApp(firebaseApp);
  }
  await firstResponse;
}

async function runCommand([command, ...commandArguments]: string[]): Promise<number> {
  interruption.signal.throwIfAborted();
  const child = spawn(command, commandArguments, { stdio: 'inherit' });
  interruption.signal.addEventListener('abort', () => child.kill('SIGINT'));
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

async function runWithBackend(): Promise<number> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const workingDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'backend-'));
  const assetDirectory = path.join(workingDirectory, 'functions/lib/assets');
  Object.assign(process.env, BACKEND_ENVIRONMENT, {
    FUNCTIONS_ASSET_DIRECTORY: assetDirectory,
    DATA_SOURCES: options.live ? 'live' : 'demo',
  });

  const mailServer = await startMailServer({
    port: PORTS.smtp,
    onMessage: options['print-mail'] ? printMessage : undefined,
  });
  await startMailboxServer(mailServer.messages);

  console.log('Starting the Firebase emulators');
  const hasFunctions = !options['no-functions'];
  let stopEmulators: (() => Promise<void>) | undefined;
  try {
    stopEmulators = await startEmulators({
      workingDirectory,
      dataDirectory: options.data,
      hasFunctions,
    });
    if (hasFunctions) {
      await prepareFunctions(assetDirectory);
    }
    return await runCommand(positionals);
  } finally {
    await stopEmulators?.();
    await rm(workingDirectory, { recursive: true, force: true });
  }
}

runWithBackend().then(
  (exitCode) => process.exit(exitCode),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
