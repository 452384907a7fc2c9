import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const SYNC_URL_PREFIX = '/preview/sync/';

const directories = new Map<string, Map<string, Buffer>>();

/** Serves `<directoryId>/<name>` from memory, so that several preview installations can sync. */
export async function handleSyncRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const path = (request.url ?? '').slice(SYNC_URL_PREFIX.length);
  const [directoryId = '', name = ''] = path.split('/').map(decodeURIComponent);
  const files = directories.get(directoryId) ?? new Map<string, Buffer>();
  directories.set(directoryId, files);
  response.setHeader('cache-control', 'no-store');

  if (name === '') return void response.end(JSON.stringify([...files.keys()]));
  if (request.method === 'GET')
    return void response.writeHead(files.has(name) ? 200 : 404).end(files.get(name));
  if (request.method === 'PUT' && !files.has(name)) files.set(name, await buffer(request));
  if (request.method === 'DELETE') files.delete(name);
  response.end();
}
