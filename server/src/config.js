const path = require('node:path');
const dotenv = require('dotenv');
const { z } = require('zod');

const REPOSITORY_ROOT = path.join(__dirname, '..', '..');

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .default('postgres://postgres:postgres@localhost:5432/postgres'),
  ROUTING_DATA_DIRECTORY: z.string().default('data/routing'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  PREVIEW_ORIGIN: z.url({ protocol: /^https?$/ }).optional(),
});

/** Validates `environment`, in which an empty value counts as unset. Throws naming each invalid variable. */
function parseConfig(environment) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    routingDataDirectory: path.resolve(REPOSITORY_ROOT, variables.ROUTING_DATA_DIRECTORY),
    host: variables.HOST,
    port: variables.PORT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    previewOrigin: variables.PREVIEW_ORIGIN && new URL(variables.PREVIEW_ORIGIN).origin,
  };
}

/** Reads the process environment, completed by the repository's `.env` file. */
function loadConfig() {
  dotenv.config({ path: path.join(REPOSITORY_ROOT, '.env'), quiet: true });
  return parseConfig(process.env);
}

module.exports = { loadConfig, parseConfig };
