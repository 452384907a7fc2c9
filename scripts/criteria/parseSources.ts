import {
  createCatalogueFile,
  getStage,
  type BlockDraft,
  type CatalogueFile,
} from '@/domains/curriculum/catalogueFile';
import { regions, type Region } from '@/domains/school/region';

import { parseExeLearningJson } from './exeLearningJson';
import { extractAnnex } from './gazette/annexes';
import { createLexicon, type Lexicon } from './gazette/lexicon';
import { parseGazette } from './gazette/parseGazette';
import { parseValencianAmendment } from './gazette/valencianAmendment';
import type { Source } from './sourceFiles';
import { parseSubjectJson } from './subjectJson';
import {
  omitCutCriteria,
  VALENCIAN_FAULTS,
  validateBlocks,
  type ValidationResult,
} from './validateBlocks';

export interface SourceText {
  source: Source;
  text: string;
}

const REPOSITORY_CREDITS: Record<string, string> = {
  'legalize-dev/legalize-es':
    'Fuente de los datos: Agencia Estatal Boletín Oficial del Estado (https://www.boe.es), a través de legalize-dev/legalize-es.',
  'nmarafo/open-lex-edu':
    'Basado en el repositorio nmarafo/open-lex-edu creado por Norberto Martín Afonso, distribuido bajo licencia CC BY-SA 4.0.',
  'exelearning/exelearning':
    'Datos de eXeLearning (exelearning/exelearning), bajo licencia AGPL-3.0.',
  'elprofedelabata/curriculo-lomloe': 'Datos del repositorio elprofedelabata/curriculo-lomloe.',
  'pacosql/Train': 'Texto del boletín oficial, a través del repositorio pacosql/Train.',
};
const CANARY_ISLANDS_CREDIT =
  'Derivados de ateeducacion/curriculo_lomloe_canarias, bajo licencia CC BY 4.0.';

const VALENCIAN_AMENDMENT_PATH = 'sources/es-vc/eso-amendment-2024.txt';

type Lexicons = Record<'spanish' | 'valencian', Lexicon>;

function isJsonSource({ path }: Source): boolean {
  return path.endsWith('.json');
}

function parseJsonSource({ source, text }: SourceText): BlockDraft[] {
  const parse =
    source.repository === 'exelearning/exelearning' ? parseExeLearningJson : parseSubjectJson;
  return parse(text, source).filter((block) => block.criteria.length > 0);
}

/** Valencian ESO is the one structured source with cut rows and table text. */
function validateJsonBlocks({ scope }: Source, blocks: BlockDraft[]): ValidationResult {
  const unreliableBlocks = blocks.filter(
    ({ levels }) => scope === 'es-vc' && getStage(levels) === 'eso',
  );
  const reliable = omitCutCriteria(blocks.filter((block) => !unreliableBlocks.includes(block)));
  const unreliable = validateBlocks(unreliableBlocks, VALENCIAN_FAULTS);
  return {
    blocks: [...reliable.blocks, ...unreliable.blocks],
    omissions: [...reliable.omissions, ...unreliable.omissions],
  };
}

/** Builds a lexicon from the JSON sources of `scopes`, which share a language. */
function createScopeLexicon(sourceTexts: SourceText[], scopes: Region[]): Lexicon {
  return createLexicon(
    sourceTexts
      .filter(({ source }) => scopes.includes(source.scope) && isJsonSource(source))
      .flatMap(parseJsonSource)
      .flatMap((block) => [...block.competences, ...block.criteria].map(({ text }) => text)),
  );
}

function parseSource({ source, text }: SourceText, lexicons: Lexicons): ValidationResult {
  if (isJsonSource(source)) return validateJsonBlocks(source, parseJsonSource({ source, text }));
  if (source.path === VALENCIAN_AMENDMENT_PATH)
    return validateBlocks(parseValencianAmendment(text, source.legalReference, lexicons.valencian));
  const lexicon = lexicons.spanish;
  return validateBlocks(
    source.stages.flatMap((stage) => {
      const { annex, ...format } = extractAnnex(text, source.scope, stage);
      return parseGazette(annex, source.legalReference, { ...format, stage, lexicon });
    }),
  );
}

/** Returns the catalogue of every scope, with what its validation left out. */
export function parseSources(
  sourceTexts: SourceText[],
): { catalogue: CatalogueFile; omissions: string[] }[] {
  const lexicons = {
    spanish: createScopeLexicon(sourceTexts, [
      'es-an',
      'es-as',
      'es-cb',
      'es-cl',
      'es-cm',
      'es-cn',
    ]),
    valencian: createScopeLexicon(sourceTexts, ['es-ct', 'es-ib', 'es-vc']),
  };
  return regions.map((scope) => {
    const scopeTexts = sourceTexts.filter(({ source }) => source.scope === scope);
    const results = scopeTexts.map((sourceText) => parseSource(sourceText, lexicons));
    const credits = new Set(
      scopeTexts.map(({ source }) => REPOSITORY_CREDITS[source.repository] ?? source.repository),
    );
    if (scope === 'es-cn') credits.add(CANARY_ISLANDS_CREDIT);
    return {
      catalogue: createCatalogueFile(
        scope,
        [...credits],
        results.flatMap(({ blocks }) => blocks),
      ),
      omissions: results.flatMap(({ omissions }) =>
        omissions.map((omission) => `${scope} ${omission}`),
      ),
    };
  });
}
