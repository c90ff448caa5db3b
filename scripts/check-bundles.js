/** Fails if an exported Hermes bundle is too large or holds a module from dev/ or test/. */
const fs = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test)\/|^(?!.*node_modules).*\.test\.tsx?$/;

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function findBundleErrors(bundlePath) {
  const byteCount = fs.statSync(bundlePath).size;
  const {sources} = readJson(`${bundlePath}.map`);
  console.log(`${bundlePath}: ${byteCount} bytes, ${sources.length} modules`);

  const errors = sources
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map(source => `includes the development module ${source}`);
  if (!sources.includes('/App.tsx')) {
    errors.push(
      'has a source map without /App.tsx, so its paths cannot be checked',
    );
  }
  if (!bundlePath.endsWith('.hbc')) {
    errors.push('is not Hermes bytecode');
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    errors.push(`has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return errors;
}

const outputDirectory = process.argv[2];
const {fileMetadata} = readJson(path.join(outputDirectory, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  for (const error of findBundleErrors(bundlePath)) {
    console.error(`The ${platform} bundle ${error}.`);
    process.exitCode = 1;
  }
}
