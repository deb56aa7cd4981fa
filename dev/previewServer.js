const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const { mergeConfig } = require('@react-native/metro-config');
const metroConfig = require('./metro.config');

const HOST = '127.0.0.1';

const renderPage = bundleUrl =>
  fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('{{bundleUrl}}', bundleUrl);

const logBundleErrors = ({ type, error }) => {
  if (type === 'bundling_error') {
    console.error(error.message);
  }
};

/**
 * Serves a page for each key of `entryPaths` (URL path to entry module, without
 * its extension). Resolves once every bundle is built.
 */
const startPreviewServer = async ({ port, entryPaths, isProduction }) => {
  const getBundleUrl = entryPath =>
    `/${entryPath}.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;

  const servePage = (request, response, next) => {
    const entryPath = entryPaths[request.url.split('?')[0]];
    if (!entryPath) {
      next();
      return;
    }
    response.setHeader('Content-Type', 'text/html');
    response.end(renderPage(getBundleUrl(entryPath)));
  };

  const { httpServer } = await Metro.runServer(
    mergeConfig(metroConfig, {
      server: { port },
      reporter: { update: logBundleErrors },
    }),
    { host: HOST, unstable_extraMiddleware: [servePage] },
  );

  const origin = `http://${HOST}:${port}`;
  for (const entryPath of Object.values(entryPaths)) {
    const response = await fetch(origin + getBundleUrl(entryPath));
    await response.arrayBuffer();
    if (!response.ok) {
      throw new Error(
        `Bundling ${entryPath} failed with HTTP ${response.status}`,
      );
    }
  }
  return { origin, httpServer };
};

module.exports = { startPreviewServer };
