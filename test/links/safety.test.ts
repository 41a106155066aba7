import { screen } from '@testing-library/react-native';
import { createMember, requestAs, runSql } from '../../dev/testData';
import { press, renderApp } from '../support/app';
import { createCompanies, openProfile } from './support';

test('an admin blocks a company from its profile', async () => {
  const [own, other] = await createCompanies();
  await openProfile(own.admin, other);

  await press('Options for this company');
  await press(`Block ${other.name}`);
  await press('Block company');

  expect(await screen.findByText(`Your company has blocked ${other.name}.`)).toBeOnTheScreen();
});

test('a non-admin is not offered to block a company', async () => {
  const [own, other] = await createCompanies();
  await openProfile(await createMember(own.id), other);

  await press('Options for this company');

  await screen.findByText('Report company');
  expect(screen.queryByText(`Block ${other.name}`)).not.toBeOnTheScreen();
});

test('a user blocks a person from the profile', async () => {
  const [own, other] = await createCompanies();
  await openProfile(own.admin, other);

  await press(`Options for ${other.admin.displayName}`);
  await press(`Block ${other.admin.displayName}`);
  await press('Block person');

  expect(await screen.findByText('Blocked')).toBeOnTheScreen();
});

test('a report carries its reason', async () => {
  const [own, other] = await createCompanies();
  await openProfile(own.admin, other);

  await press('Options for this company');
  await press('Report company');
  await press('Pretending to be someone else', 'radio');
  await press('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(await runSql('SELECT reason FROM reports WHERE subject_id = $1', [other.id])).toEqual([
    { reason: 'impersonation' },
  ]);
});

test('an admin unblocks a company in the list', async () => {
  const [own, other] = await createCompanies();
  await requestAs(own.admin, 'PUT', `/blocks/${other.id}`);
  await renderApp({ user: own.admin, path: '/company-admin/blocked-companies' });

  await press(`Unblock ${other.name}`);

  expect(await screen.findByText('No blocked companies')).toBeOnTheScreen();
});

test('a user unblocks a person in the list', async () => {
  const [own, other] = await createCompanies();
  await requestAs(own.admin, 'PUT', `/user-blocks/${other.admin.userId}`);
  await renderApp({ user: own.admin, path: '/settings/blocked-people' });

  await press(`Unblock ${other.admin.displayName}`);

  expect(await screen.findByText('No blocked people')).toBeOnTheScreen();
});
