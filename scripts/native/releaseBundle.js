const fs = require('node:fs');
const path = require('node:path');

const { BUILD_DIRECTORY, PROJECT_ROOT, runCommand } = require('./project');

const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };

/**
 * Bundles index.js for `platform` as a release build does. Returns the bundle's
 * path and its source paths, relative to the project root.
 */
const buildReleaseBundle = platform => {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  fs.mkdirSync(outputDirectory, { recursive: true });

  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)),
  );
  return { bundlePath, sourcePaths };
};

/** Compiles `bundlePath` to Hermes bytecode and returns its size in bytes. */
const compileBytecode = bundlePath => {
  const hermescPath = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_DIRECTORIES[process.platform],
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(hermescPath, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
};

/** Returns the distinct npm packages that contain `sourcePaths`, as `{ name, directory }`. */
const listBundledPackages = sourcePaths => {
  const packagesByName = new Map();
  for (const sourcePath of sourcePaths) {
    const match = sourcePath.match(/^.*node_modules\/((?:@[^/]+\/)?[^/]+)/);
    if (match) {
      const [directory, name] = match;
      packagesByName.set(name, { name, directory });
    }
  }
  return [...packagesByName.values()];
};

module.exports = { buildReleaseBundle, compileBytecode, listBundledPackages };
