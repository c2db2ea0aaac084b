import pLimit, { type Limit } from 'p-limit';
import type { Context } from '#server/context';
import { userAgent } from '#server/features/catalogue/pacedFetch';
import { Refusal } from '#server/infra/errors';
import { withSpool } from '#server/infra/storage/spool';
import { DAY, MINUTE } from '#src/utils/rules/core/time';
import { keep, noteMissing, type PictureFiles } from './kept';

const LIMITS = { bytes: 12 * 2 ** 20, timeMs: 15_000 };
/** Wikimedia asks for no more. */
const AT_ONCE_FROM_A_HOST = 2;
const MOST_WAITING_FOR_A_HOST = 200;
const MISSING_FOR = { lasting: 7 * DAY, passing: 10 * MINUTE };

/** Null for a file that is no picture, or too costly a one. */
export type Scale = (file: string) => Promise<PictureFiles | null>;

/** Brings pictures from their hosts into the photo store. */
export class PictureFetcher {
  private readonly underWay = new Map<string, Promise<PictureFiles | null>>();
  private readonly hosts = new Map<string, Limit>();

  constructor(
    private readonly context: Context,
    private readonly scale: Scale,
  ) {}

  /** Null if it is not to be had. Those who ask at the same time share one download. */
  fetch(url: string): Promise<PictureFiles | null> {
    const begun = this.underWay.get(url);
    if (begun) return begun;
    const { host } = new URL(url);
    const turns = this.hosts.get(host) ?? pLimit(AT_ONCE_FROM_A_HOST);
    this.hosts.set(host, turns);
    if (turns.pendingCount >= MOST_WAITING_FOR_A_HOST) throw new Refusal(503, 'refusal.picturesBusy');
    const work = turns(() => this.download(url))
      .then(result => this.remember(url, result))
      .finally(() => this.underWay.delete(url));
    this.underWay.set(url, work);
    return work;
  }

  /** Returns the files, or for how long to do without them. */
  private async download(url: string): Promise<PictureFiles | number> {
    const { settings, log } = this.context;
    // Loaded here, since many marketplaces never fetch a picture.
    const { downloadFromOutside, RefusedDownload } = await import('#server/infra/http/download');
    const options = { ...LIMITS, privateHosts: settings.pictureHosts, userAgent: userAgent(settings) };
    try {
      return (await withSpool(settings.dataDir, downloadFromOutside(url, options), this.scale)) ?? MISSING_FOR.lasting;
    } catch (error) {
      if (error instanceof RefusedDownload && error.isMissing) return MISSING_FOR.lasting;
      log(`A picture from ${new URL(url).host} was not fetched: ${(error as Error).message}`);
      return MISSING_FOR.passing;
    }
  }

  private async remember(url: string, result: PictureFiles | number): Promise<PictureFiles | null> {
    if (typeof result === 'number') return noteMissing(this.context, url, result).then(() => null);
    await keep(this.context, url, result);
    return result;
  }
}
