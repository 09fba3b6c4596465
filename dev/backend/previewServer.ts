import {resolve} from 'node:path';
import react from '@vitejs/plugin-react';
import {build, createServer, preview, type InlineConfig} from 'vite';
import {HOST} from '../addresses';
import {ports, runFolder} from './environment';

// Libraries ship their own browser files beside the native ones.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

function viteConfig(isDevelopment: boolean): InlineConfig {
  const address = {host: HOST, port: ports.preview, strictPort: true};
  return {
    configFile: false,
    envDir: false,
    root: 'dev/preview',
    cacheDir: resolve(runFolder, 'node_modules/.vite'),
    logLevel: 'error',
    plugins: [react()],
    define: {__DEV__: String(isDevelopment), global: 'globalThis'},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {rolldownOptions: {resolve: {extensions: EXTENSIONS}}},
    build: {
      outDir: resolve(runFolder, 'preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
    server: {
      ...address,
      forwardConsole: false,
      warmup: {clientFiles: ['./main.tsx']},
    },
    preview: address,
  };
}

/** Reloads as the source changes. */
export async function startLivePreview() {
  await (await createServer(viteConfig(true))).listen();
}

/** Built once with React's production code, for tests and timing. */
export async function startBuiltPreview() {
  const {NODE_ENV} = process.env;
  await build(viteConfig(false));
  await preview(viteConfig(false));
  // Vite sets this for the whole process, and the test runners would inherit it.
  process.env.NODE_ENV = NODE_ENV ?? 'test';
}
