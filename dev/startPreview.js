const { startPreviewServer } = require('./previewServer');

const DEFAULT_PORT = 8090;

console.log('Building the preview. The first build takes about a minute.');
startPreviewServer({
  port: Number(process.env.PORT ?? DEFAULT_PORT),
  entryPaths: { '/': 'dev/index' },
  isProduction: false,
}).then(
  ({ origin }) => console.log(`Lexleaf is running at ${origin}`),
  error => {
    console.error(error.message);
    process.exit(1);
  },
);
