import type { Page } from '@playwright/test';
import type { BuildName } from '../browser';
import type { TestUser } from '../testData';

export type SceneUser = Pick<TestUser, 'userId' | 'token'>;

/** One screen in one state. Each file in `scenes/` exports an array named `scenes`. */
export interface Scene {
  name: string;
  /** A demo login's email, a function that creates the user, or null. Defaults to the demo admin. */
  user?: string | (() => Promise<SceneUser>) | null;
  path: string | ((user: SceneUser) => Promise<string>);
  onlyOn?: BuildName;
  /** Runs before the page loads, such as to intercept requests. */
  prepare?(page: Page): Promise<unknown>;
  /** Runs after the page has loaded, such as to open a sheet. */
  interact?(page: Page): Promise<unknown>;
}
