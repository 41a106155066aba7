import { createCompany } from '../../testData';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'shared-connections', path: '/shared-connections' },
  {
    name: 'shared-connections-empty',
    user: async () => (await createCompany()).admin,
    path: '/shared-connections',
    onlyOn: 'web',
  },
  { name: 'search-start', path: '/search' },
  { name: 'search-results', path: '/search?query=pump' },
  { name: 'search-similar', path: '/search?query=nrodwell' },
  { name: 'search-empty', path: '/search?query=pump&industry=legal&country=SE' },
  {
    name: 'search-scope-sheet',
    path: '/search?query=pump',
    interact: (page) => page.getByRole('button', { name: /^Search in/ }).click(),
  },
  {
    name: 'search-country-sheet',
    path: '/search?query=pump',
    interact: (page) => page.getByRole('button', { name: /^Country/ }).click(),
  },
];
