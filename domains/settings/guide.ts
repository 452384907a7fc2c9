import { i18n } from '@/core/i18n';
import type { guide } from '@/core/i18n/en/guide';
import { createTextMatcher } from '@/core/text';

export type GuideTopic = keyof typeof guide.topic;
type ArticleId = keyof typeof guide.article;
type Destination = keyof typeof guide.open;

const routes: Record<Destination, string> = {
  years: '/years',
  subjects: '/subjects',
  timetable: '/timetable',
  tasks: '/tasks',
  notebooks: '/notebooks',
  home: '/',
  noise: '/tool/noise',
  jar: '/tool/jar',
  challenges: '/tool/challenges',
  wheel: '/tool/wheel',
  timer: '/tool/timer',
  ideas: '/tool/ideas',
  grades: '/grades',
  rubrics: '/rubrics',
  exams: '/exams',
  sync: '/settings/sync',
  backup: '/settings/backup',
  trash: '/trash',
  search: '/search',
  settings: '/settings',
  currentClass: '/action/current-class',
};

/** The articles of each topic, in order, with the screen that each one describes. */
const contents: Record<GuideTopic, Partial<Record<ArticleId, Destination>>> = {
  planning: {
    year: 'years',
    groups: 'subjects',
    timetable: 'timetable',
    lesson: 'timetable',
    cancel: 'timetable',
    events: 'timetable',
    tasks: 'tasks',
  },
  notebooks: { notebook: 'notebooks', ink: 'notebooks', images: 'notebooks', pdf: 'notebooks' },
  units: {
    unit: 'subjects',
    annotate: 'subjects',
    criteria: 'subjects',
    shareUnit: 'subjects',
    nextYear: 'years',
  },
  teaching: {
    classMode: 'home',
    project: 'home',
    noise: 'noise',
    jar: 'jar',
    challenge: 'challenges',
    wheel: 'wheel',
    timer: 'timer',
    ideas: 'ideas',
  },
  grades: {
    students: 'grades',
    grade: 'grades',
    weights: 'grades',
    rubric: 'rubrics',
    exam: 'exams',
    meeting: 'grades',
  },
  data: {
    sync: 'sync',
    backup: 'backup',
    trash: 'trash',
    search: 'search',
    lock: 'settings',
    widget: 'tasks',
    voice: 'currentClass',
  },
};

export interface Article {
  id: ArticleId;
  title: string;
  steps: string[];
  route: string;
  buttonLabel: string;
}

const t = i18n.getFixedT(null, 'guide');

function listArticles(topic: GuideTopic): Article[] {
  return (Object.entries(contents[topic]) as [ArticleId, Destination][]).map(
    ([id, destination]) => ({
      id,
      title: t(`article.${id}.title`),
      steps: t(`article.${id}.steps`).split('\n'),
      route: routes[destination],
      buttonLabel: t(`open.${destination}`),
    }),
  );
}

/** The topics with an article that contains every word of `query`, in the app's language. */
export function searchGuide(query: string): { topic: GuideTopic; articles: Article[] }[] {
  const matchesQuery = createTextMatcher(query);
  return (Object.keys(contents) as GuideTopic[])
    .map((topic) => ({
      topic,
      articles: listArticles(topic).filter(({ title, steps }) =>
        matchesQuery([title, ...steps].join(' ')),
      ),
    }))
    .filter(({ articles }) => articles.length > 0);
}
