import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {BYTES_PER_MEGABYTE} from '../domain/core/files';
import {runCommand} from './runCommand';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BUNDLE_MEGABYTES = 6.5;
const UNSHIPPED_SOURCE_PATTERN =
  /^(dev|test|bench|scripts|functions)\/|^node_modules\/(react-native-web|firebase-admin)\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function assertOnlyShippedSources(sourceMapPath: string): void {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {sources: string[]};
  const relativePaths = sources.map(source => path.relative('.', source));
  if (!relativePaths.includes('App.tsx')) {
    throw new Error(`${sourceMapPath} does not list App.tsx, so its paths cannot be checked`);
  }
  const unshippedPaths = relativePaths.filter(source => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedPaths.length > 0) {
    throw new Error(`The release bundle includes ${unshippedPaths.join(', ')}`);
  }
}

async function buildBundle(platform: 'android' | 'ios'): Promise<void> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertOnlyShippedSources(sourceMapPath);
  if (!process.argv.includes('--skip-hermes')) {
    await runCommand(HERMESC_PATH, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      `${OUTPUT_DIRECTORY}/${platform}.hbc`,
      bundlePath,
    ]);
  }

  const megabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of minified JavaScript (budget ${MAX_BUNDLE_MEGABYTES} MB), nothing from dev/`,
  );
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
void buildBundle('android').then(() => buildBundle('ios'));
