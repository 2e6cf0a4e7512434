import { config as loadEnvironmentFile } from 'dotenv';
import { z } from 'zod';

const MIN_JWT_SECRET_LENGTH = 32;

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must have the form postgres://user:password@host:port/database'),
});

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const trustProxySchema = z
  .string()
  .transform(text =>
    text === 'true' || text === 'false' ? text === 'true' : text.trim().split(/\s*,\s*/),
  )
  .refine(
    value => typeof value === 'boolean' || proxyAddressSchema.array().safeParse(value).success,
    'must be true, false, or IP addresses and CIDR ranges separated by commas',
  );

export const serverSettingsSchema = databaseSettingsSchema.extend({
  JWT_SECRET: z
    .string()
    .min(MIN_JWT_SECRET_LENGTH, `must have at least ${MIN_JWT_SECRET_LENGTH} characters`),
  MEDIA_DIRECTORY: z.string(),
  SMTP_URL: z
    .string()
    .pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: trustProxySchema.default(false),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
});

/** Reads the environment, then .env. The error names each invalid setting, never its value. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  loadEnvironmentFile({ quiet: true });
  const nonEmptyEntries = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries), {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}
