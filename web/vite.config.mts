import path from 'node:path';
import { defineConfig } from 'vite';
import { launchSign } from './launchSign.mts';
import { projectRoot, reactNativeWeb } from './reactNativeWeb.mts';
import { staticPages } from './staticPages.mts';

// Files of their own compile side by side. StyleSheet also throws and catches as it loads,
// for which Chromium parses the whole file that holds it again.
const APART = [
  'node_modules/react-dom/',
  'node_modules/react-native-web/dist/exports/StyleSheet/',
  'node_modules/react-native-web/',
  'node_modules/react-native-reanimated/',
  'node_modules/react-native-gesture-handler/',
  'node_modules/@react-navigation/',
  'src/assets/map/',
].map(folder => ({
  name: path.basename(folder).replace('@', ''),
  test: (id: string) => id.includes(folder),
}));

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
          groups: [{ name: 'first', tags: ['$initial'] }, ...APART],
        },
      },
    },
  },
});
