import { z } from 'zod';
import { httpUrlSchema, parseEnvironment, type Environment } from './environment';

const addressRangesSchema = z
  .string()
  .transform((text) => text.split(',').map((range) => range.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
        'expected IP addresses or CIDR ranges, separated by commas',
      ),
    ),
  );

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    PUBLIC_URL: httpUrlSchema,
    SECRET_KEY: z.string().min(32, 'expected at least 32 characters: openssl rand -hex 32'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
    TRUSTED_PROXIES: addressRangesSchema.optional(),
    LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('info'),
    MAP_STYLE_URL: httpUrlSchema.optional(),
    MAP_STYLE_URL_DARK: httpUrlSchema.optional(),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    secretKey: variables.SECRET_KEY,
    host: variables.HOST,
    port: variables.PORT,
    rateLimitScale: variables.RATE_LIMIT_SCALE,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    mapStyleUrls: {
      light: variables.MAP_STYLE_URL ?? 'https://tiles.openfreemap.org/styles/positron',
      dark:
        variables.MAP_STYLE_URL_DARK ??
        variables.MAP_STYLE_URL ??
        'https://tiles.openfreemap.org/styles/dark',
    },
  }));
export type Settings = z.infer<typeof settingsSchema>;

const mailSettingsSchema = z
  .object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.string() })
  .transform((variables) => ({ smtpUrl: variables.SMTP_URL, mailFrom: variables.MAIL_FROM }));
export type MailSettings = z.infer<typeof mailSettingsSchema>;

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function parseProductionSettings(environment: Environment): Settings & MailSettings {
  return parseEnvironment(settingsSchema.and(mailSettingsSchema), environment);
}
