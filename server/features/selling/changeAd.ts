// The one way to make or change an ad. It compares the ad before and after, so a caller says only what is to change.
import { refuseRepeat } from '#server/features/ads/repeats';
import type { AdTermColumns } from '#server/features/ads/termColumns';
import { insertRevised, updateRevised } from '#server/infra/db/revisions';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { conflict, invalid } from '#server/infra/errors';
import { AD_LIFETIME, type AdStatus } from '#src/utils/rules/ad/adStates';
import type { Cause } from './cause';
import { hasRoomFor, tellOfNoRoom, TOO_MANY_COPIES } from './copyLimit';
import { setOff } from './setOff';

type Ad = Row<'ads'>;
type Changes = Partial<Omit<Ad, 'id' | 'sellerId' | 'revision'>>;

export const BY_SELLER: Cause = { by: 'seller' };
export const BY_MARKETPLACE: Cause = { by: 'marketplace' };

export async function createAd(
  context: Transaction,
  fields: AdTermColumns & Pick<Ad, 'sellerId' | 'idempotencyKey'>,
): Promise<Ad> {
  const now = context.now();
  await refuseRepeat(context, fields);
  if (!(await hasRoomFor(context, fields))) throw invalid({ gameId: TOO_MANY_COPIES });
  const ad = await insertRevised(context.db, 'ads', {
    ...fields,
    ...statusColumns('active', now),
    createdAt: now,
    updatedAt: now,
  });
  await setOff(context, ad, null, { ...BY_SELLER, isEdit: true });
  return ad;
}

export async function changeAd(context: Transaction, before: Ad, asked: Changes, cause: Cause): Promise<void> {
  const now = context.now();
  const isEdit = cause.by === 'seller' && !asked.status;
  if (isEdit && 'description' in asked) await refuseRepeat(context, { ...before, ...asked });
  const status = asked.status ?? before.status;
  const changes: Changes = {
    ...(status !== before.status && statusColumns(status, now)),
    // `updatedAt` is also the version that open forms hold, so no two edits share one, and nothing else moves it.
    ...(isEdit && { updatedAt: Math.max(now, before.updatedAt + 1) }),
    ...asked,
    ...(await withinCopyLimit(context, { ...before, ...asked }, before, cause)),
  };
  await updateRevised(context.db, 'ads', before.id, changes);
  await setOff(context, { ...before, ...changes }, before, { ...cause, isEdit });
}

function statusColumns(status: AdStatus, now: number): Pick<Ad, 'status' | 'expiresAt' | 'expiredAt'> {
  return { status, expiresAt: status === 'active' ? now + AD_LIFETIME : null, expiredAt: null };
}

/** An ad that would be one active copy too many is refused, or else paused. */
async function withinCopyLimit(context: Transaction, ad: Ad, before: Ad, { by }: Cause): Promise<Changes> {
  const takesRoom = ad.status === 'active' && (before.status !== 'active' || ad.gameId !== before.gameId);
  if (!takesRoom || (await hasRoomFor(context, ad))) return {};
  if (by === 'seller')
    throw before.status === 'active' ? invalid({ gameId: TOO_MANY_COPIES }) : conflict(TOO_MANY_COPIES);
  await tellOfNoRoom(context, ad);
  return statusColumns('paused', context.now());
}
