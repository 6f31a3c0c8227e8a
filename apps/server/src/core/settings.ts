import { emailField } from '@shopbell/contracts';
import * as z from 'zod';

/** Stops the server with a message for whoever runs it, and no stack trace. */
export class StartupError extends Error {}

function address(protocol: RegExp, example: string): z.ZodType<string, string> {
  const error = `must be an address such as ${example}`;
  return z.string('is required').refine((url) => protocol.test(url) && URL.canParse(url), error);
}

function list(entry: z.ZodType<string, string>): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .default('')
    .transform((text) => text.toLowerCase().match(/[^\s,;]+/g) ?? ([] as string[]))
    .pipe(z.array(entry));
}

const PORT_ERROR = 'must be a port number';

const environment = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//i, 'postgres://user:password@host:5432/shopbell'),
  SMTP_URL: address(/^smtps?:\/\//i, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string('is required').regex(/\S@\S/, 'must hold an email address'),
  PUBLIC_URL: address(/^https?:\/\/[^/]+(\/(app\/?)?)?$/i, 'https://shopbell.example.com'),
  FIRST_ADMIN_EMAIL: z
    .string()
    .toLowerCase()
    .refine((email) => emailField.safeParse(email).success, 'must be an email address')
    .optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_ERROR)
    .int(PORT_ERROR)
    .min(0, PORT_ERROR)
    .max(65_535, PORT_ERROR)
    .default(3000),
  ALLOWED_PRIVATE_HOSTS: list(z.string().regex(/^[^/]+$/, 'must list host names, not addresses')),
  TRUSTED_PROXIES: list(
    z
      .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges')
      .refine((range) => !range.endsWith('/0'), 'must not trust every address'),
  ),
  REDIS_URL: address(/^rediss?:\/\//i, 'redis://host:6379').optional(),
});

export interface Settings {
  databaseUrl: string;
  /** An origin, with no slash at the end. */
  publicUrl: string;
  firstAdminEmail?: string;
  host: string;
  port: number;
  allowedPrivateHosts: string[];
  trustedProxies: string[];
  redisUrl?: string;
}

export interface SmtpSettings {
  smtpUrl: string;
  mailFrom: string;
}

export function readSettings(env: NodeJS.ProcessEnv): Settings & SmtpSettings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
    throw new StartupError(problems.join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    firstAdminEmail: data.FIRST_ADMIN_EMAIL,
    host: data.HOST,
    port: data.PORT,
    allowedPrivateHosts: data.ALLOWED_PRIVATE_HOSTS,
    trustedProxies: data.TRUSTED_PROXIES,
    redisUrl: data.REDIS_URL,
  };
}
