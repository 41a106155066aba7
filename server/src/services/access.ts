import { ApiError } from '../lib/errors.ts';
import type { Context } from './context.ts';
import { findActiveSession } from './sessions.ts';

export interface SignedInUser {
  userId: string;
  sessionId: string;
  /** The company of the user's active membership. */
  companyId: string | null;
}

export interface Member extends SignedInUser {
  companyId: string;
  membershipId: string;
  role: 'admin' | 'member';
}

export interface CallerByAccess {
  public: null;
  user: SignedInUser;
  member: Member;
  admin: Member;
}

export type Access = keyof CallerByAccess;

async function loadCaller(
  context: Context,
  token: string | undefined,
  access: Access,
): Promise<CallerByAccess[Access]> {
  if (access === 'public') return null;

  const session = token ? await findActiveSession(context, token) : undefined;
  if (!session) {
    throw new ApiError(401, 'unauthenticated', 'the bearer token is missing, expired or revoked');
  }

  const { userId, sessionId, membership } = session;
  if (access === 'user') return { userId, sessionId, companyId: membership?.companyId ?? null };

  if (!membership) {
    throw new ApiError(403, 'membership_required', `user ${userId} has no active membership`);
  }
  if (session.companyStatus === 'suspended') {
    throw new ApiError(403, 'company_suspended', `company ${membership.companyId} is suspended`);
  }
  if (access === 'admin' && membership.role !== 'admin') {
    throw new ApiError(403, 'admin_required', `role must be admin; received ${membership.role}`);
  }
  return { userId, sessionId, ...membership };
}

/** Returns the caller that `token` identifies. Throws a 401 or 403 if they do not have `access`. */
export function authorizeCaller<Level extends Access>(
  context: Context,
  token: string | undefined,
  access: Level,
): Promise<CallerByAccess[Level]> {
  return loadCaller(context, token, access) as Promise<CallerByAccess[Level]>;
}
