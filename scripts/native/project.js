const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const PLATFORMS = ['android', 'ios'];

/** Runs `command` in the project root and returns its stdout. Throws on a non-zero exit code. */
const runCommand = (command, args) =>
  execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });

module.exports = { BUILD_DIRECTORY, PLATFORMS, PROJECT_ROOT, runCommand };
