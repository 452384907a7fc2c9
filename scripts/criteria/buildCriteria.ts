// Usage: npm run build:criteria. See docs/criteria.md.
import { existsSync, globSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import {
  getCatalogueFileNames,
  stages,
  type CatalogueFile,
} from '@/domains/curriculum/catalogueFile';
import { regions } from '@/domains/school/region';

import manifest from './manifest.json';
import { parseSources, type SourceText } from './parseSources';
import { calculateSha256, readSource, type Source } from './sourceFiles';

const OUTPUT_DIRECTORY = 'assets/criteria';
const INPUT_HASH_PATH = `${OUTPUT_DIRECTORY}/inputs.sha256`;
const OMISSIONS_PATH = '.cache/criteria-omissions.txt';
const INPUT_PATTERNS = [
  'scripts/criteria/**/*.{ts,json}',
  'domains/curriculum/{catalogueFile,ids}.ts',
];

const locations = {
  sourceDirectory: process.env.CURRICULUM_SOURCE_DIRECTORY ?? '../shared/curriculum',
  cacheDirectory: '.cache/criteria-sources',
  baseUrl: process.env.CURRICULUM_BASE_URL ?? 'https://raw.githubusercontent.com',
};

/** Covers the parsers and, through the manifest's checksums, the sources. */
function calculateInputHash(): string {
  const paths = globSync(INPUT_PATTERNS).filter((path) => !path.endsWith('.test.ts'));
  return calculateSha256(Buffer.concat(paths.sort().map((path) => readFileSync(path))));
}

function isOutputFresh(inputHash: string): boolean {
  const fileNames = regions.flatMap((scope) => Object.values(getCatalogueFileNames(scope)));
  return (
    fileNames.every((fileName) => existsSync(`${OUTPUT_DIRECTORY}/${fileName}`)) &&
    existsSync(INPUT_HASH_PATH) &&
    readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash
  );
}

function writeCatalogue(catalogue: CatalogueFile): void {
  const fileNames = getCatalogueFileNames(catalogue.scope);
  const json = JSON.stringify(catalogue);
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileNames.content}`, json);
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileNames.version}`, calculateSha256(json));
}

function countByStage({ criteria }: CatalogueFile): Record<string, number> {
  return Object.fromEntries(
    stages.map((stage) => [
      stage,
      criteria.filter((criterion) => criterion.stage === stage).length,
    ]),
  );
}

async function buildCriteria(): Promise<void> {
  const inputHash = calculateInputHash();
  if (isOutputFresh(inputHash)) return;

  console.log('Building the criteria catalogue…');
  const sourceTexts: SourceText[] = [];
  for (const source of manifest as Source[]) {
    sourceTexts.push({ source, text: (await readSource(source, locations)).toString() });
  }
  const results = parseSources(sourceTexts);

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const { catalogue } of results) writeCatalogue(catalogue);
  writeFileSync(OMISSIONS_PATH, results.flatMap(({ omissions }) => omissions).join('\n'));
  writeFileSync(INPUT_HASH_PATH, inputHash);
  console.table(
    Object.fromEntries(results.map(({ catalogue }) => [catalogue.scope, countByStage(catalogue)])),
  );
  console.log(`What validation left out is listed in ${OMISSIONS_PATH}.`);
}

buildCriteria().catch((error: Error) => {
  console.error(`build:criteria failed: ${error.message}`);
  process.exitCode = 1;
});
