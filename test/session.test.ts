import { screen, waitFor } from '@testing-library/react-native';
import { createCompany, createUser, runSql } from '../dev/testData';
import {
  createPhone,
  press,
  renderApp,
  restartApp,
  setAirplaneMode,
  submitSignIn,
  waitUntilStored,
} from './support/app';
import { interceptRequests } from './support/connection';

test('signing in opens the route that was requested', async () => {
  const { admin } = await createCompany();
  await renderApp({ path: '/menu' });

  await submitSignIn(admin);

  expect(await screen.findByRole('heading', { name: 'Menu' })).toBeOnTheScreen();
});

test('a wrong password is reported and the email is kept', async () => {
  const { email } = await createUser();
  await renderApp();

  await submitSignIn({ email, password: 'wrong' });

  await screen.findByText('The email or password is wrong.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('an invalid email is reported beside its field', async () => {
  await renderApp();

  await submitSignIn({ email: 'ana', password: 'any password' });

  expect(
    await screen.findByText('Enter an email address like name@company.com.'),
  ).toBeOnTheScreen();
});

test('Retry in the snackbar repeats a sign-in that failed offline', async () => {
  const { admin } = await createCompany();
  const { phone } = await renderApp({ path: '/menu' });
  setAirplaneMode(phone, true);
  await submitSignIn(admin);
  await screen.findByText(/You’re offline/);
  setAirplaneMode(phone, false);

  await press('Retry');

  expect(await screen.findByRole('heading', { name: 'Menu' })).toBeOnTheScreen();
});

test('an expired token leads to Sign in and then back to the same route', async () => {
  const { admin } = await createCompany();
  await runSql('DELETE FROM sessions WHERE user_id = $1', [admin.userId]);
  await renderApp({ user: admin, path: '/menu' });
  await screen.findByText(/Your sign-in has expired/);

  await submitSignIn(admin);

  expect(await screen.findByRole('heading', { name: 'Menu' })).toBeOnTheScreen();
});

test('a token that outlived a reinstall is cleared', async () => {
  const phone = createPhone();
  await phone.tokenStorage.save((await createUser()).token);

  await renderApp({ phone });

  await screen.findByRole('heading', { name: 'Sign in' });
  expect(await phone.tokenStorage.load()).toBeNull();
});

test('a cold start in airplane mode stays signed in', async () => {
  const company = await createCompany();
  const { phone } = await renderApp({ user: company.admin, path: '/menu' });
  await waitUntilStored(company.name);
  setAirplaneMode(phone, true);

  await restartApp(phone, '/menu');

  await screen.findByText('Offline');
  expect(screen.getByText(company.name)).toBeOnTheScreen();
});

test('a restart without a company does not request the feed', async () => {
  const user = await createUser();
  const { phone } = await renderApp({ user });
  await waitUntilStored(user.email);
  const paths = [];
  interceptRequests((request, sendRequest) => {
    paths.push(new URL(request.url).pathname);
    return sendRequest();
  });

  await restartApp(phone);

  await waitFor(() => expect(paths).toContain('/me'));
  expect(paths).not.toContain('/feed');
});
