import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createCompany, createCompanyBlock, createMember } from '../dev/factories.ts';
import { listAllItems } from './support/pagination.ts';
import { startTestServer } from './support/testServer.ts';

const { context, createClient } = await startTestServer();

let own;
let other;
let client;

beforeEach(async () => {
  own = await createCompany(context);
  other = await createCompany(context, { name: 'Brauerei Müller', industry: 'food_and_beverage' });
  client = createClient(own.admin);
});

async function saveLead(body = { companyId: other.id }, user = own.admin) {
  return (await createClient(user).post('/leads').send(body).expect(201)).body;
}

describe('saving a lead', () => {
  test('starts it as new, owned by the caller', async () => {
    expect(await saveLead()).toMatchObject({
      company: { id: other.id },
      stage: 'new',
      owner: { id: own.admin.userId },
    });
  });

  test('keeps one record when colleagues save a company at the same time', async () => {
    const colleague = await createMember(context, own.id);

    await Promise.all([own.admin, colleague].map((user) => saveLead(undefined, user)));

    expect(await listAllItems(client, '/leads')).toHaveLength(1);
  });

  test('keeps one record of names that differ in case, accents and spaces', async () => {
    const lead = await saveLead({ companyName: 'Café Nord' });

    const repeatedLead = await saveLead({ companyName: ' CAFE  nord ' });

    expect(repeatedLead).toMatchObject({ id: lead.id, company: null, companyName: 'Café Nord' });
  });

  test.each([
    ['no company', () => ({}), 'companyName'],
    ['an id and a name', () => ({ companyId: other.id, companyName: 'Elbe' }), 'companyName'],
    ['the caller’s company', () => ({ companyId: own.id }), 'companyId'],
  ])('refuses %s', async (_description, createBody, field) => {
    const { body } = await client.post('/leads').send(createBody());

    expect(body).toMatchObject({ status: 400, errors: [{ field }] });
  });

  test('refuses a blocked company', async () => {
    await createCompanyBlock(context, other.id, own.id);

    const { body } = await client.post('/leads').send({ companyId: other.id });

    expect(body.code).toBe('company_unavailable');
  });
});

describe('another company', () => {
  test.each([
    ['get', ''],
    ['patch', ''],
    ['delete', ''],
    ['get', '/timeline'],
    ['post', '/notes'],
  ])('gets a 404 for %s /leads/{leadId}%s', async (method, pathSuffix) => {
    const lead = await saveLead();

    const request = createClient(other.admin)[method](`/leads/${lead.id}${pathSuffix}`);

    expect((await request.send({ body: 'Note' })).status).toBe(404);
  });

  test('does not receive the lead by saving one with its id', async () => {
    const { id } = await saveLead();

    const response = await createClient(other.admin)
      .post('/leads')
      .send({ id, companyName: 'Elbe' });

    expect(response.status).toBe(404);
  });

  test('does not see the lead in its list', async () => {
    await saveLead();

    expect(await listAllItems(createClient(other.admin), '/leads')).toEqual([]);
  });
});

describe('changing a lead', () => {
  test('refuses an owner from another company', async () => {
    const { id } = await saveLead();

    const { body } = await client.patch(`/leads/${id}`).send({ ownerUserId: other.admin.userId });

    expect(body.code).toBe('owner_not_member');
  });

  test.each(['2027-02-30', '0000-01-01'])('refuses the follow-up date %s', async (date) => {
    const { id } = await saveLead();

    const response = await client
      .patch(`/leads/${id}`)
      .send({ followUp: { date, utcOffsetMinutes: 0 } });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'followUp.date' }] });
  });

  test('attaches a company that joined Firmkin later', async () => {
    const { id } = await saveLead({ companyName: 'Müller' });

    const { body } = await client.patch(`/leads/${id}`).send({ companyId: other.id });

    expect(body).toMatchObject({ company: { id: other.id }, companyName: 'Brauerei Müller' });
  });

  test('refuses to attach a company that has another lead', async () => {
    await saveLead();
    const { id } = await saveLead({ companyName: 'Müller' });

    const { body } = await client.patch(`/leads/${id}`).send({ companyId: other.id });

    expect(body.code).toBe('lead_exists');
  });
});

describe('a member', () => {
  test('can delete a lead of theirs that has no notes', async () => {
    const member = await createMember(context, own.id);
    const { id } = await saveLead(undefined, member);

    await createClient(member).delete(`/leads/${id}`).expect(204);

    expect(await listAllItems(client, '/leads')).toEqual([]);
  });

  test('cannot delete a lead of theirs that has notes', async () => {
    const member = await createMember(context, own.id);
    const { id } = await saveLead(undefined, member);
    await client.post(`/leads/${id}/notes`).send({ body: 'Wants a quote' });

    const { body } = await createClient(member).delete(`/leads/${id}`);

    expect(body.code).toBe('admin_required');
  });

  test('cannot delete the note of a colleague', async () => {
    const member = await createMember(context, own.id);
    const { id } = await saveLead();
    const noteId = randomUUID();
    await client.post(`/leads/${id}/notes`).send({ id: noteId, body: 'Wants a quote' });

    const { body } = await createClient(member).delete(`/leads/${id}/notes/${noteId}`);

    expect(body.code).toBe('admin_required');
  });
});

describe('the export', () => {
  const exportCsv = async () => (await client.get('/leads/export').expect(200)).text;

  test('starts with a byte order mark and keeps accents', async () => {
    await saveLead();

    expect(await exportCsv()).toMatch(
      /^\uFEFF"Company",.*\r\n"Brauerei Müller","New","Ana Lindqvist",,"Food and beverage"/,
    );
  });

  test.each(['=1+1', '+49 Trading', '-Minus', '@Home'])('keeps %s as text', async (companyName) => {
    await saveLead({ companyName });

    expect(await exportCsv()).toContain(`\r\n"'${companyName}",`);
  });

  test('keeps a note with a line break in the row of its lead', async () => {
    const { id } = await saveLead();
    await client.post(`/leads/${id}/notes`).send({ body: 'Said "yes"\n=1+1' });

    expect(await exportCsv()).toMatch(/ Ana Lindqvist: Said ""yes"" =1\+1"\r\n$/);
  });
});
