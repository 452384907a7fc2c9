import { createCatalogueFile, type BlockDraft } from './catalogueFile';

function createDraft(subject: string, codes: (string | null)[]): BlockDraft {
  return {
    subject,
    variant: 'A',
    levels: ['eso-3', 'eso-4'],
    legalReference: 'Decreto',
    isIncomplete: false,
    competences: [],
    criteria: codes.map((code) => ({
      code,
      text: 'Contar.',
      specificCompetenceCode: null,
      competenceCodes: [],
    })),
  };
}

function listIds(...drafts: BlockDraft[]): string[] {
  return createCatalogueFile('es-ga', [], drafts).criteria.map(({ id }) => id);
}

it('adds an ordinal to the id only where a code repeats or is missing', () => {
  expect(listIds(createDraft('Matemáticas', ['1.1', '1.1', null, null]))).toEqual([
    'es-ga:eso-3-4:matematicas-a:1.1',
    'es-ga:eso-3-4:matematicas-a:1.1~2',
    'es-ga:eso-3-4:matematicas-a:~1',
    'es-ga:eso-3-4:matematicas-a:~2',
  ]);
});

it('keeps the ids of a block when another block is added', () => {
  const draft = createDraft('Música', [null]);
  expect(listIds(createDraft('Latín', [null]), draft).slice(1)).toEqual(listIds(draft));
});

it('rejects two blocks with one id', () => {
  expect(() => listIds(createDraft('Música', []), createDraft('MUSICA', []))).toThrow('repeats');
});
