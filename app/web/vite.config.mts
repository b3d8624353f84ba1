import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const extensions = [
  ...['.web.tsx', '.web.ts', '.web.mjs', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

export default defineConfig(({mode}) => ({
  root: here('.'),
  base: '/app/',
  cacheDir: here('../../.cache/vite'),
  plugins: [react()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {
    outDir: here('../../dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 1500,
  },
  server: {
    proxy: {
      '^/(?!app(/|$))': process.env.API_URL ?? 'http://127.0.0.1:4000',
    },
  },
}));
