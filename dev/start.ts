import {context as createBuildContext, stop as stopEsbuild} from 'esbuild';
import {createServer} from 'vite';
import {prepareFunctionsBuild} from '../scripts/functionsBuild';
import {ensureDemoCompany} from './demo/ensureDemoCompany';
import {EMULATOR_HOST} from './emulators/address';
import {getPorts} from './emulators/ports';
import {startEmulators} from './emulators/startEmulators';
import {createViteConfig} from './web/viteConfig';

const WORKING_DIRECTORY = 'build/dev';
const DATA_DIRECTORY = '.data';

async function startDevServers(): Promise<void> {
  console.log('Starting the emulators...');
  const functionsBuild = await createBuildContext(
    prepareFunctionsBuild('dev/server/index.ts', `${WORKING_DIRECTORY}/functions`),
  );
  await functionsBuild.rebuild();
  await startEmulators({workingDirectory: WORKING_DIRECTORY, dataDirectory: DATA_DIRECTORY});
  await functionsBuild.watch();
  // A watching esbuild process outlives its parent.
  process.on('exit', () => void stopEsbuild());

  if (!process.argv.includes('--no-demo')) {
    await ensureDemoCompany();
  }
  await (await createServer(createViteConfig())).listen();
  console.log(
    `Axleport is running at http://${EMULATOR_HOST}:${getPorts().app}. Press Ctrl-C to stop.`,
  );
}

void startDevServers();
