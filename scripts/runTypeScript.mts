// Usage: node scripts/runTypeScript.mts [--jitless] <entry.ts> [arguments]
// Bundles an entry that imports app code (`@/` paths, `.sql` migrations) and runs it in Node.
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';

import { build } from 'esbuild';

const commandArguments = process.argv.slice(2);
const nodeOptions = commandArguments[0] === '--jitless' ? commandArguments.splice(0, 1) : [];
const [entryPath = '', ...entryArguments] = commandArguments;

mkdirSync('.cache', { recursive: true });
const outputDirectory = mkdtempSync('.cache/run-');
const outfile = `${outputDirectory}/entry.cjs`;
try {
  await build({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    loader: { '.sql': 'text' },
    external: ['@playwright/test', 'esbuild', 'sql.js'],
    sourcemap: 'inline',
    logLevel: 'error',
  });
  const { status } = spawnSync(
    process.execPath,
    [...nodeOptions, '--expose-gc', '--no-warnings', outfile, ...entryArguments],
    {
      stdio: 'inherit',
      env: { ...process.env, TZ: 'Europe/Madrid' },
    },
  );
  process.exitCode = status ?? 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
