// What a member has listed, offered, written and wished for.
import { expressionBuilder, sql, type Expression } from 'kysely';
import type { Context } from '#server/context';
import { readItems, type ItemRow } from '#server/features/offers/items';
import { photoLinks } from '#server/features/photos/store';
import { splitList, type Tables } from '#server/infra/db/schema';
import { idsOf } from '#server/infra/jobs/stages';
import { groupBy } from '#server/infra/lists';
import type { AdField } from '#src/utils/rules/ad/adInput';
import { PARTIES, type Party } from '#src/utils/rules/ad/adTerms';
import type { Section } from './section';
import { walk } from './walk';

const OTHER = { seller: 'buyer', buyer: 'seller' } as const;
const { selectFrom } = expressionBuilder<Tables, never>();

function gameTitle(gameId: string | Expression<number | null>) {
  return selectFrom('games')
    .select('title')
    .where('games.id', '=', typeof gameId === 'string' ? sql.ref<number>(gameId) : gameId);
}

export function adTitle(adId: string) {
  return gameTitle(selectFrom('ads').select('gameId').where('ads.id', '=', sql.ref<number>(adId)).$asScalar());
}

export function nameOf(memberId: string) {
  return selectFrom('users').select('displayName').where('users.id', '=', sql.ref<number>(memberId));
}

function photoUrl({ settings }: Context, id: string): string {
  return (settings.publicUrl ?? '') + photoLinks(id).url;
}

function conversationsAs({ db }: Context, memberId: number, role: Party) {
  const conversations = db
    .selectFrom('conversations')
    .select(['id', 'adId', adTitle('conversations.adId').as('title'), 'sellerId', 'buyerId'])
    .select([
      nameOf(`conversations.${OTHER[role]}Id`).as('with'),
      'askedAt',
      'activeAt',
      'lastMessageId',
      `${role}Unread`,
    ])
    .where(`${role}Id`, '=', memberId);
  return walk(conversations, 'conversations.adId');
}

/** Each side's first copy also stands among the offer's own fields. */
function copiesOf(rows: ItemRow[]): object {
  const items = rows.map(({ owner, adId, gameId, title, platformId, condition, edition, price, deliveryCost }) => ({
    owner,
    adId,
    gameId,
    title,
    platformId,
    condition,
    edition,
    price,
    deliveryCost,
  }));
  const [{ gameId, title, platformId, condition, edition }] = items;
  const given = items.find(item => item.owner === 'buyer');
  return {
    gameId,
    title,
    platformId,
    condition,
    edition,
    offeredAdId: given?.adId ?? null,
    offeredGameId: given?.gameId ?? null,
    offeredTitle: given?.title ?? null,
    offeredPlatformId: given?.platformId ?? null,
    offeredCondition: given?.condition ?? null,
    items,
  };
}

/** The column that holds each field of the ad form. */
const AD_FORM = {
  gameId: 'gameId',
  platformId: 'platformId',
  edition: 'edition',
  condition: 'condition',
  region: 'region',
  hasManual: 'hasManual',
  ageRating: 'ageRating',
  priceMode: 'priceMode',
  price: 'price',
  minOffer: 'minOffer',
  exchangeMode: 'exchangeMode',
  exchangeGameId: 'exchangeGameId',
  exchangePlatformId: 'exchangePlatformId',
  topUpAmount: 'topUpAmount',
  topUpPayer: 'topUpPayer',
  inPerson: 'inPerson',
  codEnabled: 'codEnabled',
  deliveryCost: 'deliveryCost',
  placeId: 'placeId',
  town: 'town',
  description: 'description',
  photos: 'photoIds',
} as const satisfies Record<AdField, keyof Tables['ads']>;

export const TRADE_SECTIONS = {
  async *ads(context, member) {
    const ads = context.db
      .selectFrom('ads')
      .select(['id', gameTitle('ads.gameId').as('title'), 'status', ...Object.values(AD_FORM)])
      .select([gameTitle('ads.exchangeGameId').as('exchangeTitle'), 'lat', 'lng'])
      .select(['createdAt', 'updatedAt', 'soldAt', 'expiresAt', 'expiredAt'])
      .select(['hiddenAt', 'hiddenReason', 'hiddenFrom', 'hiddenExpiredAt', 'isHiddenWithSeller'])
      .where('sellerId', '=', member.id);
    for await (const rows of walk(ads, 'ads.createdAt'))
      yield rows.map(({ photoIds, ...ad }) => ({
        ...ad,
        photos: splitList(photoIds).map(id => photoUrl(context, id)),
      }));
  },
  async *expiryNotices({ db }, member) {
    yield db.selectFrom('expiryNotices').select(['openedAt', 'dueAt']).where('sellerId', '=', member.id).execute();
  },
  async *photos(context, member) {
    const photos = context.db.selectFrom('photos').select(['id', 'adId', 'conversationId', 'isHidden', 'createdAt']);
    for await (const rows of walk(photos.where('ownerId', '=', member.id), 'photos.createdAt'))
      yield rows.map(photo => ({ ...photo, url: photoUrl(context, photo.id) }));
  },
  async *offers({ db }, member) {
    for (const role of PARTIES) {
      const offers = db
        .selectFrom('offers')
        .select(['id', 'adId'])
        .select(['sellerId', 'buyerId', nameOf(`offers.${OTHER[role]}Id`).as('with'), 'proposedBy', 'parentOfferId'])
        .select(['status', 'type', 'isPurchase', 'amount', 'topUpAmount', 'topUpPayer'])
        .select(['conversationId', 'endedBecause', 'endedByAdId', 'sellerConfirmedAt', 'buyerConfirmedAt'])
        .select(['meetingAt', 'meetingPlace', 'meetingBy', 'isMeetingAgreed', 'steppedAt'])
        .select(['handover', 'deliveryCost', 'message', 'createdAt', 'acceptedAt', 'completedAt'])
        .where(`${role}Id`, '=', member.id);
      for await (const rows of walk(offers, 'offers.id')) {
        const items = groupBy(await readItems(db, [0, ...idsOf(rows)]), item => item.offerId);
        yield rows.map(offer => ({ ...offer, ...copiesOf(items.get(offer.id) ?? []) }));
      }
    }
  },

  /** The other side's address is theirs, and stays in the deal. */
  async *parcels({ db }, member) {
    yield db.selectFrom('parcels').selectAll().where('recipientId', '=', member.id).execute();
  },
  async *conversations(context, member) {
    for (const role of PARTIES) yield* conversationsAs(context, member.id, role);
  },
  /** Both sides' words, which the member can read anyway. */
  async *messages(context, member) {
    const messages = context.db
      .selectFrom('messages')
      .select(['id', 'conversationId', 'senderId', 'text', 'photoId', 'createdAt']);
    for (const role of PARTIES)
      for await (const conversations of conversationsAs(context, member.id, role))
        for (const { id } of conversations.filter(each => each.lastMessageId !== null))
          yield* walk(messages.where('conversationId', '=', id), 'messages.id');
  },
  async *ratings({ db }, member) {
    const ratings = db
      .selectFrom('ratings')
      .select([
        'id',
        'offerId',
        'raterId',
        'ratedId',
        'positive',
        'text',
        'isLatest',
        'isCounted',
        'removedAt',
        'createdAt',
      ]);
    const given = ratings.select(nameOf('ratings.ratedId').as('to')).where('raterId', '=', member.id);
    const received = ratings.select(nameOf('ratings.raterId').as('from')).where('ratedId', '=', member.id);
    yield* walk(given, 'ratings.ratedId');
    yield* walk(received, 'ratings.isLatest');
  },
  activity({ db }, member) {
    const rows = db
      .selectFrom('activity')
      .select([
        'id',
        'kind',
        'isMine',
        'isSeen',
        'conversationId',
        'adId',
        'offerId',
        'messageId',
        'reason',
        'price',
        'createdAt',
      ]);
    return walk(rows.where('memberId', '=', member.id), 'activity.id');
  },

  wishlist({ db }, member) {
    const wishes = db
      .selectFrom('wishes')
      .select(['id', 'gameId', gameTitle('wishes.gameId').as('title'), 'platformId'])
      .select(['maxPrice', 'maxKm', 'nearLat', 'nearLng', 'nearName', 'region', 'boxedOnly', 'alertsOn', 'createdAt']);
    return walk(wishes.where('userId', '=', member.id), 'wishes.id');
  },
  savedSearches({ db }, member) {
    const searches = db.selectFrom('searches').select(['id', 'terms', 'seenAt', 'createdAt']);
    return walk(searches.where('userId', '=', member.id), 'searches.id');
  },
  watchedAds({ db }, member) {
    const watches = db
      .selectFrom('watches')
      .select(['id', 'adId', adTitle('watches.adId').as('title'), 'price', 'createdAt']);
    return walk(watches.where('userId', '=', member.id), 'watches.id');
  },
  alerts({ db }, member) {
    const alerts = db
      .selectFrom('alerts')
      .select(['id', 'about', 'itemId', 'adId', 'gameId', gameTitle('alerts.gameId').as('title')])
      .select(['status', 'reason', 'awaitsDigest', 'at']);
    return walk(alerts.where('userId', '=', member.id), 'alerts.id');
  },
  gameRequests({ db }, member) {
    const requests = db
      .selectFrom('gameRequests')
      .select(['id', 'title', 'platformId', 'gameId', 'wasMissing', 'createdAt']);
    return walk(requests.where('userId', '=', member.id), 'gameRequests.id');
  },
} satisfies Record<string, Section>;
