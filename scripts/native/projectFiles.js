const fs = require('node:fs');
const path = require('node:path');
const { XMLParser } = require('fast-xml-parser');
const plist = require('plist');

const { PROJECT_ROOT } = require('./project');

// Every path parameter in this module is relative to the project root.

const readBytes = filePath =>
  fs.readFileSync(path.join(PROJECT_ROOT, filePath));

const readText = filePath => readBytes(filePath).toString('utf8');

const readPlist = filePath => plist.parse(readText(filePath));

/** Parses an XML file. Attributes become properties named without their namespace. */
const readXml = filePath =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText(filePath));

const listFileNames = (directory, extension) =>
  fs
    .readdirSync(path.join(PROJECT_ROOT, directory))
    .filter(fileName => fileName.endsWith(extension))
    .sort();

/** Returns the dimensions and alpha flag from the IHDR chunk of a PNG file. */
const readPngHeader = filePath => {
  const bytes = readBytes(filePath);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: [4, 6].includes(bytes[25]),
  };
};

module.exports = {
  listFileNames,
  readBytes,
  readPlist,
  readPngHeader,
  readText,
  readXml,
};
