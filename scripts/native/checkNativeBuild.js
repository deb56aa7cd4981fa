// Runs the parts of a native release build that need neither Xcode nor the Android SDK.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const licences = require('../../assets/licences.json');
const { BUILD_DIRECTORY, PLATFORMS, runCommand } = require('./project');
const {
  buildReleaseBundle,
  compileBytecode,
  listBundledPackages,
} = require('./releaseBundle');

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 6 * BYTES_PER_MEGABYTE;

const NATIVE_LIBRARIES = [
  '@react-native-vector-icons/material-design-icons',
  'react-native-gesture-handler',
  'react-native-linear-gradient',
  'react-native-mmkv-storage',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-sound',
  'react-native-svg',
  'react-native-worklets',
];

const formatMegabytes = byteCount =>
  `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;

const checkAutolinking = (platform, { dependencies, project }) => {
  assert.ok(
    project[platform],
    `react-native config found no ${platform} project`,
  );
  const linkedLibraries = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );
  assert.deepEqual(linkedLibraries.sort(), NATIVE_LIBRARIES);
  console.log(`${platform}: ${linkedLibraries.length} libraries autolink`);
};

const checkCodegen = (platform, { dependencies }) => {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen', platform);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedNames = fs
    .readdirSync(outputDirectory, { recursive: true })
    .map(filePath => path.parse(filePath).name);
  const specNames = Object.values(dependencies)
    .map(({ root }) => require(path.join(root, 'package.json')).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
  for (const specName of specNames) {
    assert.ok(
      generatedNames.includes(specName),
      `Codegen produced no ${platform} output for ${specName}`,
    );
  }
  console.log(`${platform}: codegen generates ${specNames.length} specs`);
};

const checkBundleSources = (platform, sourcePaths) => {
  const devPaths = sourcePaths.filter(sourcePath =>
    sourcePath.startsWith('dev/'),
  );
  assert.ok(
    devPaths.length === 0,
    `The ${platform} bundle includes ${devPaths.join(', ')}`,
  );

  const unlistedNames = listBundledPackages(sourcePaths)
    .map(({ name }) => name)
    .filter(name => !licences.some(licence => licence.name === name));
  assert.ok(
    unlistedNames.length === 0,
    `assets/licences.json lacks ${unlistedNames.join(', ')}; run scripts/assets/generateLicences.js`,
  );
};

const checkBytecodeSize = (platform, bundlePath) => {
  const bytecodeBytes = compileBytecode(bundlePath);
  console.log(
    `${platform}: JavaScript ${formatMegabytes(fs.statSync(bundlePath).size)}, bytecode ${formatMegabytes(bytecodeBytes)}`,
  );
  assert.ok(
    bytecodeBytes <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
  );
};

const reactNativeConfig = JSON.parse(
  runCommand('npx', ['react-native', 'config']),
);

for (const platform of PLATFORMS) {
  checkAutolinking(platform, reactNativeConfig);
  checkCodegen(platform, reactNativeConfig);

  const { bundlePath, sourcePaths } = buildReleaseBundle(platform);
  checkBundleSources(platform, sourcePaths);
  checkBytecodeSize(platform, bundlePath);
}
