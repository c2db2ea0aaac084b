import { randomBytes } from 'node:crypto';
import { DAY } from '../../../src/utils/rules/time';
import type { Photo } from '../../../src/utils/rules/views';
import type { Context } from '../../context';
import { inTransaction } from '../../infra/db/transaction';
import { invalid, notFound, Refusal } from '../../infra/errors';
import { readProfile } from '../members/profile';
import type { ProcessedPhoto } from './process';

/** Long enough for a draft to be picked up again. */
const UNATTACHED_LIFETIME = 30 * DAY;
const MAX_UNATTACHED = 500;

export function photoLinks(id: string): Photo {
  return { id, url: `/photos/${id}`, thumbnailUrl: `/photos/${id}/thumbnail` };
}

export function savePhoto(outer: Context, ownerId: number, photo: ProcessedPhoto): Promise<Photo> {
  return inTransaction(outer, async context => {
    const { db, now } = context;
    await readProfile(context, ownerId);
    const { waiting } = await db
      .selectFrom('photos')
      .select(row => row.fn.countAll<number>().as('waiting'))
      .where('ownerId', '=', ownerId)
      .where('adId', 'is', null)
      .executeTakeFirstOrThrow();
    if (waiting >= MAX_UNATTACHED)
      throw new Refusal(429, `You have ${MAX_UNATTACHED} photos that are in no ad. Publish some drafts first`);

    const id = randomBytes(16).toString('base64url');
    await db
      .insertInto('photos')
      .values({ id, ownerId, createdAt: now(), ...photo })
      .execute();
    return photoLinks(id);
  });
}

export async function readPhoto({ db }: Context, id: string, size: keyof ProcessedPhoto): Promise<Buffer> {
  const photo = await db.selectFrom('photos').select(size).where('id', '=', id).executeTakeFirst();
  if (!photo) throw notFound('photo');
  return photo[size];
}

/** Makes these the ad's only photos, and deletes those that it had besides. */
export async function attachPhotos(
  { db }: Context,
  ad: { id: number; sellerId: number },
  ids: string[],
): Promise<void> {
  const others = db.deleteFrom('photos').where('adId', '=', ad.id);
  await (ids.length > 0 ? others.where('id', 'not in', ids) : others).execute();

  for (const [position, id] of ids.entries()) {
    const photo = await db
      .selectFrom('photos')
      .select('adId')
      .where('id', '=', id)
      .where('ownerId', '=', ad.sellerId)
      .executeTakeFirst();
    if (!photo || (photo.adId !== null && photo.adId !== ad.id)) {
      throw invalid({ photos: `Photo ${position + 1} is no longer available. Remove it and add it again` });
    }
    if (photo.adId === null) await db.updateTable('photos').set({ adId: ad.id }).where('id', '=', id).execute();
  }
}

export async function clearUnattachedPhotos({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('adId', 'is', null)
    .where('createdAt', '<', now() - UNATTACHED_LIFETIME)
    .execute();
}
