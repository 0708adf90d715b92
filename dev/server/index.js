// Serves the preview pages, prints PDFs through Chromium, and proxies the rest to Metro.
const { once } = require('node:events');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const express = require('express');
const { createProxyServer } = require('http-proxy-3');
const { getLaunchOptions, MISSING_CHROMIUM_MESSAGE } = require('./chromium');
const { startMetro } = require('./metro');
const { printPdf } = require('./printPdf');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8080);
const BUNDLE_QUERY = process.argv.includes('--production')
  ? 'dev=false&minify=true'
  : 'dev=true';
const BUNDLE_PATH = `/dev/index.bundle?platform=web&hot=false&lazy=true&${BUNDLE_QUERY}`;

const STATIC_DIRECTORIES = {
  '/': 'dev/public',
  '/preview/assets': 'assets',
  '/preview/pdfjs': 'node_modules/pdfjs-dist',
};

async function launchPrintContext() {
  const launchOptions = getLaunchOptions();
  if (!launchOptions.executablePath) {
    console.error(MISSING_CHROMIUM_MESSAGE);
    return null;
  }
  const browser = await chromium.launch(launchOptions);
  return browser.newContext({ offline: true });
}

/** Rejects requests that another website makes through the developer's browser. */
function isLocalRequest({ headers: { host, origin } }) {
  return (
    /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(host) &&
    (!origin || origin === `http://${host}`)
  );
}

function createApp(printContext, proxy) {
  const app = express();
  app.use((request, response, next) =>
    isLocalRequest(request) ? next() : response.sendStatus(403),
  );
  for (const [urlPath, directory] of Object.entries(STATIC_DIRECTORIES)) {
    app.use(
      urlPath,
      express.static(path.join(PROJECT_DIRECTORY, directory), {
        extensions: ['html'],
      }),
    );
  }
  app.get('/preview/config.json', (request, response) =>
    response.json({ bundlePath: BUNDLE_PATH }),
  );
  app.post(
    '/preview/pdf',
    express.json({ limit: '200mb' }),
    async (request, response) => {
      if (!printContext) {
        throw new Error(MISSING_CHROMIUM_MESSAGE);
      }
      response.type('pdf').send(await printPdf(printContext, request.body));
    },
  );
  app.use((request, response, next) => proxy.web(request, response, next));
  return app;
}

async function startPreview() {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }
  console.log('Bundling the preview; the first start takes about a minute.');
  const [metroUrl, printContext] = await Promise.all([
    startMetro(PROJECT_DIRECTORY),
    launchPrintContext(),
  ]);
  await (await fetch(metroUrl + BUNDLE_PATH)).arrayBuffer();

  const proxy = createProxyServer({ target: metroUrl });
  const server = createApp(printContext, proxy).listen(PORT, HOST);
  server.on('upgrade', (request, socket, head) => {
    if (isLocalRequest(request)) {
      proxy.ws(request, socket, head, () => socket.destroy());
    } else {
      socket.destroy();
    }
  });
  await once(server, 'listening');
  console.log(`Stundensiegel preview: http://${HOST}:${server.address().port}`);
}

startPreview();
