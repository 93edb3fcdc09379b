import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  copyFileSync,
  createWriteStream,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {mapValues, once as runOnce, range} from 'es-toolkit';
import {getFunctionUrl, PROJECT_ID, type Ports} from './address';
import {exportEmulatorVariables, getPorts} from './ports';
import {requireEmulatorTools} from './prerequisites';

const CONFIG_TEMPLATE_PATH = 'test/firebase.json';
const FUNCTION_WORKER_COUNT = 4;

export interface EmulatorOptions {
  /** Holds the generated configuration and the logs. The built functions must be in its `functions` directory. */
  workingDirectory: string;
  /** Data is imported from here at the start and exported here at the stop. */
  dataDirectory?: string;
}

export type StopServer = () => Promise<void>;

function writeConfiguration(workingDirectory: string): void {
  const ports = getPorts();
  const config = JSON.parse(readFileSync(CONFIG_TEMPLATE_PATH, 'utf8')) as {
    emulators: Record<string, object>;
  };
  config.emulators = mapValues(config.emulators, (settings, name) => ({
    ...settings,
    port: ports[name as keyof Ports],
    ...(name === 'firestore' && {websocketPort: ports.firestoreWebsocket}),
  }));
  mkdirSync(path.join(workingDirectory, 'configstore'), {recursive: true});
  writeFileSync(path.join(workingDirectory, 'firebase.json'), JSON.stringify(config));
  // The CLI refuses rules outside its configuration's directory.
  copyFileSync('firestore.rules', path.join(workingDirectory, 'firestore.rules'));
  // A recent timestamp keeps the CLI from fetching its message of the day.
  writeFileSync(
    path.join(workingDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}}),
  );
}

/** The emulator starts a process per concurrent request, which can take long enough for the app to go offline. */
async function warmFunctionWorkers(): Promise<void> {
  const url = getFunctionUrl(getPorts(), 'api');
  await Promise.all(range(FUNCTION_WORKER_COUNT).map(() => fetch(url, {method: 'OPTIONS'})));
}

/** When the CLI is stopped while it reloads the functions, it leaves their discovery process running. */
function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch {
    // The group is already empty.
  }
}

/** Starts the Auth, Firestore and Functions emulators and resolves once they accept requests. */
export async function startEmulators({
  workingDirectory,
  dataDirectory,
}: EmulatorOptions): Promise<StopServer> {
  requireEmulatorTools();
  writeConfiguration(workingDirectory);
  exportEmulatorVariables();

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataDirectory) {
    args.push(
      '--export-on-exit',
      path.resolve(dataDirectory),
      ...(existsSync(dataDirectory) ? ['--import', path.resolve(dataDirectory)] : []),
    );
  }
  // The CLI finds the emulators to export through a file in the temporary directory, which another instance would replace.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'axleport-'));
  const cli = spawn('firebase', args, {
    cwd: workingDirectory,
    // In its own process group the CLI gets exactly one SIGINT; a second one would skip the export.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      FUNCTIONS_EMULATOR_PARALLEL: String(FUNCTION_WORKER_COUNT),
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      ...process.env,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      TMPDIR: temporaryDirectory,
      XDG_CONFIG_HOME: path.resolve(workingDirectory),
    },
  });
  const exit = once(cli, 'exit');
  const stop = runOnce(async () => {
    cli.kill('SIGINT');
    await exit;
    if (cli.pid) {
      killProcessGroup(cli.pid);
    }
    rmSync(temporaryDirectory, {recursive: true, force: true});
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stop().then(() => process.exit(130)));
  }
  process.on('exit', () => void stop());

  const logPath = path.join(workingDirectory, 'emulators.log');
  const log = createWriteStream(logPath);
  cli.stdout.pipe(log, {end: false});
  cli.stderr.pipe(log, {end: false});
  await new Promise<void>((resolve, reject) => {
    cli.stdout.on('data', (chunk: Buffer) => chunk.includes('All emulators ready') && resolve());
    void exit.then(() =>
      reject(
        new Error(
          `The emulators exited during startup:\n${readFileSync(logPath, 'utf8').slice(-2000)}`,
        ),
      ),
    );
  });
  await warmFunctionWorkers();
  return stop;
}
