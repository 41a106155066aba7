import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  createLeadNoteRequestSchema,
  createLeadRequestSchema,
  interestedCompanySchema,
  leadListQuerySchema,
  leadNoteParamsSchema,
  leadPageSchema,
  leadParamsSchema,
  leadSchema,
  leadTimelineEntrySchema,
  leadTimelineQuerySchema,
  savedCompanyQuerySchema,
  savedCompanySchema,
  updateLeadRequestSchema,
} from '../schemas/leads.ts';
import { createPageSchema, timePageQuerySchema } from '../schemas/pagination.ts';
import { listInterestedCompanies } from '../services/interestedCompanies.ts';
import { exportLeads } from '../services/leadExport.ts';
import { createLeadNote, deleteLeadNote } from '../services/leadNotes.ts';
import { getLead, listLeads, listSavedCompanies } from '../services/leadQueries.ts';
import { createLead, deleteLead, updateLead } from '../services/leads.ts';
import { listLeadTimeline } from '../services/leadTimeline.ts';

export const leadRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/leads',
      operationId: 'listLeads',
      summary: 'List or search leads, last changed first, with the count of each stage',
      access: 'member',
      query: leadListQuerySchema,
      response: leadPageSchema,
    },
    ({ context, caller, query }) => listLeads(context, caller, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/leads',
      operationId: 'createLead',
      summary: 'Save a company as a lead, or return its existing lead',
      access: 'member',
      body: createLeadRequestSchema,
      response: leadSchema,
      status: 201,
      errors: { company_unavailable: 409 },
    },
    ({ context, caller, body }) => createLead(context, caller, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/leads/export',
      operationId: 'exportLeads',
      summary: 'Export every lead as CSV',
      access: 'admin',
      rawResponseType: 'text/csv',
    },
    async ({ context, caller, response }) => {
      const csv = await exportLeads(context, caller);
      response.attachment('firmkin-leads.csv').send(csv);
    },
  ),
  defineRoute(
    {
      method: 'get',
      path: '/leads/{leadId}',
      operationId: 'getLead',
      summary: 'Get a lead',
      access: 'member',
      params: leadParamsSchema,
      response: leadSchema,
    },
    ({ context, caller, params }) => getLead(context, caller, params.leadId),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/leads/{leadId}',
      operationId: 'updateLead',
      summary: 'Change the stage, owner, follow-up or company of a lead',
      access: 'member',
      params: leadParamsSchema,
      body: updateLeadRequestSchema,
      response: leadSchema,
      errors: { owner_not_member: 409, lead_exists: 409, company_unavailable: 409 },
    },
    ({ context, caller, params, body }) => updateLead(context, caller, params.leadId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/leads/{leadId}',
      operationId: 'deleteLead',
      summary: 'Delete a lead as an admin, or as its owner while it has no notes',
      access: 'member',
      params: leadParamsSchema,
      errors: { admin_required: 403 },
    },
    ({ context, caller, params }) => deleteLead(context, caller, params.leadId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/leads/{leadId}/timeline',
      operationId: 'listLeadTimeline',
      summary: 'List the notes, stages, link history, meetings and comments of a lead',
      access: 'member',
      params: leadParamsSchema,
      query: leadTimelineQuerySchema,
      response: createPageSchema(leadTimelineEntrySchema),
    },
    ({ context, caller, params, query }) => listLeadTimeline(context, caller, params.leadId, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/leads/{leadId}/notes',
      operationId: 'createLeadNote',
      summary: 'Add a note to a lead',
      access: 'member',
      params: leadParamsSchema,
      body: createLeadNoteRequestSchema,
    },
    ({ context, caller, params, body }) => createLeadNote(context, caller, params.leadId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/leads/{leadId}/notes/{noteId}',
      operationId: 'deleteLeadNote',
      summary: 'Delete a note as its author or an admin',
      access: 'member',
      params: leadNoteParamsSchema,
      errors: { admin_required: 403 },
    },
    ({ context, caller, params }) => deleteLeadNote(context, caller, params),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/saved-companies',
      operationId: 'listSavedCompanies',
      summary: 'List the ids of the companies that are leads, last saved first',
      access: 'member',
      query: savedCompanyQuerySchema,
      response: createPageSchema(savedCompanySchema),
    },
    ({ context, caller, query }) => listSavedCompanies(context, caller, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/interested-companies',
      operationId: 'listInterestedCompanies',
      summary: 'List the companies that showed interest in the past 30 days and are not leads',
      access: 'member',
      query: timePageQuerySchema,
      response: createPageSchema(interestedCompanySchema),
    },
    ({ context, caller, query }) => listInterestedCompanies(context, caller, query),
  ),
];
