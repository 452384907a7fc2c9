import { fromByteArray, toByteArray } from 'base64-js';

import { SyncStoreError, type SyncStore } from '@/core/ports/sync';

import type { SyncOperation } from '../../server/syncDirectories.mts';

interface Connection {
  url: string;
  socket: WebSocket;
  opened: Promise<unknown>;
  /** The server answers in order. */
  pendingRequests: PromiseWithResolvers<unknown>[];
}

function openConnection(url: string): Connection {
  const socket = new WebSocket(url);
  const opened = new Promise((resolve) => (socket.onopen = resolve));
  const pendingRequests: Connection['pendingRequests'] = [];
  socket.onmessage = ({ data }) => pendingRequests.shift()?.resolve(JSON.parse(data));
  socket.onclose = () => {
    for (const { reject } of pendingRequests) {
      reject(new SyncStoreError('unavailable', `the socket of url ${url} closed`));
    }
  };
  return { url, socket, opened, pendingRequests };
}

/** A directory in the memory of the preview server, shared by every browser profile. */
export function createServerDirectory(getUrl: () => string): SyncStore {
  let connection: Connection | undefined;

  function sendOperation<Result>(operation: SyncOperation): Promise<Result> {
    if (connection?.url !== getUrl() || connection.socket.readyState === WebSocket.CLOSED) {
      connection = openConnection(getUrl());
    }
    const { socket, opened, pendingRequests } = connection;
    const request = Promise.withResolvers<unknown>();
    pendingRequests.push(request);
    void opened.then(() => socket.send(JSON.stringify(operation)));
    return request.promise as Promise<Result>;
  }

  return {
    list: () => sendOperation({ method: 'list', name: '' }),
    async read(name) {
      const base64 = await sendOperation<string | null>({ method: 'read', name });
      return base64 === null ? null : toByteArray(base64);
    },
    write: (name, bytes) => sendOperation({ method: 'write', name, base64: fromByteArray(bytes) }),
    remove: (name) => sendOperation({ method: 'remove', name }),
  };
}
