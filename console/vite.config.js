import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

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
        globIgnores: ['**/towns-*.js'],
        navigateFallbackDenylist: [/^\/__\//, /^\/\.well-known\//],
        clientsClaim: true,
        sourcemap: false,
      },
    }),
  ],
  // The town list is one large chunk that loads on first use.
  build: { chunkSizeWarningLimit: 2000 },
});
