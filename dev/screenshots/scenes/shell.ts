import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'sign-in', user: null, path: '/sign-in' },
  {
    name: 'sign-in-errors',
    user: null,
    path: '/sign-in',
    interact: (page) => page.getByRole('button', { name: 'Sign in' }).click(),
  },
  { name: 'menu', path: '/menu' },
  { name: 'not-found', path: '/no-such-page' },
];
