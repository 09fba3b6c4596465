import {resolve} from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {HOST} from './addresses';
import {ports, runFolder} from './backend/environment';

// Libraries ship their own browser files beside the native ones.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const address = {host: HOST, port: ports.preview, strictPort: true};

export default defineConfig(({command}) => ({
  envDir: false,
  root: 'dev/preview',
  cacheDir: resolve(runFolder, 'node_modules/.vite'),
  plugins: [react()],
  define: {__DEV__: String(command === 'serve'), global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {
    outDir: resolve(runFolder, 'preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
  },
  server: {
    ...address,
    forwardConsole: false,
    warmup: {clientFiles: ['./PreviewApp.tsx']},
  },
  preview: address,
}));
