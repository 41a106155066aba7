import { screen } from '@testing-library/react-native';
import { createMember, requestAs, runSql } from '../../dev/testData';
import { fillIn, press, renderApp } from '../support/app';
import { createCompanies, openProfile } from '../links/support';

const DETAILS_LABEL = 'Details (optional)';

/** Returns the reported company. */
async function openReportForm() {
  const [own, other] = await createCompanies();
  await openProfile(own.admin, other);
  await press('Options for this company');
  await press('Report company');
  return other;
}

describe('blocking', () => {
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
});

describe('reporting', () => {
  test('a report carries its reason', async () => {
    const other = await openReportForm();

    await press('Pretending to be someone else', 'radio');
    await press('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(await runSql('SELECT reason FROM reports WHERE subject_id = $1', [other.id])).toEqual([
      { reason: 'impersonation' },
    ]);
  });

  test('a report without details closes at once', async () => {
    await openReportForm();

    await press('Close');

    expect(screen.queryByText('Report company')).not.toBeOnTheScreen();
  });

  test('typed details are kept when the user declines to discard them', async () => {
    await openReportForm();
    await fillIn(DETAILS_LABEL, 'They use our name.');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText(DETAILS_LABEL)).toHaveDisplayValue('They use our name.');
  });

  test('discarding typed details closes the report', async () => {
    await openReportForm();
    await fillIn(DETAILS_LABEL, 'They use our name.');

    await press('Close');
    await press('Discard');

    expect(screen.queryByText('Report company')).not.toBeOnTheScreen();
  });
});
