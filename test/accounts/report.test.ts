import { screen } from '@testing-library/react-native';
import { createCompany } from '../../dev/testData';
import { fillIn, press, renderApp } from '../support/app';

const DETAILS_LABEL = 'Details (optional)';

async function openReportForm() {
  const [own, other] = await Promise.all([createCompany(), createCompany()]);
  await renderApp({ user: own.admin, path: `/companies/${other.id}` });
  await press('Options for this company');
  await press('Report company');
}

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
