const { execSync } = require('node:child_process');

/** The Chromium that CHROMIUM_PATH names, or else the one on PATH. */
const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium', { encoding: 'utf8' }).trim();

module.exports = { findChromium };
