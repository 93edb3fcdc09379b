import {requireChromiumPath, requireEmulatorTools} from '../dev/emulators/prerequisites';
import {runCommand} from '../scripts/runCommand';
import {startTestServers} from './support/testServers';

const [suite, ...runnerArgs] = process.argv.slice(2);

async function runTests() {
  const needsWebApp = suite !== 'server';
  requireEmulatorTools();
  if (needsWebApp) {
    requireChromiumPath();
  }
  const stopServers = await startTestServers({needsWebApp});
  try {
    if (suite !== 'e2e') {
      await runCommand(
        'jest',
        suite === 'server' ? [...runnerArgs, '--selectProjects', 'server'] : [],
      );
    }
    if (needsWebApp) {
      await runCommand('playwright', ['test', ...runnerArgs]);
    }
  } catch (error) {
    console.error(String(error));
    process.exitCode = 1;
  } finally {
    await stopServers();
  }
}

void runTests();
