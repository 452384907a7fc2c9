import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import sirv from 'sirv';

import type { PrintRequest } from '../../core/ports/documents.ts';
import { printPdf } from './printPdf.mts';
import { handleSyncRequest, handleSyncUpgrade, SYNC_URL_PREFIX } from './syncDirectories.mts';

type RequestHandler = (request: IncomingMessage, response: ServerResponse) => void;

/** URL prefixes that the browser fakes load files from, and their directories. */
const staticDirectories = {
  '/vendor/sql.js': 'node_modules/sql.js',
  '/vendor/pdfjs-dist': 'node_modules/pdfjs-dist',
  '/project-assets': 'assets',
};

/** Serves the preview page on loopback, and passes bundle and asset requests to `serveBundle`. */
export function startPreviewServer(
  port: number,
  bundleUrl: string,
  serveBundle: RequestHandler,
): Server {
  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = request.url ?? '/';
    const staticEntry = Object.entries(staticDirectories).find(([prefix]) =>
      url.startsWith(`${prefix}/`),
    );
    if (staticEntry) {
      request.url = url.slice(staticEntry[0].length);
      sirv(staticEntry[1], { dev: true })(request, response);
    } else if (url.startsWith(SYNC_URL_PREFIX)) {
      await handleSyncRequest(request, response);
    } else if (url === '/preview/print' && request.headers['content-type'] === 'application/json') {
      response.end(await printPdf((await json(request)) as PrintRequest));
    } else if (request.headers.accept?.includes('text/html')) {
      const page = await readFile('dev/index.html', 'utf8');
      response.setHeader('content-type', 'text/html').end(page.replace('BUNDLE_URL', bundleUrl));
    } else {
      serveBundle(request, response);
    }
  }

  return createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.writeHead(500).end(String(error)));
  })
    .on('upgrade', handleSyncUpgrade)
    .listen(port, '127.0.0.1');
}
