import { spawn, spawnSync } from 'node:child_process';

import { createProxyServer } from 'http-proxy-3';

import { startPreviewServer } from './previewServer.mts';
import { SYNC_URL_PREFIX } from './syncDirectories.mts';

const metroPort = Number(process.env.METRO_PORT ?? 8081);
const previewPort = Number(process.env.PREVIEW_PORT ?? 8080);
const BUNDLE_URL = '/dev/index.bundle?platform=web&dev=true&transform.routerRoot=app';

if (spawnSync('npm', ['run', '-s', 'build:criteria'], { stdio: 'inherit' }).status !== 0) {
  console.warn('The criteria catalogue could not be built. Pauta starts without it.');
}

const metro = spawn('npx', ['expo', 'start', '--dev-client', '--port', String(metroPort)], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => metro.kill());

const proxy = createProxyServer({ target: `http://127.0.0.1:${metroPort}`, ws: true });
startPreviewServer(previewPort, BUNDLE_URL, (request, response) =>
  proxy.web(request, response, () => response.writeHead(503).end('Metro is still starting')),
).on('upgrade', (request, socket, head) => {
  if (request.url?.startsWith(SYNC_URL_PREFIX)) return;
  proxy.ws(request, socket, head, () => socket.destroy());
});

console.log(`
  Preview in Chromium   http://localhost:${previewPort}/?seed=demo
  Development build     http://localhost:${metroPort} (a phone scans the code below)
`);
