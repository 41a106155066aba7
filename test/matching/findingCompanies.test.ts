import { screen, waitFor } from '@testing-library/react-native';
import { createCompany, createLink, createUniqueName } from '../../dev/testData';
import { fillIn, press, renderApp } from '../support/app';

const SUGGESTIONS_PATH = '/network?tab=suggestions';

/** No other test uses this industry, and the tag and cities are unique. */
async function createSupplierAndCustomer() {
  const tag = createUniqueName('pumps');
  const createTextileCompany = (values) =>
    createCompany({ industry: 'textiles', city: createUniqueName('City'), ...values });
  const supplier = await createTextileCompany({ offerings: [tag] });
  const customer = await createTextileCompany({ needs: [tag] });
  return { supplier, customer, tag };
}

function waitUntilRemoved(name) {
  return waitFor(() => expect(screen.queryByText(name)).not.toBeOnTheScreen());
}

describe('Suggestions', () => {
  test('acceptance 8: a company that needs what we offer scores 60 and says so', async () => {
    const { supplier, customer, tag } = await createSupplierAndCustomer();

    await renderApp({ user: supplier.admin, path: SUGGESTIONS_PATH });

    await screen.findByText(customer.name);
    expect(screen.getByLabelText('Match score 60 of 100')).toBeOnTheScreen();
    expect(screen.getByText('Needs what you offer')).toBeOnTheScreen();
    expect(screen.getByText(tag)).toBeOnTheScreen();
  });

  test('Undo brings back a dismissed company', async () => {
    const { supplier, customer } = await createSupplierAndCustomer();
    await renderApp({ user: supplier.admin, path: SUGGESTIONS_PATH });
    await press(`Dismiss ${customer.name}`);
    await waitUntilRemoved(customer.name);

    await press('Undo');

    expect(await screen.findByText(customer.name)).toBeOnTheScreen();
  });

  test('Suppliers asks a company without needs to add some', async () => {
    const { supplier } = await createSupplierAndCustomer();
    await renderApp({ user: supplier.admin, path: SUGGESTIONS_PATH });

    await press('Suppliers', 'radio');

    expect(await screen.findByText('Add what you need')).toBeOnTheScreen();
  });

  test('one tap saves a suggestion as a lead', async () => {
    const { supplier, customer } = await createSupplierAndCustomer();
    await renderApp({ user: supplier.admin, path: SUGGESTIONS_PATH });

    await press(`Save as lead: ${customer.name}`);

    expect(await screen.findByLabelText(`Open lead: ${customer.name}`)).toBeOnTheScreen();
  });
});

describe('Search', () => {
  test('shows similar names for a misspelled one', async () => {
    const { admin } = await createCompany();
    await createCompany({ name: 'Quorvexia Turbinen' });
    await renderApp({ user: admin, path: '/search' });

    await fillIn('Search companies', 'qourvexia');

    await screen.findByText('No exact match. These names are similar.');
    expect(screen.getAllByText('Quorvexia Turbinen')).not.toHaveLength(0);
  });

  test('Clear filters shows a company that a filter hid', async () => {
    const { supplier, customer, tag } = await createSupplierAndCustomer();
    await renderApp({ user: supplier.admin, path: '/search?industry=legal&scope=need' });
    await fillIn('Search companies', tag);
    await screen.findByText('No companies found');

    await press('Clear filters');

    expect(await screen.findByText(customer.name)).toBeOnTheScreen();
  });
});

test('Home counts a link as one of the three next steps', async () => {
  const company = await createCompany();
  await createLink(company.id, (await createCompany()).id);

  await renderApp({ user: company.admin });

  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
});
