import path from 'node:path';
import react from '@vitejs/plugin-react';
import type {InlineConfig} from 'vite';
import {EMULATOR_HOST} from '../emulators/address';
import {getPorts} from '../emulators/ports';

// Libraries ship their own browser builds as .web files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export function createViteConfig(): InlineConfig {
  const ports = getPorts();
  const address = {host: EMULATOR_HOST, port: ports.app, strictPort: true};
  return {
    configFile: false,
    root: path.resolve('dev/web'),
    cacheDir: path.resolve('build/vite-cache'),
    logLevel: 'error',
    plugins: [react()],
    define: {global: 'globalThis', __DEV__: 'false', EMULATOR_PORTS: JSON.stringify(ports)},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {rolldownOptions: {resolve: {extensions: EXTENSIONS}, shimMissingExports: true}},
    build: {
      outDir: path.resolve('build/web'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {shimMissingExports: true},
    },
    server: address,
    preview: address,
  };
}
