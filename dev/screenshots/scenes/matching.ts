import type { Page } from '@playwright/test';
import { createCompany, requestAs } from '../../testData';
import type { Scene, SceneUser } from '../scene';

interface Lead {
  id: string;
}

async function createNewAdmin(): Promise<SceneUser> {
  const company = await createCompany({ name: 'Alder Studio', industry: 'other', city: 'Tartu' });
  return company.admin;
}

async function getFirstLeadPath(user: SceneUser, query: string): Promise<string> {
  const { items } = await requestAs<{ items: Lead[] }>(user, 'GET', `/leads?${query}`);
  return `/leads/${items[0]?.id}`;
}

function getMeetingLeadPath(user: SceneUser): Promise<string> {
  return getFirstLeadPath(user, 'stage=meeting');
}

function getUnassignedLeadPath(user: SceneUser): Promise<string> {
  return getFirstLeadPath(user, 'owner=nobody');
}

async function createLongNameLeadPath(user: SceneUser): Promise<string> {
  const companyName =
    'Norddeutsche Kreiselpumpen- und Armaturenwerke Beteiligungsgesellschaft mbH & Co';
  const lead = await requestAs<Lead>(user, 'POST', '/leads', { companyName });
  return `/leads/${lead.id}`;
}

function pressButton(name: string): (page: Page) => Promise<void> {
  return (page) => page.getByRole('button', { name }).first().click();
}

export const scenes: Scene[] = [
  { name: 'matching-suggestions', path: '/network?tab=suggestions' },
  {
    name: 'matching-suggestions-without-tags',
    user: createNewAdmin,
    path: '/network?tab=suggestions',
  },
  { name: 'matching-next-steps', user: createNewAdmin, path: '/' },
  { name: 'matching-network-panel', path: '/', onlyOn: 'web' },
  { name: 'matching-leads', path: '/leads' },
  { name: 'matching-leads-unassigned', path: '/leads?owner=nobody' },
  { name: 'matching-leads-empty', user: createNewAdmin, path: '/leads' },
  { name: 'matching-leads-interested', path: '/leads?tab=interested' },
  {
    name: 'matching-leads-add',
    path: '/leads',
    async interact(page) {
      await pressButton('Add lead')(page);
      await page.getByRole('textbox', { name: 'Company name' }).fill('Val');
      await page.getByRole('heading', { name: 'On Firmkin' }).waitFor();
    },
  },
  { name: 'matching-leads-interested-empty', user: createNewAdmin, path: '/leads?tab=interested' },
  {
    name: 'matching-leads-not-found',
    path: '/leads',
    async interact(page) {
      await page.getByRole('textbox', { name: 'Search leads' }).fill('Zeppelin');
      await page.getByText('No leads found').waitFor();
    },
  },
  {
    name: 'matching-leads-owner',
    path: '/leads',
    onlyOn: 'phone',
    interact: pressButton('Owner: Everyone'),
  },
  { name: 'matching-leads-move', path: '/leads', onlyOn: 'web', interact: pressButton('Move') },
  { name: 'matching-lead-owner', path: getMeetingLeadPath, interact: pressButton('Owner') },
  { name: 'matching-lead-delete', path: getMeetingLeadPath, interact: pressButton('Delete lead') },
  { name: 'matching-lead', path: getMeetingLeadPath },
  { name: 'matching-lead-unassigned', path: getUnassignedLeadPath },
  { name: 'matching-lead-long-name', user: createNewAdmin, path: createLongNameLeadPath },
  { name: 'matching-lead-follow-up', path: getMeetingLeadPath, interact: pressButton('Follow-up') },
  { name: 'matching-lead-note', path: getMeetingLeadPath, interact: pressButton('Add note') },
];
