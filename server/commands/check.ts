import { igdbClient } from '#server/features/catalogue/igdb/igdbClient';
import { missingForOpening } from '#server/features/moderation/queue/opening';
import { loadLegalPages } from '#server/features/pages/legal/pages';
import { ownIcons } from '#server/features/pages/ownIcons';
import { Outage } from '#server/infra/errors';
import { mailgunTransport } from '#server/infra/mail/mailgun';
import { trySmtp } from '#server/infra/mail/smtp';
import { Cluster } from '#server/infra/opensearch/Cluster';
import { accessToken } from '#server/infra/push/fcm';
import { print } from '#server/infra/text/terminal';
import { openMarketplace } from '#server/marketplace';
import { photoStoreFor } from '#server/photoStore';
import type { Settings } from '#server/settings';
import type { OpeningNeed } from '#src/utils/rules/moderation/moderationViews';
import { translatorFor } from '#src/utils/text/translator';

const TRY_MS = 10_000;

type Trial = [name: string, attempt: () => Promise<unknown>];

/** Tries each service by itself, so that one run names every fault. */
export async function check(settings: Settings): Promise<void> {
  let missing: OpeningNeed[] | undefined;
  const database: Trial = [
    settings.databaseUrl ? 'PostgreSQL' : 'Data folder',
    async () => {
      const context = await openMarketplace({ ...settings, s3: null }, { checksPhotos: false });
      missing = await missingForOpening(context).finally(() => context.db.destroy());
    },
  ];
  let faults = 0;
  for (const [name, attempt] of [database, ...trialsOf(settings)]) {
    const fault = await attempt().then(
      () => null,
      (error: Error) => (error instanceof Outage ? error.detail : error.message),
    );
    print(fault === null ? `ok       ${name}` : `FAILED   ${name}: ${fault}`);
    faults += Number(fault !== null);
  }
  const t = translatorFor('en');
  for (const need of missing ?? []) print(`MISSING  ${t(`moderationPage.need.${need}`)}`);
  if (faults > 0 || missing?.length) process.exitCode = 1;
  else print(`${settings.siteName} is ready to open at ${settings.publicUrl}`);
}

function trialsOf(settings: Settings): Trial[] {
  const { s3, bonsaiUrl, smtp, mailgun, igdb, fcm, siteIcon, pagesDir } = settings;
  const testMail = { id: 0, createdAt: 0, recipient: `check@${mailgun?.domain}`, subject: 'Check', text: 'Check' };
  const trials: (Trial | null | '')[] = [
    s3 && ['S3', () => photoStoreFor(settings)],
    bonsaiUrl && ['OpenSearch', () => tryOpenSearch(bonsaiUrl)],
    smtp && ['SMTP', () => trySmtp(smtp)],
    mailgun && ['Mailgun', () => mailgunTransport(mailgun, { isTest: true })(testMail)],
    igdb && [
      'IGDB',
      () => igdbClient(igdb, () => {}, { gapMs: 0, firstRetryMs: 50, timeoutMs: TRY_MS })('fields id; limit 1;'),
    ],
    fcm && ['FCM', () => accessToken(fcm, Date.now())],
    siteIcon && ['Icon', () => ownIcons(siteIcon)],
    pagesDir && ['Legal pages', async () => loadLegalPages(settings)],
  ];
  return trials.filter(trial => Array.isArray(trial));
}

async function tryOpenSearch(address: string): Promise<void> {
  const cluster = await Cluster.at(address, { connections: 1, timeMs: TRY_MS });
  await cluster.call({ method: 'GET', path: '/' }).finally(() => cluster.close());
}
