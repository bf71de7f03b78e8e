import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { listen } from './listen.js';
import { withSettings } from './settings.js';

/**
 * Serves the built browser app on loopback.
 * @param {string} folder
 * @param {import('./settings.js').Settings} settings
 * @param {number} port
 */
export async function serveApp(folder, settings, port) {
  const page = withSettings(await readFile(join(folder, 'index.html'), 'utf8'), settings);
  const files = sirv(folder, { maxAge: 86_400, extensions: [] });
  const server = createServer((request, response) => {
    if (/^\/(index\.html)?(\?|$)/.test(request.url ?? '')) {
      response.writeHead(200, {
        'content-type': 'text/html; charset=utf-8',
        'cache-control': 'no-cache',
      });
      response.end(page);
    } else {
      files(request, response);
    }
  });
  return listen(server, port);
}
