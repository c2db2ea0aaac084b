import path from 'node:path';
import * as z from 'zod';
import { DEFAULT_SITE_NAME } from '#src/utils/rules/core/site';
import type { Language } from '#src/utils/text/catalogues';
import { firstSpoken, LANGUAGES } from '#src/utils/text/translator';
import { UserError } from './infra/errors';
import { LOG_LEVELS, type LogLevel } from './infra/http/logs';
import { readServiceAccount, type FcmSettings } from './infra/push/serviceAccount';
import type { S3Settings } from './infra/storage/s3Store';

export interface IgdbSettings {
  clientId: string;
  clientSecret: string;
  apiUrl: string;
  tokenUrl: string;
}

export interface OpenSources {
  wikidata: string;
  /** With `{lang}` in place of the language. */
  wikipedia: string;
  libretro: string;
  libretroPictures: string;
}

export interface MetricsSettings {
  host: string;
  port: number;
}

export interface SmtpSettings {
  url: string;
  from: string;
}

export interface MailgunSettings {
  from: string;
  key: string;
  domain: string;
  url: string;
}

export interface BannerSettings {
  imageUrl: string;
  linkUrl: string;
}

/** Who runs the marketplace, for the legal pages and for objections. */
export interface OperatorSettings {
  name: string | null;
  address: string | null;
  email: string | null;
}

export interface Settings {
  demo: boolean;
  dataDir: string;
  host: string;
  port: number;
  publicUrl: string | null;
  siteName: string;
  /** The path of the operator's own picture. */
  siteIcon: string | null;
  /** For whoever asks for none that we speak. */
  defaultLanguage: Language;
  logLevel: LogLevel;
  metrics: MetricsSettings | null;
  trustProxy: false | number | string;
  databaseUrl: string | null;
  bonsaiUrl: string | null;
  s3: S3Settings | null;
  mailgun: MailgunSettings | null;
  smtp: SmtpSettings | null;
  igdb: IgdbSettings | null;
  geonamesUrl: string;
  openSources: OpenSources;
  /** The hosts on a private network that catalogue pictures may come from. */
  pictureHosts: string[];
  pictureRoomBytes: number;
  banner: BannerSettings | null;
  operator: OperatorSettings;
  /** Holds the Markdown files that replace built-in legal pages. */
  pagesDir: string | null;
  /** Beside the browsers' own, each with its port if that is not the usual one. */
  pushHosts: string[];
  fcm: FcmSettings | null;
}

const NO_WEB_URL = 'must be an address that starts with http:// or https://';
const webUrl = z.url({ protocol: /^https?$/, error: NO_WEB_URL });
const address = webUrl.transform(url => url.replace(/\/+$/, ''));
const publishedUrl = webUrl
  .transform(url => new URL(url))
  .refine(url => !url.username && !url.password, 'must hold no user name or password, since every visitor sees it')
  .transform(url => url.href);
const hosts = z
  .string()
  .default('')
  .transform(text =>
    text
      .toLowerCase()
      .split(/[\s,;]+/)
      .filter(Boolean),
  );
const BAD_SIZE = 'must be a number of megabytes above 0';
const BAD_PORT = 'must be a whole number from 0 to 65535';
const port = z.coerce.number(BAD_PORT).int(BAD_PORT).min(0, BAD_PORT).max(65535, BAD_PORT);

const environment = z.object({
  DATA_DIR: z.string().default('data'),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  PUBLIC_URL: address.optional(),
  SITE_NAME: z
    .string()
    .regex(/^\P{Cc}{1,40}$/u, 'must be one line of up to 40 characters')
    .default(DEFAULT_SITE_NAME),
  SITE_ICON: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .regex(/^(true|false|\d+|[\da-f]*[.:][\da-f.:/, ]+)$/i, 'must be true, a number of proxies, or their addresses')
    .default('true'),
  DEFAULT_LANGUAGE: z
    .string()
    .transform(tag => firstSpoken([tag]))
    .pipe(z.enum(LANGUAGES, `must be one of: ${LANGUAGES.join(', ')}`))
    .default('en'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of: ${LOG_LEVELS.join(', ')}`))
    .optional(),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be an address that starts with postgres://' })
    .optional(),
  BONSAI_URL: address.optional(),
  S3_URL: address.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  MAILGUN_API_KEY: z.string().optional(),
  MAILGUN_DOMAIN: z.string().optional(),
  MAILGUN_URL: address.optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an address that starts with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^\s<>@]+@[^\s<>@]+|[^\p{Cc}<>]*<[^\s<>@]+@[^\s<>@]+>)$/u,
      'must be an e-mail address, or a name with one in <>',
    )
    .optional(),
  IGDB_CLIENT_ID: z.string().optional(),
  IGDB_CLIENT_SECRET: z.string().optional(),
  IGDB_URL: address.default('https://api.igdb.com'),
  IGDB_TOKEN_URL: address.default('https://id.twitch.tv/oauth2/token'),
  GEONAMES_URL: address.default('https://download.geonames.org/export/zip'),
  WIKIDATA_URL: address.default('https://query.wikidata.org/sparql'),
  WIKIPEDIA_URL: z
    .string()
    .refine(url => url.includes('{lang}'), 'must have {lang} in place of the language')
    .refine(url => webUrl.safeParse(url.replaceAll('{lang}', 'en')).success, NO_WEB_URL)
    .default('https://{lang}.wikipedia.org/w/api.php'),
  LIBRETRO_URL: address.default('https://raw.githubusercontent.com/libretro/libretro-database/master'),
  LIBRETRO_PICTURES_URL: address.default('https://thumbnails.libretro.com'),
  PICTURE_HOSTS: hosts,
  PICTURE_ROOM_MB: z.coerce.number(BAD_SIZE).positive(BAD_SIZE).default(2_000),
  BANNER_IMAGE_URL: publishedUrl.optional(),
  BANNER_LINK_URL: publishedUrl.optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  OPERATOR_EMAIL: z.email({ pattern: z.regexes.html5Email, error: 'must be an e-mail address' }).optional(),
  PAGES_DIR: z.string().optional(),
  PUSH_HOSTS: hosts,
  FCM_CREDENTIALS: z.string().optional(),
  FCM_URL: address.optional(),
});
type Environment = z.output<typeof environment>;

export function readSettings(variables: NodeJS.ProcessEnv, { demo = false }: { demo?: boolean } = {}): Settings {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success)
    throw new UserError(parsed.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}`).join('\n'));
  const env = parsed.data;
  return {
    demo,
    dataDir: path.resolve(env.DATA_DIR, demo ? 'demo' : ''),
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL ?? null,
    siteName: env.SITE_NAME,
    siteIcon: env.SITE_ICON ? path.resolve(env.SITE_ICON) : null,
    defaultLanguage: env.DEFAULT_LANGUAGE,
    // The demo's terminal is where its visitors read their codes.
    logLevel: env.LOG_LEVEL ?? (demo ? 'warn' : 'info'),
    metrics: metricsSettings(env),
    trustProxy: trustedProxies(env.TRUST_PROXY),
    // The demo's samples must never reach a real marketplace's stores, nor cause real mail.
    databaseUrl: demo ? null : (env.DATABASE_URL ?? null),
    bonsaiUrl: demo ? null : (env.BONSAI_URL ?? null),
    s3: demo ? null : s3Settings(env),
    mailgun: demo ? null : mailgunSettings(env),
    smtp: demo ? null : smtpSettings(env),
    igdb: igdbSettings(env),
    geonamesUrl: env.GEONAMES_URL,
    openSources: {
      wikidata: env.WIKIDATA_URL,
      wikipedia: env.WIKIPEDIA_URL,
      libretro: env.LIBRETRO_URL,
      libretroPictures: env.LIBRETRO_PICTURES_URL,
    },
    pictureHosts: env.PICTURE_HOSTS,
    pictureRoomBytes: env.PICTURE_ROOM_MB * 1e6,
    banner: bannerSettings(env),
    operator: {
      name: env.OPERATOR_NAME ?? null,
      address: env.OPERATOR_ADDRESS ?? null,
      email: env.OPERATOR_EMAIL ?? null,
    },
    pagesDir: env.PAGES_DIR ? path.resolve(env.PAGES_DIR) : null,
    pushHosts: env.PUSH_HOSTS,
    fcm: demo ? null : fcmSettings(env),
  };
}

function s3Settings(env: Environment): S3Settings | null {
  if (!env.S3_URL && !env.S3_ACCESS_KEY_ID && !env.S3_SECRET_ACCESS_KEY) return null;
  const [url, accessKeyId, secretAccessKey] = requireAll(env, 'S3', [
    'S3_URL',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);
  return { url, region: env.S3_REGION, accessKeyId, secretAccessKey };
}

function metricsSettings({ METRICS_HOST, METRICS_PORT, PORT }: Environment): MetricsSettings | null {
  if (METRICS_PORT === undefined) return null;
  if (METRICS_PORT === PORT && PORT !== 0) throw new UserError('METRICS_PORT must differ from PORT, which is public');
  return { host: METRICS_HOST, port: METRICS_PORT };
}

function mailgunSettings(env: Environment): MailgunSettings | null {
  if (!env.MAILGUN_API_KEY && !env.MAILGUN_DOMAIN && !env.MAILGUN_URL) return null;
  const [key, domain] = requireAll(env, 'Mailgun', ['MAILGUN_API_KEY', 'MAILGUN_DOMAIN']);
  const from = senderOf(env.SITE_NAME, env.MAIL_FROM ?? `no-reply@${domain}`);
  return { key, domain, from, url: env.MAILGUN_URL?.replace(/\/v3$/, '') ?? 'https://api.mailgun.net' };
}

function smtpSettings(env: Environment): SmtpSettings | null {
  if (!env.SMTP_URL) return null;
  if (env.MAILGUN_API_KEY) throw new UserError('Set either SMTP_URL or MAILGUN_API_KEY, not both');
  const [url, from] = requireAll(env, 'SMTP', ['SMTP_URL', 'MAIL_FROM']);
  return { url, from: senderOf(env.SITE_NAME, from) };
}

/** A From header. A bare address gets the marketplace's name. */
export function senderOf(siteName: string, from: string): string {
  const name = /^[\w ]+$/.test(siteName) ? siteName : JSON.stringify(siteName);
  return from.includes('<') ? from : `${name} <${from}>`;
}

export function hasMailService({ mailgun, smtp }: Settings): boolean {
  return mailgun !== null || smtp !== null;
}

function igdbSettings(env: Environment): IgdbSettings | null {
  if (!env.IGDB_CLIENT_ID && !env.IGDB_CLIENT_SECRET) return null;
  const [clientId, clientSecret] = requireAll(env, 'IGDB', ['IGDB_CLIENT_ID', 'IGDB_CLIENT_SECRET']);
  return { clientId, clientSecret, apiUrl: env.IGDB_URL, tokenUrl: env.IGDB_TOKEN_URL };
}

function fcmSettings(env: Environment): FcmSettings | null {
  if (!env.FCM_CREDENTIALS && !env.FCM_URL) return null;
  const [file] = requireAll(env, 'FCM', ['FCM_CREDENTIALS']);
  return { account: readServiceAccount(file), url: env.FCM_URL ?? 'https://fcm.googleapis.com' };
}

function bannerSettings(env: Environment): BannerSettings | null {
  if (!env.BANNER_IMAGE_URL && !env.BANNER_LINK_URL) return null;
  const [imageUrl, linkUrl] = requireAll(env, 'The banner', ['BANNER_IMAGE_URL', 'BANNER_LINK_URL']);
  return { imageUrl, linkUrl };
}

function requireAll(env: Environment, service: string, names: (keyof Environment)[]): string[] {
  const missing = names.filter(name => !env[name]);
  if (missing.length > 0)
    throw new UserError(`${service} is only partly set up: ${missing.join(' and ')} must be set too`);
  return names.map(name => String(env[name]));
}

/** `true` trusts only proxies on this machine: trusting everyone would let a client pick its own address. */
function trustedProxies(value: string): Settings['trustProxy'] {
  if (/^(false|0)$/i.test(value)) return false;
  if (/^true$/i.test(value)) return 'loopback';
  return /^\d+$/.test(value) ? Number(value) : value;
}
