// `npm run build`: every release bundle, into dist/.
import { buildConsole, buildFunctions, buildPhoneBundle } from './bundles.js';

const STEPS = {
  functions: buildFunctions,
  console: buildConsole,
  android: () => buildPhoneBundle('android'),
  ios: () => buildPhoneBundle('ios'),
};

for (const [name, buildBundle] of Object.entries(STEPS)) {
  await buildBundle();
  console.log(`Built dist/${name}`);
}
