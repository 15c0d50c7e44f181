import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  // The app is one chunk, as it is on a phone.
  build: { chunkSizeWarningLimit: Infinity, reportCompressedSize: false },
});
