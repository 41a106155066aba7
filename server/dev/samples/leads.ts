import { randomUUID } from 'node:crypto';
import { callOperation } from '../apiClient.ts';
import { createResource, getEmptyInput, type Sample } from './fixture.ts';

const getLeadInput: Sample = async (fixture) => ({
  params: {
    leadId: await createResource(fixture, fixture.own, 'createLead', {
      body: { companyId: fixture.other.id },
    }),
  },
});

const getNoteInput: Sample = async (fixture) => ({
  ...(await getLeadInput(fixture)),
  body: { id: randomUUID(), body: 'Wants a quote by Friday.' },
});

export const leadSamples: Record<string, Sample> = {
  listLeads: getEmptyInput,
  createLead: ({ other }) => ({ body: { companyId: other.id, stage: 'new' } }),
  exportLeads: getEmptyInput,
  getLead: getLeadInput,
  updateLead: async (fixture) => ({
    ...(await getLeadInput(fixture)),
    body: { stage: 'meeting', followUp: { date: '2040-05-02', utcOffsetMinutes: 120 } },
  }),
  deleteLead: getLeadInput,
  listLeadTimeline: getLeadInput,
  createLeadNote: getNoteInput,
  async deleteLeadNote(fixture) {
    const { params } = await getLeadInput(fixture);
    const body = { id: randomUUID(), body: 'Called twice.' };
    await callOperation(fixture.serverUrl, 'createLeadNote', fixture.own.admin.token, {
      params,
      body,
    });
    return { params: { ...params, noteId: body.id } };
  },
  listSavedCompanies: getEmptyInput,
  listInterestedCompanies: getEmptyInput,
};
