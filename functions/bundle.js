import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';

const FUNCTIONS_DIRECTORY = import.meta.dirname;
const RUNTIME_PACKAGES = ['firebase-admin', 'firebase-functions', 'nodemailer'];

async function writeManifest(outputDirectory) {
  const manifestPath = path.join(FUNCTIONS_DIRECTORY, 'package.json');
  const { dependencies } = JSON.parse(await readFile(manifestPath, 'utf8'));
  const manifest = {
    name: 'feltnight-functions',
    private: true,
    main: 'index.js',
    engines: { node: '24' },
    dependencies: Object.fromEntries(RUNTIME_PACKAGES.map((name) => [name, dependencies[name]])),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

/**
 * Returns an esbuild context that writes a deployable functions directory. A deploy uploads that
 * directory alone, so the workspace packages are bundled in. `entryPath` is relative to
 * `functions/`, and its default export holds the functions by name.
 */
export async function createFunctionsBundler({ entryPath, outputDirectory }) {
  await writeManifest(outputDirectory);
  return context({
    stdin: {
      contents: `module.exports = require('./${entryPath}').default;`,
      resolveDir: FUNCTIONS_DIRECTORY,
    },
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: RUNTIME_PACKAGES,
    metafile: true,
    logLevel: 'error',
  });
}
