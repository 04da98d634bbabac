import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { BACKEND_HOST, PORTS, PROJECT_ID } from '../backend-addresses';
import { BACKEND_ENVIRONMENT } from './backend-environment';

export interface EmulatorOptions {
  /** Contains the bundle in `functions/lib`. */
  workingDirectory: string;
  /** Imported at start-up and exported on exit. */
  dataDirectory?: string;
  hasFunctions: boolean;
}

const READY_MESSAGE = 'All emulators ready';
/** The Functions emulator logs two lines for every request. */
const ROUTINE_LOG_PATTERN = /Beginning execution|Finished ".*" in|^[┌├│└]|^\s*$/;

async function writeFirebaseProject(workingDirectory: string): Promise<void> {
  const firebaseConfig = {
    functions: { source: 'functions', runtime: 'nodejs22' },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      auth: { host: BACKEND_HOST, port: PORTS.auth },
      firestore: { host: BACKEND_HOST, port: PORTS.firestore },
      functions: { host: BACKEND_HOST, port: PORTS.functions },
      ui: { enabled: false },
      // Each test server stores its documents under its own project id.
      singleProjectMode: false,
    },
  };
  await copyFile('functions/package.json', path.join(workingDirectory, 'functions/package.json'));
  // Without this file the Functions emulator requests the secrets from Secret Manager.
  const { SMTP_URL, SIGN_IN_CODE_SECRET } = BACKEND_ENVIRONMENT;
  await writeFile(
    path.join(workingDirectory, 'functions/.secret.local'),
    `SMTP_URL=${SMTP_URL}\nSIGN_IN_CODE_SECRET=${SIGN_IN_CODE_SECRET}\n`,
  );
  await copyFile('firestore.rules', path.join(workingDirectory, 'firestore.rules'));
  await writeFile(path.join(workingDirectory, 'firebase.json'), JSON.stringify(firebaseConfig));
}

/** Starts the Firebase emulators and resolves, once they are ready, to a function that stops them. */
export async function startEmulators({
  workingDirectory,
  dataDirectory,
  hasFunctions,
}: EmulatorOptions): Promise<() => Promise<void>> {
  await writeFirebaseProject(workingDirectory);
  const cliArguments = [
    'emulators:start',
    '--project',
    PROJECT_ID,
    '--only',
    hasFunctions ? 'auth,firestore,functions' : 'auth,firestore',
  ];
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    cliArguments.push('--import', path.resolve(dataDirectory), '--export-on-exit');
  }

  const cli = spawn('firebase', cliArguments, {
    cwd: workingDirectory,
    env: { ...process.env, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    stdio: ['ignore', 'pipe', 'inherit'],
    // In its own process group the CLI receives exactly one SIGINT; a second skips its clean-up.
    detached: true,
  });
  const exited = once(cli, 'exit');
  const outputLines = createInterface({ input: cli.stdout });
  const startupLines: string[] = [];
  await new Promise<void>((resolve, reject) => {
    outputLines.on('line', (line) =>
      line.includes(READY_MESSAGE) ? resolve() : startupLines.push(line),
    );
    exited.then(
      ([exitCode]) =>
        reject(new Error(`firebase ended with exitCode=${exitCode}:\n${startupLines.join('\n')}`)),
      reject,
    );
  });
  outputLines.removeAllListeners('line').on('line', (line) => {
    if (!ROUTINE_LOG_PATTERN.test(line)) {
      console.log(line);
    }
  });

  return async () => {
    outputLines.removeAllListeners('line');
    cli.kill('SIGINT');
    await exited;
  };
}
