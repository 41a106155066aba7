import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCompany, createMember, createUser } from '../dev/factories.ts';
import { storeImage } from '../src/services/images.ts';
import { createSolidImage } from './support/images.ts';
import { startTestServer } from './support/testServer.ts';

const { context, pool, createClient } = await startTestServer();

const companyBody = {
  name: 'Nordwell Pumps',
  industry: 'manufacturing',
  sizeBand: '11-50',
  country: 'DE',
  city: 'Hamburg',
  description: '',
  offerings: ['pumps'],
  needs: [],
};
const postCompany = (user, overrides = {}) =>
  createClient(user)
    .post('/companies')
    .send({ ...companyBody, ...overrides });
const patchCompany = (company, body) =>
  createClient(company.admin).patch(`/companies/${company.id}`).send(body);
const storeLogo = async (uploader) =>
  storeImage(context, await createSolidImage(8, 8).png().toBuffer(), uploader.userId);
const countCompanies = async () => (await pool.query('SELECT FROM companies')).rowCount;

describe('creation', () => {
  test('makes the creator an active admin', async () => {
    const user = await createUser(context);
    const { body: company } = await postCompany(user).expect(201);

    const response = await createClient(user).get('/me');

    expect(response.body.membership).toMatchObject({
      companyId: company.id,
      role: 'admin',
      status: 'active',
    });
  });

  test('collapses tags that differ in case, accents and spacing', async () => {
    const response = await postCompany(await createUser(context), {
      offerings: ['Café  Machines', ' cafe machines', 'Valves'],
    });

    expect(response.body.offerings).toEqual(['Café Machines', 'Valves']);
  });

  test('accepts a country code in lower case', async () => {
    const response = await postCompany(await createUser(context), { country: ' se ' });

    expect(response.body.country).toBe('SE');
  });

  test.each([
    ['name', 'N'],
    ['name', 'N\0rd'],
    ['industry', 'pumps'],
    ['country', 'XX'],
    ['city', '  '],
    ['description', 'a'.repeat(2001)],
    ['needs', [...'abcdefghijk']],
    ['logoImageId', '00000000-0000-4000-8000-000000000000'],
  ])('names an invalid %s', async (field, value) => {
    const response = await postCompany(await createUser(context), { [field]: value });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });

  test('creates one company for concurrent repeats of one request', async () => {
    const user = await createUser(context);
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => postCompany(user, { id })));

    expect(responses.map(({ body }) => body.id)).toEqual([id, id, id]);
  });

  test("refuses the id of another user's company", async () => {
    const { id } = await createCompany(context);

    const response = await postCompany(await createUser(context), { id });

    expect(response.body).toMatchObject({ status: 409, code: 'id_taken' });
  });

  test('stores nothing when the user already has a join request', async () => {
    const { id } = await createCompany(context);
    const applicant = await createMember(context, id, { status: 'pending' });

    const response = await postCompany(applicant);

    expect(response.body).toMatchObject({ status: 409, code: 'membership_exists' });
    expect(await countCompanies()).toBe(1);
  });

  test('uses an uploaded logo', async () => {
    const user = await createUser(context);
    const logo = await storeLogo(user);

    const response = await postCompany(user, { logoImageId: logo.id });

    expect(response.body.logoUrl).toBe(logo.url);
  });

  test("refuses an unrelated user's image as the logo", async () => {
    const logo = await storeLogo(await createUser(context));

    const response = await postCompany(await createUser(context), { logoImageId: logo.id });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'logoImageId' }] });
  });
});

describe('editing', () => {
  test('keeps the fields that the request omits', async () => {
    const company = await createCompany(context, { name: 'Nordwell', offerings: ['pumps'] });

    const response = await patchCompany(company, { city: 'Kiel' });

    expect(response.body).toMatchObject({ name: 'Nordwell', city: 'Kiel', offerings: ['pumps'] });
  });

  test('accepts an empty body', async () => {
    const response = await patchCompany(await createCompany(context), {});

    expect(response.status).toBe(200);
  });

  test('rebuilds the tag index', async () => {
    const company = await createCompany(context, { offerings: ['pumps'], needs: ['steel'] });

    await patchCompany(company, { offerings: ['Válves'] });

    const { rows } = await pool.query('SELECT normalized_tag FROM company_tags ORDER BY 1');
    expect(rows.map((row) => row.normalized_tag)).toEqual(['steel', 'valves']);
  });

  test("accepts a colleague's image as the logo", async () => {
    const company = await createCompany(context);
    const logo = await storeLogo(await createMember(context, company.id));

    const response = await patchCompany(company, { logoImageId: logo.id });

    expect(response.body.logoUrl).toBe(logo.url);
  });

  test('removes the logo when logoImageId is null', async () => {
    const logo = await storeLogo(await createUser(context));
    const company = await createCompany(context, { logoImageId: logo.id });

    const response = await patchCompany(company, { logoImageId: null });

    expect(response.body.logoUrl).toBeNull();
  });

  test("refuses another company's admin", async () => {
    const { id } = await createCompany(context);
    const { admin } = await createCompany(context);

    const response = await patchCompany({ id, admin }, { name: 'Taken over' });

    expect(response.status).toBe(404);
  });
});

describe('companies of the same name', () => {
  const listSameName = async (query) =>
    (
      await createClient(await createUser(context))
        .get('/same-name-companies')
        .query(query)
    ).body;

  test('ignores case, accents and spacing', async () => {
    const { id } = await createCompany(context, { name: 'Müller Maschinenbau' });

    const page = await listSameName({ name: ' muller  maschinenbau', country: 'DE' });

    expect(page.items).toMatchObject([{ id }]);
  });

  test.each([
    ['is in another country', { country: 'AT' }],
    ['is archived', { status: 'archived' }],
    ['has a longer name', { name: 'Nordwell Pumps' }],
  ])('omits a company that %s', async (_name, values) => {
    await createCompany(context, { name: 'Nordwell', ...values });

    const page = await listSameName({ name: 'Nordwell', country: 'DE' });

    expect(page.items).toEqual([]);
  });
});
