import {existsSync} from 'node:fs';
import {requireChromiumPath, requireEmulatorTools} from '../dev/emulators/prerequisites';
import {assertIndexFileComplete, writeIndexFile} from '../scripts/firestoreIndexes';
import {runCommand} from '../scripts/runCommand';
import {EMULATOR_CONFIG_PATH, startTestServers} from './support/testServers';

const [suiteName, ...runnerArgs] = process.argv.slice(2);

const runServerTests = () => runCommand('jest', [...runnerArgs, '--selectProjects', 'server']);
// Playwright matches a name against the whole path, which includes the checkout's directory.
const journeyArgs = runnerArgs.map(arg =>
  existsSync(`test/journeys/${arg}.spec.ts`) ? `journeys/${arg}.spec.ts` : arg,
);
const runJourneys = () => runCommand('playwright', ['test', ...journeyArgs]);
const runScreenTests = () => runCommand('jest', [...runnerArgs, '--selectProjects', 'screens']);
const captureScreenshots = () =>
  runCommand('playwright', [
    'test',
    '--config=test/screens/screenshots.config.ts',
    `--grep=${runnerArgs.join('|') || '.'}`,
  ]);

const SUITES = {
  all: {
    needsWebApp: true,
    steps: [
      () => runCommand('jest', []),
      runJourneys,
      () => assertIndexFileComplete(EMULATOR_CONFIG_PATH),
    ],
  },
  server: {needsWebApp: false, steps: [runServerTests]},
  e2e: {needsWebApp: true, steps: [runJourneys]},
  screens: {needsWebApp: false, steps: [runScreenTests]},
  screenshots: {needsWebApp: true, steps: [captureScreenshots]},
  indexes: {
    needsWebApp: true,
    steps: [
      () => runCommand('jest', [...runnerArgs, '--selectProjects', 'server', 'screens']),
      runJourneys,
      () => writeIndexFile(EMULATOR_CONFIG_PATH),
    ],
  },
};

async function runSuite({needsWebApp, steps}) {
  requireEmulatorTools();
  if (needsWebApp) {
    requireChromiumPath();
  }
  const stopServers = await startTestServers({needsWebApp});
  try {
    for (const runStep of steps) {
      await runStep();
    }
  } catch (error) {
    console.error(String(error));
    process.exitCode = 1;
  } finally {
    await stopServers();
  }
}

void runSuite(SUITES[suiteName]);
