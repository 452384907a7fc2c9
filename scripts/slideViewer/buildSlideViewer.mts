import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { build } from 'esbuild';

const OUTPUT_PATH = 'assets/generated/slideViewer.html';

/** A presentation can refer to remote images and fonts. The page loads nothing from the network. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'img-src data: blob:',
  'font-src data: blob:',
  'media-src blob:',
].join('; ');

const { outputFiles } = await build({
  entryPoints: ['scripts/slideViewer/page.ts'],
  bundle: true,
  minify: true,
  write: false,
  target: 'safari16',
  logLevel: 'error',
});

const page = `<!doctype html>
<html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="normal">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>html, body { height: 100%; margin: 0; overflow: hidden; } a { pointer-events: none; }</style>
<script>${outputFiles.map(({ text }) => text).join('')}</script>
</head><body></body></html>`;

await mkdir(dirname(OUTPUT_PATH), { recursive: true });
await writeFile(OUTPUT_PATH, page);
