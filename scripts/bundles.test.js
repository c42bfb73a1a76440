import path from 'node:path';
import { execa } from 'execa';
import { beforeAll, expect, test } from 'vitest';
import { buildFunctions } from './bundles.js';
import { OUTPUT_DIRECTORY } from './settings.js';

const outputDirectory = path.join(OUTPUT_DIRECTORY, 'functions-test');
const PRINT_ENDPOINTS = `JSON.stringify(Object.entries(require('.')).map(([name, { __endpoint }]) => ({ name, ...__endpoint })))`;

let endpoints;

beforeAll(async () => {
  await buildFunctions(outputDirectory);
  const env = { GCLOUD_PROJECT: 'demo-feltnight', METADATA_SERVER_DETECTION: 'none' };
  const { stdout } = await execa({ cwd: outputDirectory, env })`node --print ${PRINT_ENDPOINTS}`;
  endpoints = JSON.parse(stdout);
}, 60_000);

const listNames = (predicate) =>
  endpoints
    .filter(predicate)
    .map(({ name }) => name)
    .sort();

test('the built functions load and export the three callables', () => {
  expect(listNames(({ callableTrigger }) => callableTrigger)).toEqual([
    'executeAccountOperation',
    'executeClubOperation',
    'executeTournamentCommand',
  ]);
});

test('every built function has at most 10 instances', () => {
  expect(listNames(({ maxInstances }) => maxInstances !== 10)).toEqual([]);
});

test('every built trigger is retried', () => {
  expect(listNames(({ eventTrigger }) => eventTrigger?.retry)).toEqual(
    listNames(({ eventTrigger }) => eventTrigger),
  );
});

test('only the two functions that send mail receive the SMTP secret', () => {
  expect(listNames(({ secretEnvironmentVariables }) => secretEnvironmentVariables?.length)).toEqual(
    ['deliverNews', 'executeAccountOperation'],
  );
});
