import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createFunctionsBundler } from './bundle.js';

test('leaves the town list out of the functions bundle', async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'feltnight-bundle-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const bundler = await createFunctionsBundler({ entryPath: 'src/index.js', outputDirectory });
  onTestFinished(() => bundler.dispose());

  const [output] = Object.values((await bundler.rebuild()).metafile.outputs);

  const townModules = Object.entries(output.inputs).filter(
    ([inputPath, { bytesInOutput }]) => inputPath.includes('data/towns') && bytesInOutput > 0,
  );
  expect(townModules).toEqual([]);
});
