import { createCompany } from '../../dev/testData';
import { renderApp } from '../support/app';

export const createCompanies = async () => [await createCompany(), await createCompany()];

export const openProfile = (user, company) => renderApp({ user, path: `/companies/${company.id}` });
