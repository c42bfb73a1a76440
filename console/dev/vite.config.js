import { mergeConfig } from 'vite';
import { getPorts, HOST } from '../../dev/settings.js';
import releaseConfig from '../vite.config.js';

export default mergeConfig(releaseConfig, {
  root: import.meta.dirname,
  publicDir: '../public',
  server: { host: HOST, port: getPorts().console, strictPort: true },
});
