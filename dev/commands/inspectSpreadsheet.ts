import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { importKinds } from '@/domains/spreadsheets/mapping';

import { answersSchema, describeImport } from './describeImport';

const USAGE = `Usage: npm run -s inspect:spreadsheet -- <file> --kind <${importKinds.join('|')}> [--mapping '<json>']`;

function inspectSpreadsheet(): void {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { kind: { type: 'string' }, mapping: { type: 'string', default: '{}' } },
  });
  const kind = importKinds.find((candidate) => candidate === values.kind);
  if (!positionals[0] || !kind) throw new Error(USAGE);
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', positionals[0]));
  const report = describeImport(bytes, kind, answersSchema.parse(JSON.parse(values.mapping)));
  console.log(JSON.stringify(report, null, 2));
}

try {
  inspectSpreadsheet();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
