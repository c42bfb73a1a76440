// `npm run deploy`: rules, indexes, functions and the console. Arguments go to the Firebase CLI.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { buildAppAssociations, writeAppAssociations } from './appAssociations.js';
import { buildConsole, buildFunctions } from './bundles.js';
import { OUTPUT_DIRECTORY, requireSettings, ROOT_DIRECTORY } from './settings.js';

// The CLI reads the functions' parameters from a `.env` file beside them.
function writeFunctionParameters(valuesByName) {
  const lines = Object.entries(valuesByName).map(
    ([name, value]) => `${name}=${JSON.stringify(value)}\n`,
  );
  return writeFile(path.join(OUTPUT_DIRECTORY, 'functions/.env'), lines.join(''));
}

const settings = requireSettings([
  'FELTNIGHT_MAIL_FROM',
  'FELTNIGHT_OPERATOR_NAME',
  'FELTNIGHT_OPERATOR_EMAIL',
]);
const appAssociations = buildAppAssociations(process.env);

await buildConsole();
await writeAppAssociations(path.join(OUTPUT_DIRECTORY, 'console'), appAssociations);
await buildFunctions();
await writeFunctionParameters({
  MAIL_FROM: settings.FELTNIGHT_MAIL_FROM,
  WEB_URL: settings.FELTNIGHT_WEB_URL,
});

const { code, exitCode } = await execa(
  'firebase',
  [
    'deploy',
    `--project=${settings.FELTNIGHT_FIREBASE_PROJECT_ID}`,
    '--only=firestore,functions,hosting',
    ...process.argv.slice(2),
  ],
  { cwd: ROOT_DIRECTORY, stdio: 'inherit', reject: false },
);
if (code === 'ENOENT') {
  console.error('firebase is not on PATH. Install it with "npm install -g firebase-tools@14".');
}
process.exitCode = exitCode ?? 1;
