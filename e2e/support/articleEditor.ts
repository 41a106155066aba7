import { createCompany } from '../../dev/testData';

export const getField = (page, name) => page.getByRole('textbox', { name });
export const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

export async function openNewArticle(openAs, bodyMd = 'Bring samples.') {
  const { admin } = await createCompany();
  const page = await openAs(admin, '/articles/new');
  await getField(page, 'Title').fill('Five lessons from the fair');
  await getField(page, 'Body').fill(bodyMd);
  return { admin, page };
}
