import { screen } from '@testing-library/react-native';
import { showSnackbar } from '@/store/snackbar';
import { createCompany, createUser } from '../dev/testData';
import { press, renderApp } from './support/app';

test('web-only menu entries read "Available on web"', async () => {
  const { admin } = await createCompany();

  await renderApp({ user: admin, path: '/menu' });

  expect(await screen.findAllByText('Available on web')).toHaveLength(4);
});

test('opening a sheet hides an earlier snackbar', async () => {
  await renderApp({ user: await createUser(), path: '/settings' });
  showSnackbar('Profile saved');
  await screen.findByText('Profile saved');

  await press('Sign out');

  expect(screen.queryByText('Profile saved')).not.toBeOnTheScreen();
});
