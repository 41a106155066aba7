import type { Route } from '../http/defineRoute.ts';
import { accountRoutes } from './accounts.ts';
import { articleRoutes } from './articles.ts';
import { authenticationRoutes } from './authentication.ts';
import { blockRoutes } from './blocks.ts';
import { commentRoutes } from './comments.ts';
import { companyRoutes } from './companies.ts';
import { companyProfileRoutes } from './companyProfiles.ts';
import { companySearchRoutes } from './companySearch.ts';
import { connectionRoutes } from './connections.ts';
import { conversationRoutes } from './conversations.ts';
import { healthRoutes } from './health.ts';
import { imageRoutes } from './images.ts';
import { introductionRoutes } from './introductions.ts';
import { invitationRoutes } from './invitations.ts';
import { leadRoutes } from './leads.ts';
import { linkRoutes } from './links.ts';
import { meetingRoutes } from './meetings.ts';
import { membershipRoutes } from './memberships.ts';
import { notificationRoutes } from './notifications.ts';
import { passwordRoutes } from './passwords.ts';
import { presenceRoutes } from './presence.ts';
import { reportRoutes } from './reports.ts';
import { statisticsRoutes } from './statistics.ts';
import { suggestionRoutes } from './suggestions.ts';

export const routes: Route[] = [
  ...accountRoutes,
  ...articleRoutes,
  ...authenticationRoutes,
  ...blockRoutes,
  ...commentRoutes,
  ...companyRoutes,
  ...companyProfileRoutes,
  ...companySearchRoutes,
  ...connectionRoutes,
  ...conversationRoutes,
  ...healthRoutes,
  ...imageRoutes,
  ...introductionRoutes,
  ...invitationRoutes,
  ...leadRoutes,
  ...linkRoutes,
  ...meetingRoutes,
  ...membershipRoutes,
  ...notificationRoutes,
  ...passwordRoutes,
  ...presenceRoutes,
  ...reportRoutes,
  ...statisticsRoutes,
  ...suggestionRoutes,
];
