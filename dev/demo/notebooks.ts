import { subDays } from 'date-fns';

import { createLastSortKey } from '@/core/db/sortKeys';
import type { RowValues } from '@/core/db/transaction';
import type { Services } from '@/core/services';
import { addStrokes } from '@/domains/ink/repository';
import { DEFAULT_PAPER, type Paper } from '@/domains/notebooks/paper';
import { savePosition } from '@/domains/notebooks/position';
import { notebooks, pages, type Notebook } from '@/domains/notebooks/schema';

import {
  createNotes,
  drawBalance,
  drawLinearEquations,
  drawMotionGraph,
  drawScale,
  drawTriangle,
  type PageDrawing,
} from './handwriting/demoPages';
import { createPageWriter } from './handwriting/pageWriter';
import { createDemoId, demoGroupIds } from './ids';
import { selectText } from './selectText';

interface DemoNotebook extends Pick<Notebook, 'title' | 'coverColor'> {
  name: string;
  groupId?: string;
  paper?: Partial<Paper>;
  ageDays: number;
  /** The pages after `writtenPages` are empty. */
  pageCount: number;
  writtenPages: { draw: PageDrawing; bookmarkName?: string }[];
}

const LINED_PAPER: Partial<Paper> = { type: 'lined', spacing: 'wide', hasMargin: true };

function listDemoNotebooks(): DemoNotebook[] {
  return [
    {
      name: 'equations',
      title: selectText('Equations', 'Ecuaciones'),
      coverColor: 'blue',
      groupId: demoGroupIds.eso2B,
      ageDays: 0,
      pageCount: 14,
      writtenPages: [
        {
          draw: createNotes(selectText('Algebra', 'Álgebra'), [
            selectText('A letter stands for a number', 'Una letra representa un número'),
            selectText('Twice a number → 2x', 'El doble de un número → 2x'),
            selectText('Its square → x²', 'Su cuadrado → x²'),
            '*3x + 2x = 5x',
          ]),
          bookmarkName: selectText('Introduction', 'Introducción'),
        },
        { draw: drawBalance },
        {
          draw: drawLinearEquations,
          bookmarkName: selectText('Worked example', 'Ejemplo resuelto'),
        },
        {
          draw: createNotes(selectText('Brackets', 'Paréntesis'), [
            '5(x + 1) = 3x + 13',
            '5x + 5 = 3x + 13',
            '2x = 8',
            '*x = 4',
          ]),
        },
      ],
    },
    {
      name: 'labNotes',
      title: selectText('Lab notes', 'Laboratorio'),
      coverColor: 'green',
      groupId: demoGroupIds.eso3A,
      paper: { type: 'dotted' },
      ageDays: 0,
      pageCount: 6,
      writtenPages: [
        {
          draw: createNotes(selectText('Density', 'Densidad'), [
            '*d = m / V',
            'm = 54 g',
            'V = 20 mL',
            'd = 2,7 g/mL',
          ]),
          bookmarkName: selectText('Density practical', 'Práctica de densidad'),
        },
      ],
    },
    {
      name: 'meetings',
      title: selectText('Meetings', 'Reuniones'),
      coverColor: 'violet',
      paper: { ...LINED_PAPER, color: 'cream' },
      ageDays: 1,
      pageCount: 4,
      writtenPages: [
        {
          draw: createNotes(
            selectText('Department', 'Departamento'),
            [
              selectText('Science fair: 12 March', 'Feria de ciencias: 12 de marzo'),
              selectText('*Order calculators', '*Pedir calculadoras'),
            ],
            true,
          ),
          bookmarkName: selectText('Science fair', 'Feria de ciencias'),
        },
      ],
    },
    {
      name: 'tutoring',
      title: selectText('Tutoring', 'Tutoría'),
      coverColor: 'amber',
      groupId: demoGroupIds.eso2B,
      paper: LINED_PAPER,
      ageDays: 4,
      pageCount: 2,
      writtenPages: [
        {
          draw: createNotes(
            selectText('Trip', 'Excursión'),
            [selectText('Bus at 8:30', 'Autobús a las 8:30')],
            true,
          ),
        },
      ],
    },
    {
      name: 'trigonometry',
      title: selectText('Trigonometry', 'Trigonometría'),
      coverColor: 'indigo',
      groupId: demoGroupIds.eso4C,
      ageDays: 4,
      pageCount: 5,
      writtenPages: [{ draw: drawTriangle, bookmarkName: selectText('Ratios', 'Razones') }],
    },
    {
      name: 'kinematics',
      title: selectText('Kinematics', 'Cinemática'),
      coverColor: 'cyan',
      groupId: demoGroupIds.bachillerato1A,
      ageDays: 7,
      pageCount: 8,
      writtenPages: [{ draw: drawMotionGraph }],
    },
    {
      name: 'examDrafts',
      title: selectText('Exam drafts', 'Borradores'),
      coverColor: 'rose',
      paper: { type: 'blank' },
      ageDays: 8,
      pageCount: 2,
      writtenPages: [
        {
          draw: createNotes(selectText('Term 2', '2º trimestre'), [
            '1) 4x - 3 = 17',
            '2) 2(x - 3) = x + 1',
          ]),
        },
      ],
    },
    {
      name: 'choir',
      title: selectText('School choir', 'Coro'),
      coverColor: 'slate',
      paper: { type: 'music', spacing: 'wide', color: 'cream' },
      ageDays: 11,
      pageCount: 3,
      writtenPages: [{ draw: drawScale }],
    },
    {
      name: 'fractions',
      title: selectText('Fractions', 'Fracciones'),
      coverColor: 'blue',
      groupId: demoGroupIds.eso2B,
      ageDays: 32,
      pageCount: 7,
      writtenPages: [
        { draw: createNotes(selectText('Adding', 'Sumar'), ['1/2 + 1/3 = 3/6 + 2/6', '*= 5/6']) },
      ],
    },
  ];
}

export async function seedNotebooks({ database }: Pick<Services, 'database'>): Promise<void> {
  database.runTransaction((transaction) => {
    listDemoNotebooks().forEach(
      ({ name, ageDays, pageCount, writtenPages, ...values }, notebookIndex) => {
        const paper = { ...DEFAULT_PAPER, ...values.paper };
        const notebookId = transaction.insert(notebooks, {
          ...values,
          id: createDemoId(`notebook:${name}`),
          orientation: 'portrait',
          paper,
          createdAt: subDays(transaction.nowMs, ageDays).getTime() - notebookIndex,
        });
        const pageRows: (RowValues<typeof pages> & { id: string })[] = [];
        for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
          const bookmarkName = writtenPages[pageIndex]?.bookmarkName;
          pageRows.push({
            id: createDemoId(`page:${name}:${pageIndex + 1}`),
            notebookId,
            sortKey: createLastSortKey(pageRows),
            paper,
            isBookmarked: bookmarkName !== undefined,
            bookmarkName,
          });
        }
        transaction.insertMany(pages, pageRows);
        writtenPages.forEach(({ draw }, pageIndex) => {
          const writer = createPageWriter(7919 * (notebookIndex + 1) + pageIndex);
          draw(writer);
          addStrokes(database, createDemoId(`page:${name}:${pageIndex + 1}`), writer.strokes);
        });
      },
    );
    savePosition(database, createDemoId('notebook:equations'), {
      pageId: createDemoId('page:equations:3'),
    });
  });
}
