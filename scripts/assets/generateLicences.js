// Writes assets/licences.json from the direct dependencies, the packages in
// both release bundles and the list in nativeComponents.js.
const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('../../package.json');
const { PLATFORMS, PROJECT_ROOT } = require('../native/project');
const {
  buildReleaseBundle,
  listBundledPackages,
} = require('../native/releaseBundle');
const { NATIVE_COMPONENTS } = require('./nativeComponents');

// These packages are published without a licence file and share React Native's terms and owner.
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-runtime$)/;

const readProjectFile = filePath =>
  fs.readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');

const findLicencePath = ({ name, directory }) => {
  if (META_PACKAGE_PATTERN.test(name)) {
    return 'node_modules/react-native/LICENSE';
  }
  const fileName = fs
    .readdirSync(path.join(PROJECT_ROOT, directory))
    .find(entry => /^licen[cs]e/i.test(entry));
  if (!fileName) {
    throw new Error(`No licence file in ${directory}`);
  }
  return path.join(directory, fileName);
};

const listPackageComponents = () => {
  const sourcePaths = [
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
    ...PLATFORMS.flatMap(platform => buildReleaseBundle(platform).sourcePaths),
  ];
  return listBundledPackages(sourcePaths).map(({ name, directory }) => ({
    name,
    licence: JSON.parse(readProjectFile(`${directory}/package.json`)).license,
    licencePath: findLicencePath({ name, directory }),
  }));
};

const readLicenceText = ({ licence, licencePath, copyright }) =>
  licencePath
    ? readProjectFile(licencePath)
    : `${copyright}\n\n${readProjectFile(`scripts/assets/licenceTexts/${licence}.txt`)}`;

/** Removes horizontal rules and hard line breaks, so that `text` wraps to any width. */
const unwrapParagraphs = text =>
  text
    .replaceAll('\r', '')
    .replace(/^\s*[-=]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

const licences = [...listPackageComponents(), ...NATIVE_COMPONENTS]
  .map(component => ({
    name: component.name,
    licence: component.licence,
    text: unwrapParagraphs(readLicenceText(component)),
  }))
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));

fs.writeFileSync(
  path.join(PROJECT_ROOT, 'assets/licences.json'),
  `${JSON.stringify(licences, null, 2)}\n`,
);
console.log(`Wrote ${licences.length} licences`);
