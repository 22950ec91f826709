import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createPrintPlugin } from './dev/server/printPlugin.mts';
import {
  createFlowPlugin,
  createWorkletsPlugin,
} from './dev/server/transformPlugins.mts';

/** Libraries ship their browser builds as `.web.js` files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const libraryOptions = {
  // React Native libraries publish JSX in `.js` files.
  moduleTypes: { '.js': 'jsx' as const },
  // The icon library has an unreachable `require('expo-font')`.
  external: ['expo-font'],
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [
    createFlowPlugin(),
    createWorkletsPlugin(),
    react(),
    createPrintPlugin(),
  ],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env': '{}',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      ...libraryOptions,
      resolve: { extensions },
      plugins: [createFlowPlugin()],
    },
  },
  build: {
    outDir: `../build/preview/${mode}`,
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    minify: mode !== 'development',
    rolldownOptions: libraryOptions,
  },
  server: { host: '127.0.0.1', port: 5173 },
}));
