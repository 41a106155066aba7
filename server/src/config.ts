import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  WEB_URL: httpUrlSchema,
  API_URL: httpUrlSchema.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  TERMS_URL: httpUrlSchema.optional(),
  PRIVACY_URL: httpUrlSchema.optional(),
  SUPPORT_EMAIL: z.email().optional(),
});

export interface Config {
  databaseUrl: string;
  /** Without a trailing slash. */
  webUrl: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  trustedProxyCount: number;
  logLevel: string;
  /** The server's public address, without a trailing slash. */
  apiUrl: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
  supportEmail: string | null;
}

export class ConfigError extends Error {}

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  // An empty variable counts as unset. Otherwise `PORT=` would become 0, a random port.
  const result = schema.safeParse(omitBy(environment, (value) => value === ''));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
}

function removeTrailingSlash(url: string): string {
  return url.replace(/\/$/, '');
}

/** Reads the one variable that the migration command needs. */
export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

/** Throws a `ConfigError` that names each invalid variable. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    webUrl: removeTrailingSlash(variables.WEB_URL),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    apiUrl: variables.API_URL ? removeTrailingSlash(variables.API_URL) : null,
    termsUrl: variables.TERMS_URL ?? null,
    privacyUrl: variables.PRIVACY_URL ?? null,
    supportEmail: variables.SUPPORT_EMAIL ?? null,
  };
}
