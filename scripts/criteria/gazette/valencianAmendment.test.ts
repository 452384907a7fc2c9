// The sample imitates the amendment's layout with invented text.
import { createLexicon } from './lexicon';
import { parseValencianAmendment } from './valencianAmendment';

const SAMPLE = `
“BIOLOGIA I GEOLOGIA
1. Presentació
La matèria estudia les plantes.
2.1. Competència específica 1
Resoldre enigmes del jardí.
2.1.1. Descripció de la competència 1
El jardí és gran.
          CCL       CP       CTEM
CE 1       X                   X
6. Criteris d’avaluació
CE 1. Resoldre enigmes del jardí.
            1r curs de l’ESO                         3r curs de l’ESO
1.1. Comptar les fulles de les plantes del jardí     1.1. Dibuixar les arrels de les plantes i valorar-
amb ajuda.                                           les amb cura.
BIOLOGIA I GEOLOGIA. ADDENDA PER AL 4T CURS DE L’ESO
• Les cèl·lules.
CRITERIS D’AVALUACIÓ
CE1
•   Regar les plantes
    cada dia.”
15. Es modifica un altre article.
`;

const lexicon = createLexicon(['Valorar les plantes del jardí.']);
const blocks = parseValencianAmendment(SAMPLE, 'Decret', lexicon);

it('reads each year’s criteria from its column or from the addendum', () => {
  expect(blocks.map(({ levels, criteria }) => [levels, criteria.map(({ text }) => text)])).toEqual([
    [['eso-1'], ['Comptar les fulles de les plantes del jardí amb ajuda.']],
    [['eso-3'], ['Dibuixar les arrels de les plantes i valorar-les amb cura.']],
    [['eso-4'], ['Regar les plantes cada dia.']],
  ]);
});

it('links the criteria to their competence and to the key competences marked in its row', () => {
  for (const block of blocks) {
    expect(block).toMatchObject({
      competences: [{ code: '1', text: 'Resoldre enigmes del jardí.' }],
      criteria: [{ specificCompetenceCode: '1', competenceCodes: ['CCL', 'CMCT'] }],
    });
  }
});
