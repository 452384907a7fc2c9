// Sync directories in memory, so that several preview installations can sync. The app uses a
// WebSocket, because a first sync has thousands of operations. Tests inspect and add files over HTTP.
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { WebSocketServer } from 'ws';

export const SYNC_URL_PREFIX = '/preview/sync/';

export interface SyncOperation {
  method: 'list' | 'read' | 'write' | 'remove';
  name: string;
  base64?: string;
}

/** Base64 contents by name. */
type Directory = Map<string, string>;

const directories = new Map<string, Directory>();
const socketServer = new WebSocketServer({ noServer: true });

/** `url` is `<SYNC_URL_PREFIX><directoryId>/<name>`. */
function parseSyncUrl(url = ''): { directory: Directory; name: string } {
  const path = url.slice(SYNC_URL_PREFIX.length);
  const [directoryId = '', name = ''] = path.split('/').map(decodeURIComponent);
  const directory = directories.get(directoryId) ?? new Map();
  directories.set(directoryId, directory);
  return { directory, name };
}

function runOperation(
  directory: Directory,
  { method, name, base64 = '' }: SyncOperation,
): string[] | string | null {
  if (method === 'list') return [...directory.keys()];
  if (method === 'read') return directory.get(name) ?? null;
  if (method === 'remove') directory.delete(name);
  else if (!directory.has(name)) directory.set(name, base64);
  return null;
}

/** `host` has to be a loopback name, because another site can resolve its own name to loopback. */
function isPreviewOrigin({ headers: { host = '', origin } }: IncomingMessage): boolean {
  return origin === `http://${host}` && /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(host);
}

/** Answers each `SyncOperation` of the socket, in order. */
export function handleSyncUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
  if (!request.url?.startsWith(SYNC_URL_PREFIX)) return;
  // Unlike `fetch`, a WebSocket can be opened from any other site.
  if (!isPreviewOrigin(request)) return void socket.destroy();
  const { directory } = parseSyncUrl(request.url);
  socketServer.handleUpgrade(request, socket, head, (webSocket) => {
    webSocket.on('error', () => webSocket.terminate());
    webSocket.on('message', (message) =>
      webSocket.send(JSON.stringify(runOperation(directory, JSON.parse(String(message))))),
    );
  });
}

export async function handleSyncRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { directory, name } = parseSyncUrl(request.url);
  if (request.method === 'PUT') directory.set(name, (await buffer(request)).toString('base64'));
  if (name === '') response.end(JSON.stringify([...directory.keys()]));
  else response.end(Buffer.from(directory.get(name) ?? '', 'base64'));
}
