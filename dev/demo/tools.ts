import { subDays } from 'date-fns';

import { toLocalDate } from '@/core/dates';
import type { Services } from '@/core/services';
import { saveChallenge } from '@/domains/tools/challenges';
import { updateJar } from '@/domains/tools/jar';
import { DEFAULT_THRESHOLDS } from '@/domains/tools/noiseLevel';
import { challengeResults, ideas, noiseSessions } from '@/domains/tools/schema';
import { addWheelItems } from '@/domains/tools/wheel';

import { demoGroupIds } from './ids';
import { selectText } from './selectText';

const RED_SECONDS_BY_DATE = {
  '2026-11-30': 412,
  '2026-12-01': 338,
  '2026-12-03': 371,
  '2026-12-10': 296,
  '2026-12-14': 325,
  '2026-12-15': 236,
  '2026-12-17': 248,
  '2026-12-21': 194,
  '2026-12-22': 221,
  '2027-01-08': 88,
  '2027-01-11': 142,
  '2027-01-12': 74,
  '2027-01-14': 85,
  '2027-01-18': 41,
};

const PRIZES = [
  ['Music while we work', 'Música en clase'],
  ['Choose your seat', 'Elegir sitio'],
  ['Maths bingo', 'Bingo matemático'],
  ['No homework', 'Sin deberes'],
  ['Class outside', 'Clase en el patio'],
  ['5 minutes free', '5 minutos libres'],
  ['Work in pairs', 'Trabajo por parejas'],
  ['Riddle of the day', 'Acertijo del día'],
] as const;

const IDEAS = [
  ['An escape room to revise equations', 'Un escape room para repasar ecuaciones'],
  [
    'Measure the height of the school with shadows and similar triangles',
    'Medir la altura del instituto con sombras y triángulos semejantes',
  ],
  [
    'Red cabbage as a pH indicator.\nAsk the canteen for vinegar and bicarbonate a week before.',
    'Lombarda como indicador de pH.\nPedir vinagre y bicarbonato al comedor una semana antes.',
  ],
  ['Exit tickets every Thursday', 'Pregunta de salida todos los jueves'],
  [
    'Let 4º write the exam questions, and use the three best ones',
    'Que 4º redacte las preguntas del examen y usar las tres mejores',
  ],
  ['Photo contest: maths in the street', 'Concurso de fotos: matemáticas en la calle'],
  [
    'Invite a former student who studies engineering',
    'Invitar a una antigua alumna que estudia ingeniería',
  ],
] as const;

export async function seedTools({
  clock,
  database,
}: Pick<Services, 'clock' | 'database'>): Promise<void> {
  const groupId = demoGroupIds.eso2B;
  const nowMs = clock.now();
  database.runTransaction((transaction) => {
    updateJar(database, groupId, {
      marbleCount: 17,
      target: 30,
      reward: selectText('Board games on Friday', 'Juegos de mesa el viernes'),
    });
    updateJar(database, demoGroupIds.eso3A, { marbleCount: 6, target: 20 });
    addWheelItems(
      database,
      groupId,
      PRIZES.map(([english, spanish]) => selectText(english, spanish)),
    );
    saveChallenge(database, groupId, {
      kind: 'stayGreen',
      targetSec: 900,
      prize: 'marbles',
      prizeMarbleCount: 8,
    });
    transaction.insertMany(challengeResults, [
      {
        groupId,
        kind: 'stayGreen',
        targetSec: 600,
        scoreSec: 437,
        isWon: false,
        finishedAt: subDays(nowMs, 7).getTime(),
      },
      {
        groupId,
        kind: 'limitRed',
        targetSec: 60,
        scoreSec: 41,
        isWon: true,
        finishedAt: subDays(nowMs, 1).getTime(),
      },
    ]);
    transaction.insertMany(
      noiseSessions,
      Object.entries(RED_SECONDS_BY_DATE).map(([date, redSeconds], index) => ({
        groupId,
        redSeconds,
        ...DEFAULT_THRESHOLDS,
        startedAt: toLocalDate(date, '10:22').getTime(),
        durationSec: 3120 + 60 * (index % 3),
      })),
    );
    transaction.insertMany(
      ideas,
      IDEAS.map(([english, spanish], index) => ({
        text: selectText(english, spanish),
        createdAt: subDays(nowMs, index * index).getTime(),
      })),
    );
  });
}
