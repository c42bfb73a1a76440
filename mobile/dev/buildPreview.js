// Writes the preview as a static site to the directory named by the first argument.
const { cp, mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const Metro = require('metro');
const config = require('./metro.preview.config.js');
const { STATIC_FILES } = require('./staticFiles.js');

async function buildPreview(outputDirectory) {
  const { code } = await Metro.runBuild(config, {
    entry: 'dev/preview.js',
    platform: 'web',
    dev: false,
    minify: false,
  });
  await mkdir(path.join(outputDirectory, 'dev'), { recursive: true });
  await writeFile(path.join(outputDirectory, 'dev/preview.bundle'), code);
  for (const [urlPath, filePath] of Object.entries(STATIC_FILES)) {
    await cp(filePath, path.join(outputDirectory, urlPath));
  }
}

buildPreview(process.argv[2]);
