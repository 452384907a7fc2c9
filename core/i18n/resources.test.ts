import { en } from './en';
import { es } from './es';

function listMessages(node, path = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${path}${key}`, value]] : listMessages(value, `${path}${key}.`),
  );
}

function listVariables(resources) {
  return Object.fromEntries(
    listMessages(resources).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort(),
    ]),
  );
}

it('has the same keys in English and Spanish', () => {
  expect(Object.keys(listVariables(es)).sort()).toEqual(Object.keys(listVariables(en)).sort());
});

it('interpolates the same variables in English and Spanish', () => {
  expect(listVariables(es)).toEqual(listVariables(en));
});
