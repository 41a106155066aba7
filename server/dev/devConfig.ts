import { readConfig, type Config } from '../src/config.ts';
import { databaseUrl } from './databases.ts';

/** Returns a complete configuration for development and tests, with `overrides` as variables. */
export function createDevConfig(overrides: NodeJS.ProcessEnv): Config {
  return readConfig({
    DATABASE_URL: databaseUrl,
    WEB_URL: 'http://localhost:8081',
    API_URL: 'http://localhost:4000',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Firmkin <hello@firmkin.example>',
    TERMS_URL: 'https://firmkin.example/terms',
    PRIVACY_URL: 'https://firmkin.example/privacy',
    SUPPORT_EMAIL: 'support@firmkin.example',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...overrides,
  });
}
