// Usage: tsx dev/run-with-backend.ts [options] -- <command...>
// Starts the emulators, the SMTP server and the dev functions, runs the command, and stops them.
//   --live               Uses the public services instead of the demo data.
//   --print-mail         Prints each email.
//   --data <directory>   Keeps the emulators' data between runs.
//   --no-functions       Does not start the dev functions.
//   --release-functions  Runs the production entry in the Functions emulator.
// Two variables add real data to the demo:
//   SOURCE_URL_STREETS   The path or URL of a PMTiles extract, which replaces the demo's streets.
//   HMLR_FILE            The path of a Land Registry GML file to import.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { importTitles } from '../functions/src/cadastre/land-registry/import-titles';
import { createServerContext } from '../functions/src/create-server-context';
import { bundleFunctions } from '../scripts/build/bundle-functions';
import { PORTS, PROJECT_ID } from './backend-addresses';
import { BACKEND_ENVIRONMENT } from './backend/backend-environment';
import { startEmulators } from './backend/emulators';
import { startFunctionServer } from './backend/function-server';
import { startMailServer, type ReceivedMail } from './backend/mail-server';
import { startMailboxServer } from './backend/mailbox-server';
import { loadDemoData } from './demo/load-demo-data';

const CACHE_DIRECTORY = path.resolve('node_modules/.cache');

const { values: options, positionals } = parseArgs({
  options: {
    live: { type: 'boolean' },
    'no-functions': { type: 'boolean' },
    'release-functions': { type: 'boolean', default: false },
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

async function seedFirestore(assetDirectory: string): Promise<void> {
  const firebaseApp = initializeApp({ projectId: PROJECT_ID }, 'demo-data');
  const context = createServerContext(firebaseApp, assetDirectory);
  await loadDemoData(context);
  const titleFilePath = process.env.HMLR_FILE;
  if (titleFilePath) {
    console.log(`Importing ${titleFilePath}`);
    await importTitles(context.firestore, {
      openFile: () => createReadStream(titleFilePath, 'utf8'),
      authorityId: 'local-file',
    });
  }
  await deleteApp(firebaseApp);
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
  const bundleDirectory = path.join(workingDirectory, 'functions/lib');
  const assetDirectory = path.join(bundleDirectory, 'assets');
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
  const isRelease = options['release-functions'];
  let stopEmulators: (() => Promise<void>) | undefined;
  try {
    await bundleFunctions(
      isRelease ? 'functions/src/index.ts' : 'dev/functions/index.ts',
      bundleDirectory,
    );
    stopEmulators = await startEmulators({
      workingDirectory,
      dataDirectory: options.data,
      hasFunctions: isRelease,
    });
    if (!options['no-functions']) {
      if (!options.live) {
        await seedFirestore(assetDirectory);
      }
      await startFunctionServer(path.join(bundleDirectory, 'index.js'));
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
