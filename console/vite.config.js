import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  // The town list is one large chunk that loads on first use.
  build: { chunkSizeWarningLimit: 2000 },
});
