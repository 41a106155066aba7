import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { BUILDS, storeSession, type BuildName } from '../browser';
import { requestAs } from '../testData';
import type { Scene, SceneUser } from './scene';

const DEMO_ADMIN_EMAIL = 'admin@nordwell.example';
const DEMO_PASSWORD = 'trade-fair-2027';
const ANONYMOUS_USER = { userId: '', token: '' };

const demoUsersByEmail = new Map<string, Promise<SceneUser>>();

export function loadScenes(): Scene[] {
  const directory = path.join(__dirname, 'scenes');
  const loadModule = createRequire(__filename);
  return readdirSync(directory).flatMap(
    (name) => (loadModule(path.join(directory, name)) as { scenes: Scene[] }).scenes,
  );
}

async function signIn(email: string): Promise<SceneUser> {
  const { token, user } = await requestAs<{ token: string; user: { id: string } }>(
    ANONYMOUS_USER,
    'POST',
    '/auth/login',
    { email, password: DEMO_PASSWORD },
  );
  return { userId: user.id, token };
}

export function getDemoUser(email = DEMO_ADMIN_EMAIL): Promise<SceneUser> {
  const user = demoUsersByEmail.get(email) ?? signIn(email);
  demoUsersByEmail.set(email, user);
  return user;
}

/** Brings `page` into the state that `scene` describes. The demo data must have been seeded. */
export async function openScene(
  page: Page,
  scene: Scene,
  build: BuildName,
  waitUntil: 'load' | 'networkidle' = 'networkidle',
): Promise<void> {
  const user =
    typeof scene.user === 'function'
      ? await scene.user()
      : scene.user !== null && (await getDemoUser(scene.user));
  if (user) await storeSession(page.context(), user);
  await scene.prepare?.(page);
  const scenePath =
    typeof scene.path === 'string' ? scene.path : await scene.path(user || ANONYMOUS_USER);
  await page.goto(BUILDS[build].url + scenePath, { waitUntil });
  await page.getByRole('main').first().waitFor();
  await scene.interact?.(page);
}
