import path from 'node:path';
import { defineConfig } from 'vite';
import { launchSign } from './launchSign.mts';
import {
  projectRoot,
  reactNativeWeb,
  separateChunks,
} from './reactNativeWeb.mts';
import { staticPages } from './staticPages.mts';

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(projectRoot, 'node_modules/.vite'),
  plugins: [reactNativeWeb(), launchSign, staticPages()],
  // Stamps are stored by origin, so another port would show an empty journal.
  server: { strictPort: true },
  build: {
    outDir: path.join(projectRoot, 'dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [{ name: 'first', tags: ['$initial'] }, ...separateChunks],
        },
      },
    },
  },
});
