import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { calculateSha256, readSource, type Source, type SourceLocations } from './sourceFiles';

const CONTENT = 'Texto de muestra';
const source: Source = {
  path: 'sample.md',
  scope: 'es',
  stages: ['eso'],
  repository: 'owner/name',
  commit: 'abc123',
  repositoryPath: 'país/sample.md',
  sha256: calculateSha256(CONTENT),
  legalReference: 'Decreto de muestra',
};

let server: Server;
let directory: string;
let locations: SourceLocations;
let requestedUrls: string[];

beforeEach(async () => {
  requestedUrls = [];
  directory = mkdtempSync(join(tmpdir(), 'criteria-'));
  server = createServer((request, response) => {
    requestedUrls.push(request.url ?? '');
    if (request.url?.includes('dropped')) request.socket.destroy();
    else response.writeHead(request.url?.includes('absent') ? 404 : 200).end(CONTENT);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  locations = {
    sourceDirectory: join(directory, 'absent'),
    cacheDirectory: join(directory, 'cache'),
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  };
});

afterEach(() => {
  server.close().closeAllConnections();
  rmSync(directory, { recursive: true });
});

it('downloads a file at its pinned commit', async () => {
  expect((await readSource(source, locations)).toString()).toBe(CONTENT);
  expect(requestedUrls).toEqual(['/owner/name/abc123/pa%C3%ADs/sample.md']);
});

it('reads a downloaded file from the cache', async () => {
  await readSource(source, locations);
  await readSource(source, locations);
  expect(requestedUrls).toHaveLength(1);
});

it('rejects a download with another checksum', async () => {
  await expect(readSource({ ...source, sha256: '00' }, locations)).rejects.toThrow('expected 00');
});

it('rejects an error status', async () => {
  await expect(readSource({ ...source, commit: 'absent' }, locations)).rejects.toThrow(
    'status 404',
  );
});

it('does not retry a failed connection', async () => {
  await expect(readSource({ ...source, commit: 'dropped' }, locations)).rejects.toThrow(
    'connection',
  );
  expect(requestedUrls).toHaveLength(1);
});

it('verifies the checksum of a file in the source directory, without downloading', async () => {
  writeFileSync(join(directory, source.path), 'Texto alterado');
  await expect(readSource(source, { ...locations, sourceDirectory: directory })).rejects.toThrow(
    'SHA-256',
  );
  expect(requestedUrls).toEqual([]);
});
