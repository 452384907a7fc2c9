import {
  createCatalogueFile,
  getStage,
  type BlockDraft,
  type CatalogueFile,
} from '@/domains/curriculum/catalogueFile';
import { regions } from '@/domains/school/region';

import { parseExeLearningJson } from './exeLearningJson';
import { extractAnnex } from './gazette/annexes';
import { createLexicon, type Lexicon } from './gazette/lexicon';
import { parseGazette } from './gazette/parseGazette';
import type { Source } from './sourceFiles';
import { parseSubjectJson } from './subjectJson';
import { VALENCIAN_FAULTS, validateBlocks, type ValidationResult } from './validateBlocks';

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

/** The JSON sources in Spanish that the lexicon is built from. */
const LEXICON_SCOPES = ['es-an', 'es-as', 'es-cb', 'es-cl', 'es-cm', 'es-cn'];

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
  const result = validateBlocks(unreliableBlocks, VALENCIAN_FAULTS);
  const reliableBlocks = blocks.filter((block) => !unreliableBlocks.includes(block));
  return { ...result, blocks: [...reliableBlocks, ...result.blocks] };
}

function parseSource({ source, text }: SourceText, lexicon: Lexicon): ValidationResult {
  if (source.path.endsWith('.json'))
    return validateJsonBlocks(source, parseJsonSource({ source, text }));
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
  const lexicon = createLexicon(
    sourceTexts
      .filter(({ source }) => LEXICON_SCOPES.includes(source.scope))
      .flatMap(parseJsonSource)
      .flatMap((block) => [...block.competences, ...block.criteria].map(({ text }) => text)),
  );
  return regions.map((scope) => {
    const scopeTexts = sourceTexts.filter(({ source }) => source.scope === scope);
    const results = scopeTexts.map((sourceText) => parseSource(sourceText, lexicon));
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
