import { regions } from '@/domains/school/region';

import manifest from './manifest.json';

it('has sources for Spain and each of its 17 regions', () => {
  const scopes = new Set(manifest.map(({ scope }) => scope));
  expect(scopes).toEqual(new Set(regions));
  expect(scopes.size).toBe(18);
});
