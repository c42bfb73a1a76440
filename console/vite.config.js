import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// The town list is split by initial letter. Only the club form needs it, so it is not precached.
function getChunkFileName({ facadeModuleId }) {
  const isTownChunk = /\/data\/towns\/\w+\.js$/.test(facadeModuleId ?? '');
  return isTownChunk ? 'assets/towns/[name]-[hash].js' : 'assets/[name]-[hash].js';
}

export default defineConfig({
  envDir: '..',
  envPrefix: 'FELTNIGHT_',
  plugins: [
    react(),
    // Builds get a service worker that caches the app, so Run night reloads without a network. A
    // new release takes over once every tab has closed, never in the middle of a tournament.
    VitePWA({
      injectRegister: 'script-defer',
      manifest: false,
      workbox: {
        globPatterns: ['**/*.{html,js,css,svg,ttf}'],
        globIgnores: ['assets/towns/**'],
        navigateFallbackDenylist: [/^\/__\//, /^\/\.well-known\//],
        clientsClaim: true,
        sourcemap: false,
      },
    }),
  ],
  build: {
    // The entry chunk holds Firebase, React and Mantine.
    chunkSizeWarningLimit: 1500,
    rolldownOptions: { output: { chunkFileNames: getChunkFileName } },
  },
});
