const fs = require('node:fs');
const path = require('node:path');

const CONTENT_DIRECTORY = path.join(__dirname, '../../content');

const readJson = filePath =>
  JSON.parse(fs.readFileSync(path.join(CONTENT_DIRECTORY, filePath), 'utf8'));

/** Reads content/ from disk, in the shape that content/index.js exports. */
const readContentFiles = () => ({
  manifest: readJson('manifest.json'),
  moduleFiles: fs
    .readdirSync(path.join(CONTENT_DIRECTORY, 'modules'))
    .map(fileName => readJson(`modules/${fileName}`)),
  expertQuestions: readJson('expert.json'),
});

module.exports = { readContentFiles };
