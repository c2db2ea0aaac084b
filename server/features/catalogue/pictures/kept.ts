import { hash } from 'node:crypto';
import type { Context } from '#server/context';
import type { Db, Row } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import type { Job } from '#server/infra/jobs/job';
import { queueJobs, queueOnce } from '#server/infra/jobs/queue';
import { DAY } from '#src/utils/rules/core/time';
import { PICTURE_SIZES, type PictureSize } from '#src/utils/rules/game/pictureUrls';
import type { Slot } from './slots';

// The catalogue pictures that the photo store holds, and those that their hosts lack.

export type PictureFiles = Record<PictureSize, Buffer>;

const TRIMMED_AT_ONCE = 50;

export function pictureKey(url: string): string {
  return hash('sha256', url, 'hex').slice(0, 32);
}

function fileKey(key: string, size: PictureSize): string {
  return `catalogue/${key.slice(0, 2)}/${key}.${size}.jpg`;
}

export async function findPictures(db: Db, urls: string[]): Promise<(Row<'pictures'> | undefined)[]> {
  if (urls.length === 0) return [];
  const keys = urls.map(pictureKey);
  const rows = await db.selectFrom('pictures').selectAll().where('key', 'in', keys).execute();
  return keys.map(key => rows.find(row => row.key === key));
}

export async function withoutMissing({ db, now }: Pick<Context, 'db' | 'now'>, slots: Slot[]): Promise<Slot[]> {
  const urls = slots.flatMap(slot => slot.urls);
  const rows = await findPictures(db, urls);
  return slots.filter(slot => slot.urls.some(url => (rows[urls.indexOf(url)]?.missingUntil ?? 0) <= now()));
}

/** Null also if the row came without its files, as it does from a backup. */
export async function readKept(
  context: Context,
  { key, bytes, usedAt }: Row<'pictures'>,
  size: PictureSize,
): Promise<Buffer | null> {
  const file = bytes > 0 ? await context.photoStore.get(fileKey(key, size)) : null;
  // The picture is served even while the database takes no write.
  if (file && usedAt < context.now() - DAY) void note(context, key, {}).catch(() => {});
  return file;
}

function note(outer: Context, key: string, facts: Partial<Row<'pictures'>>): Promise<void> {
  return inTransaction(outer, async context => {
    const row = { ...facts, usedAt: context.now() };
    await context.db
      .insertInto('pictures')
      .values({ key, bytes: 0, missingUntil: 0, ...row })
      .onConflict(clash => clash.column('key').doUpdateSet(row))
      .execute();
    if (facts.bytes) await queueOnce(context, trimPictures, trimPictures.name);
  });
}

export function noteMissing(context: Context, url: string, forMs: number): Promise<void> {
  return note(context, pictureKey(url), { missingUntil: context.now() + forMs });
}

/** The row comes before the files, so that a crash leaves none that nothing would remove. */
export async function keep(context: Context, url: string, files: PictureFiles): Promise<void> {
  const key = pictureKey(url);
  await note(context, key, { bytes: 0 });
  for (const size of PICTURE_SIZES) await context.photoStore.put(fileKey(key, size), files[size]);
  await note(context, key, { bytes: files.small.length + files.large.length, missingUntil: 0 });
}

async function erase(context: Context, keys: string[]): Promise<void> {
  for (const key of keys) for (const size of PICTURE_SIZES) await context.photoStore.remove(fileKey(key, size));
  await inTransaction(context, ({ db }) => db.deleteFrom('pictures').where('key', 'in', keys).execute());
}

export const erasePictures: Job<string[]> = { name: 'erase pictures', lane: 'chores', run: erase };

export async function forgetPictures(context: Transaction, urls: string[]): Promise<void> {
  await queueJobs(context, erasePictures, [{ payload: urls.map(pictureKey) }]);
}

/** Keeps the pictures within their room, by erasing those that nobody has asked for the longest. */
export const trimPictures: Job<object> = {
  name: 'trim pictures',
  lane: 'chores',
  async run(context) {
    const pictures = context.db.selectFrom('pictures');
    for (;;) {
      const { total } = await pictures
        .select(row => row.fn.sum<number | null>('bytes').as('total'))
        .executeTakeFirstOrThrow();
      let excess = Number(total) - context.settings.pictureRoomBytes;
      if (excess <= 0) return;
      const oldest = await pictures
        .select(['key', 'bytes'])
        .where('bytes', '>', 0)
        .orderBy('usedAt')
        .limit(TRIMMED_AT_ONCE)
        .execute();
      const keys: string[] = [];
      for (const { key, bytes } of oldest) {
        if (excess > 0) keys.push(key);
        excess -= bytes;
      }
      await erase(context, keys);
      await context.pause();
    }
  },
};
