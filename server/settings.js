import {z} from 'zod';

const MIN_TOKEN_SECRET_LENGTH = 32;

const requiredTextSchema = z.string('is not set');

export const databaseSettingsSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(
    /^postgres(ql)?:\/\//,
    'must start with postgres:// or postgresql://',
  ),
});

export function createIntegerSchema(minimum, maximum) {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(minimum, message)
    .max(maximum, message);
}

const proxySchema = z.union(
  [
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
  ],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

export const serverSettingsSchema = databaseSettingsSchema.extend({
  TOKEN_SECRET: requiredTextSchema.min(
    MIN_TOKEN_SECRET_LENGTH,
    `must have at least ${MIN_TOKEN_SECRET_LENGTH} characters`,
  ),
  MEDIA_DIRECTORY: requiredTextSchema,
  YOUTUBE_API_KEY: requiredTextSchema,
  YOUTUBE_API_URL: z.url('must be a URL').optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: createIntegerSchema(0, 65535).default(3000),
  DATABASE_POOL_SIZE: createIntegerSchema(1, 1000).optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxySchema))
    .optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      ),
    )
    .default('info'),
});

// Throws one error that names every missing or invalid variable. A blank value counts as missing.
export function readSettings(schema, environment) {
  const entries = Object.entries(environment)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path[0]} ${issue.message}`,
    );
    throw new Error(problems.join('; '));
  }
  return result.data;
}
