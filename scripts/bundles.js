import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';
import { build } from 'vite';
import { createFunctionsBundler } from '../functions/bundle.js';
import { assertNoDevModules } from './assertNoDevModules.js';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './settings.js';

const HERMES_BINARIES = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc' };

/** Writes `dist/<platform>/main.hbc`, the release bundle as Hermes bytecode. */
export async function buildPhoneBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const [bundlePath, mapPath, bytecodePath] = ['main.js', 'main.js.map', 'main.hbc'].map((name) =>
    path.join(directory, name),
  );
  await mkdir(directory, { recursive: true });
  await execa({ cwd: path.join(ROOT_DIRECTORY, 'mobile'), preferLocal: true })`react-native bundle
    --platform ${platform} --dev false --minify false --entry-file index.js
    --bundle-output ${bundlePath} --sourcemap-output ${mapPath} --assets-dest ${directory}`;
  assertNoDevModules(platform, JSON.parse(await readFile(mapPath, 'utf8')).sources);

  const compilerPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMES_BINARIES[process.platform],
  );
  // Gradle's flags. With a source map, the debug information is left out of the bytecode.
  await execa`${compilerPath} -w -O -output-source-map -emit-binary -out ${bytecodePath} ${bundlePath}`;
}

/** Writes `dist/console`. */
export async function buildConsole() {
  const { output } = await build({
    root: path.join(ROOT_DIRECTORY, 'console'),
    build: { outDir: path.join(OUTPUT_DIRECTORY, 'console'), emptyOutDir: true },
    logLevel: 'warn',
  });
  assertNoDevModules(
    'console',
    output.flatMap(({ moduleIds = [] }) => moduleIds),
  );
}

export async function buildFunctions(outputDirectory = path.join(OUTPUT_DIRECTORY, 'functions')) {
  const bundler = await createFunctionsBundler({ entryPath: 'src/index.js', outputDirectory });
  const { metafile } = await bundler.rebuild().finally(() => bundler.dispose());
  assertNoDevModules(
    'functions',
    Object.keys(metafile.inputs).map((inputPath) => path.resolve(inputPath)),
  );
}
