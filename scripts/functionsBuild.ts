import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type {BuildOptions} from 'esbuild';
import {pick} from 'es-toolkit';
import manifest from '../package.json';

/** Everything else is bundled. */
const RUNTIME_DEPENDENCIES = ['firebase-admin', 'firebase-functions'] as const;

/** By default the heap may take 80% of the function's 512 MiB, which leaves too little for the rest of the process. */
const FUNCTIONS_DOTENV = 'NODE_OPTIONS=--max-old-space-size=256\n';

/** Writes the package.json and .env of `outputDirectory` and returns the esbuild options that fill it. */
export function prepareFunctionsBuild(entryPoint: string, outputDirectory: string): BuildOptions {
  const functionsManifest = {
    name: 'axleport-functions',
    version: manifest.version,
    private: true,
    main: 'index.js',
    engines: {node: '22'},
    dependencies: pick(manifest.dependencies, RUNTIME_DEPENDENCIES),
  };
  mkdirSync(outputDirectory, {recursive: true});
  writeFileSync(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(functionsManifest, null, 2),
  );
  writeFileSync(path.join(outputDirectory, '.env'), FUNCTIONS_DOTENV);
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    jsx: 'automatic',
    define: {'process.env.NODE_ENV': '"production"'},
    external: [...RUNTIME_DEPENDENCIES],
    logLevel: 'warning',
  };
}
