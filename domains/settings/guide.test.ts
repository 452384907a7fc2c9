import { globSync } from 'node:fs';

import { i18n } from '@/core/i18n';
import { guide } from '@/core/i18n/en/guide';

import { searchGuide } from './guide';

const listArticles = (query: string) => searchGuide(query).flatMap(({ articles }) => articles);

afterEach(() => i18n.changeLanguage('en'));

it('lists every article once', () => {
  expect(
    listArticles('')
      .map(({ id }) => id)
      .sort(),
  ).toEqual(Object.keys(guide.article).sort());
});

it('finds Spanish text without its accents', async () => {
  await i18n.changeLanguage('es');
  expect(listArticles('semaforo microfono').map(({ id }) => id)).toEqual(['noise']);
});

it('links every article to an existing route', () => {
  const routePatterns = globSync('app/**/*.tsx').map((filePath) => {
    const path = filePath.replace(/^app|\/\(\w+\)|(index)?\.tsx$/g, '');
    return new RegExp(`^${path.replace(/\[\w+\]/g, '\\w+').replace('+not', 'not')}$`);
  });
  const routes = listArticles('').map(({ route }) => route);
  expect(routes.filter((route) => !routePatterns.some((pattern) => pattern.test(route)))).toEqual(
    [],
  );
});

it.each(['en', 'es'])('quotes only labels that the app shows in %s', async (language) => {
  await i18n.changeLanguage(language);
  const interfaceText = JSON.stringify({ ...i18n.getDataByLanguage(language), guide: null });
  // The voice article quotes Siri's phrases, which are native strings.
  const steps = listArticles('').flatMap(({ id, steps }) => (id === 'voice' ? [] : steps));
  const labels = [...steps.join(' ').matchAll(/[“«](.+?)[”»]/g)].map(([, label]) => label);

  expect(labels.length).toBeGreaterThan(0);
  expect(labels.filter((label) => !interfaceText.includes(`"${label}"`))).toEqual([]);
});
