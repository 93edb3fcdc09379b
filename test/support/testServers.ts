import {build as buildFunctions} from 'esbuild';
import {build as buildWeb, preview} from 'vite';
import {exportEmulatorVariables, getPortOffset} from '../../dev/emulators/ports';
import {startEmulators, type StopServer} from '../../dev/emulators/startEmulators';
import {createViteConfig} from '../../dev/web/viteConfig';
import {prepareFunctionsBuild} from '../../scripts/functionsBuild';

const TEST_PORT_OFFSET = 10_000;
const WORKING_DIRECTORY = 'build/test';

export const EMULATOR_CONFIG_PATH = process.env.AXLEPORT_USE_DEV_SERVERS
  ? 'build/dev/firebase.json'
  : `${WORKING_DIRECTORY}/firebase.json`;

interface TestServerOptions {
  needsWebApp: boolean;
  functionsEntryPoint?: string;
}

/** Starts empty emulators beside any running `npm run dev`, or uses that one's when AXLEPORT_USE_DEV_SERVERS is set. */
export async function startTestServers({
  needsWebApp,
  functionsEntryPoint = 'dev/server/index.ts',
}: TestServerOptions): Promise<StopServer> {
  if (process.env.AXLEPORT_USE_DEV_SERVERS) {
    exportEmulatorVariables();
  } else {
    process.env.AXLEPORT_PORT_OFFSET = String(getPortOffset() + TEST_PORT_OFFSET);
    await buildFunctions(
      prepareFunctionsBuild(functionsEntryPoint, `${WORKING_DIRECTORY}/functions`),
    );
  }
  const [stopEmulators, stopWebApp] = await Promise.all([
    process.env.AXLEPORT_USE_DEV_SERVERS
      ? undefined
      : startEmulators({workingDirectory: WORKING_DIRECTORY}),
    needsWebApp ? startWebApp() : undefined,
  ]);
  return async () => {
    await stopWebApp?.();
    await stopEmulators?.();
  };
}

/** Serves a production build on a free port, whose address it exports as AXLEPORT_APP_URL. */
async function startWebApp(): Promise<StopServer> {
  const config = createViteConfig();
  await buildWeb(config);
  // Like an installed app, a cached page can start without a network.
  const headers = {'Cache-Control': 'max-age=3600'};
  const server = await preview({...config, preview: {...config.preview, port: 0, headers}});
  // Vite sets it for its build, and Jest would inherit it.
  delete process.env.NODE_ENV;
  process.env.AXLEPORT_APP_URL = server.resolvedUrls?.local[0];
  return () => server.close();
}
