import { execFileSync } from 'node:child_process';
import { globSync, statSync } from 'node:fs';

import sirv from 'sirv';

import { startPreviewServer } from './previewServer.mts';

const OUTPUT_DIRECTORY = 'dist-preview';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.js`;
const SOURCE_PATTERNS = [
  '{app,components,core,dev,domains,drizzle,tokens,test/fakes}/**',
  '{package-lock.json,babel.config.js,metro.config.js,assets/generated/*.ttf}',
];

function isBundleStale(): boolean {
  const bundleTimeMs = statSync(BUNDLE_PATH, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return globSync(SOURCE_PATTERNS).some((path) => statSync(path).mtimeMs > bundleTimeMs);
}

if (isBundleStale()) {
  const options = `--platform web --entry-file dev/index.tsx --dev false --minify false --reset-cache false
    --bundle-output ${BUNDLE_PATH} --assets-dest ${OUTPUT_DIRECTORY}`;
  execFileSync('npx', ['expo', 'export:embed', ...options.split(/\s+/)], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

startPreviewServer(Number(process.argv[2]), '/index.js', sirv(OUTPUT_DIRECTORY, { dev: true })).on(
  'listening',
  () => process.send?.('listening'),
);
