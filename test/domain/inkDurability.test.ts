import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { tmpdir } from 'node:os';

import { buildSync } from 'esbuild';

import { createTestCanvas, toPoints } from '../createTestCanvas';
import { createTestServices } from '../createTestServices';
import { createNodeSqliteConnection } from '../fakes/nodeSqliteConnection';

const STROKE_COUNT = 50;

let outputDirectory: string;

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'pauta-ink-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

it('loses no committed stroke when the writer process is killed mid-commit', async () => {
  const outfile = join(outputDirectory, 'writer.cjs');
  const databasePath = join(outputDirectory, 'pauta.db');
  buildSync({
    entryPoints: ['test/fixtures/strokeWriter.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    loader: { '.sql': 'text' },
  });
  const writer = spawn(
    process.execPath,
    ['--no-warnings', outfile, databasePath, String(STROKE_COUNT)],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  await once(writer.stdout, 'data');
  writer.kill('SIGKILL');
  await once(writer, 'exit');

  const canvas = createTestCanvas(
    await createTestServices(createNodeSqliteConnection(databasePath)),
  );
  expect(canvas.getPolylines()).toEqual(
    Array.from({ length: STROKE_COUNT }, (_, index) => toPoints(index, 10, index, 200)),
  );
});
