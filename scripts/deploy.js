// `npm run deploy`: rules, indexes, functions and the console. Arguments go to the Firebase CLI.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { buildConsole, buildFunctions } from './bundles.js';
import {
  CLIENT_SETTING_NAMES,
  OUTPUT_DIRECTORY,
  requireSettings,
  ROOT_DIRECTORY,
} from './settings.js';

const settings = requireSettings([
  ...CLIENT_SETTING_NAMES,
  'FELTNIGHT_MAIL_FROM',
  'FELTNIGHT_OPERATOR_NAME',
  'FELTNIGHT_OPERATOR_EMAIL',
]);

await buildConsole();
await buildFunctions();
await writeFile(
  path.join(OUTPUT_DIRECTORY, 'functions/.env'),
  `MAIL_FROM=${JSON.stringify(settings.FELTNIGHT_MAIL_FROM)}\nWEB_URL=${JSON.stringify(settings.FELTNIGHT_WEB_URL)}\n`,
);

const { exitCode } = await execa({
  cwd: ROOT_DIRECTORY,
  stdio: 'inherit',
  reject: false,
})`firebase deploy
  --project ${settings.FELTNIGHT_FIREBASE_PROJECT_ID} --only firestore,functions,hosting ${process.argv.slice(2)}`;
process.exitCode = exitCode ?? 1;
