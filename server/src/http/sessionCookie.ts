import { parse as parseCookies } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import type { Config } from '../config.ts';
import { SESSION_LIFETIME_MS } from '../services/sessions.ts';

// The web app has no secure storage, so it restores its token from this cookie after a reload.
const COOKIE_NAME = 'firmkin_session';

function isFromWebApp(config: Config, request: Request): boolean {
  return request.headers.origin === new URL(config.webUrl).origin;
}

function getCookieOptions(config: Config): CookieOptions {
  return { httpOnly: true, sameSite: 'strict', secure: config.webUrl.startsWith('https:') };
}

export function readSessionCookie(config: Config, request: Request): string | undefined {
  if (!isFromWebApp(config, request)) return undefined;
  return parseCookies(request.headers.cookie ?? '')[COOKIE_NAME];
}

export function setSessionCookie(config: Config, response: Response, token: string): void {
  if (!isFromWebApp(config, response.req)) return;
  response.cookie(COOKIE_NAME, token, { ...getCookieOptions(config), maxAge: SESSION_LIFETIME_MS });
}

export function clearSessionCookie(config: Config, response: Response): void {
  if (isFromWebApp(config, response.req)) {
    response.clearCookie(COOKIE_NAME, getCookieOptions(config));
  }
}
