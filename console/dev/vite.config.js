import { mergeConfig } from 'vite';
import { getPorts, HOST } from '../../dev/settings.js';
import releaseConfig from '../vite.config.js';

export default mergeConfig(releaseConfig, {
  root: import.meta.dirname,
  publicDir: '../public',
  // The scan does not follow a worker, whose libraries would reload the page on their first use.
  optimizeDeps: { entries: ['index.html', '../src/**/*.worker.js'] },
  server: { host: HOST, port: getPorts().console, strictPort: true },
});
