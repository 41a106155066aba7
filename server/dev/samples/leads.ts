import { randomUUID } from 'node:crypto';
import { callOperation } from '../apiClient.ts';
import { createResource, getEmptyInput, type Sample } from './scene.ts';

const getLeadInput: Sample = async (scene) => ({
  params: {
    leadId: await createResource(scene, scene.own, 'createLead', {
      body: { companyId: scene.other.id },
    }),
  },
});

const getNoteInput: Sample = async (scene) => ({
  ...(await getLeadInput(scene)),
  body: { id: randomUUID(), body: 'Wants a quote by Friday.' },
});

export const leadSamples: Record<string, Sample> = {
  listLeads: getEmptyInput,
  createLead: ({ other }) => ({ body: { companyId: other.id, stage: 'new' } }),
  exportLeads: getEmptyInput,
  getLead: getLeadInput,
  updateLead: async (scene) => ({
    ...(await getLeadInput(scene)),
    body: { stage: 'meeting', followUp: { date: '2040-05-02', utcOffsetMinutes: 120 } },
  }),
  deleteLead: getLeadInput,
  listLeadTimeline: getLeadInput,
  createLeadNote: getNoteInput,
  async deleteLeadNote(scene) {
    const { params } = await getLeadInput(scene);
    const body = { id: randomUUID(), body: 'Called twice.' };
    await callOperation(scene.serverUrl, 'createLeadNote', scene.own.admin.token, { params, body });
    return { params: { ...params, noteId: body.id } };
  },
  listSavedCompanies: getEmptyInput,
  listInterestedCompanies: getEmptyInput,
};
