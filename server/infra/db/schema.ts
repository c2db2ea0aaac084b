// Times are Unix milliseconds, money is cents, lists are text split by spaces, and maps are JSON or the empty text.
import type { Generated, Kysely, Selectable } from 'kysely';
import type { AdStatus } from '#src/utils/rules/ad/adStates';
import type { Condition, ExchangeMode, Handover, Party, PriceMode } from '#src/utils/rules/ad/adTerms';
import type { Region } from '#src/utils/rules/ad/copyFacts';
import type { AgeRating } from '#src/utils/rules/game/ageRatings';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { AddressPurpose } from '#src/utils/rules/member/accountInput';
import type { Delivery } from '#src/utils/rules/member/accountViews';
import type {
  CaseStatus,
  ModerationAction,
  ReportKind,
  ReportReason,
  ReportSource,
} from '#src/utils/rules/moderation/moderationTerms';
import type { ActivityKind, EndReason } from '#src/utils/rules/offer/activityViews';
import type { Carrier } from '#src/utils/rules/offer/handoverInput';
import type { OfferStatus } from '#src/utils/rules/offer/offerStates';
import type { OfferType } from '#src/utils/rules/offer/offerTerms';
import type { Alert, SkipReason } from '#src/utils/rules/wish/wishViews';
import type { Language } from '#src/utils/text/catalogues';

/** 0 or 1. */
type Flag = number;

export interface Tables {
  facts: { name: string; value: string };
  places: {
    id: Generated<number>;
    country: string;
    /** Null for a town. */
    postcode: string | null;
    town: string;
    region: string;
    searchKey: string;
    lat: number;
    lng: number;
    /** 0 for a postcode, and where it is not known. */
    population: Generated<number>;
    /** Stored by mistake, so no longer offered. The row stays for the members and ads that point to it. */
    isRetired: Generated<number>;
  };
  games: {
    id: Generated<number>;
    /** What imports look a title up by. Remakes and namesakes share it. */
    titleKey: string;
    igdbId: number | null;
    title: string;
    releaseYear: number | null;
    platforms: string;
    /** The years that imports gave for its platforms, as in `ps3:2013 ps4:2014`. */
    platformYears: Generated<string>;
    /** Its ids in the open sources, such as `wikidata:Q17185964`. */
    sourceIds: string;
    /** A map from a language to the title in it, where that is another. */
    localTitles: string;
    /** A map from a language to a starter sentence or Wikipedia's paragraph. `description` is from IGDB or a list. */
    texts: string;
    /** Maps from a platform, or `any`, to the addresses at which one picture may be. */
    covers: string;
    shots: string;
    /** Of the pictures that a moderator has removed. */
    removedUrls: string;
    ageRatings: string;
    /** A map from each platform that a split has given to another entry, to that entry's id. */
    elsewhere: string;
    coverUrl: string | null;
    screenshotUrls: string;
    videoUrls: string;
    description: string;
    /** One on each line. */
    otherNames: string;
    /** IGDB's number of ratings, or an estimate of it; 0 if unknown. */
    popularity: number;
    /** Made by a member, and not yet confirmed. */
    isProvisional: Flag;
    /** A provisional game that a moderator turned down. Nobody can choose it. */
    isRejected: Generated<Flag>;
    /** Set while a moderator keeps it from being listed. Sellers read it. */
    barredReason: string | null;
    /** The entry that this one was joined to, which is itself joined to no other. */
    mergedInto: number | null;
    revision: number;
  };
  /** Catalogue pictures that were asked for, by a hash of their address. Their files can always be fetched again. */
  pictures: {
    key: string;
    /** 0 while the photo store does not have both files whole. */
    bytes: number;
    /** To within a day. */
    usedAt: number;
    missingUntil: number;
  };
  /** The keys of a game's names, other than its `titleKey`, and its `sourceIds`. */
  gameNames: { nameKey: string; gameId: number };
  gameRequests: {
    id: Generated<number>;
    userId: number;
    titleKey: string;
    title: string;
    platformId: PlatformId | null;
    /** The provisional game, if the member listed it anyway. */
    gameId: number | null;
    /** The catalogue was seen to lack it, so its arrival is news. */
    wasMissing: Flag;
    createdAt: number;
  };
  /** Kept by triggers on `gameRequests`. Requests for any platform are under the empty text. */
  requestCounts: { titleKey: string; platformId: PlatformId | ''; members: number; firstId: number };
  users: {
    id: Generated<number>;
    /** Null once the account is deleted; the empty row keeps the other side's offers whole. */
    email: string | null;
    contactEmail: string | null;
    displayName: string | null;
    placeId: number | null;
    isSample: Flag;
    /** Kept as counts, so that showing them costs the same for any member. */
    deals: Generated<number>;
    goodRatings: Generated<number>;
    badRatings: Generated<number>;
    /** Null until the member has answered. */
    emailAlerts: Flag | null;
    pushDeals: Generated<Flag>;
    pushWishes: Generated<Flag>;
    swapsSeenAt: number | null;
    /** Turns alerts off, and can do nothing else. */
    unsubscribeToken: string | null;
    isModerator: Generated<Flag>;
    suspendedAt: number | null;
    suspensionReason: string | null;
    /** The same for all accounts of one person. It outlasts a deletion for as long as anyone may need a remedy. */
    addressHash: string | null;
    /** Until when a deleted account's messages stay for those who got them. */
    wordsKeptUntil: number | null;
    /** Set once a suspended account is deleted. */
    suspensionKeptUntil: number | null;
    /** The terms that were shown at the latest sign-in. */
    termsVersion: string | null;
    termsAcceptedAt: number | null;
    /** Of their mail: that of their first request, until they choose one. */
    language: Language | null;
    isLanguageChosen: Generated<Flag>;
    createdAt: number;
  };
  sessions: {
    tokenHash: string;
    userId: number;
    expiresAt: number;
    /** As the device named them at sign-in. The phone app is no browser. */
    browser: string | null;
    system: string | null;
    /** When the app was last opened, to within a day. Null until it has been since 0.2.0. */
    seenAt: number | null;
    /** A browser's push address with its keys as JSON, or a phone's token without any. They end with the session. */
    pushAddress: string | null;
    pushKeys: string | null;
  };
  /** A new address that waits for its code, or a former sign-in address that is yet to be told. */
  addressChanges: {
    id: Generated<number>;
    userId: number;
    purpose: AddressPurpose | 'notice';
    address: string;
    seed: string | null;
    wrongTries: Generated<number>;
    expiresAt: number;
  };
  signInCodes: { email: string; seed: string; expiresAt: number };
  signInRequests: {
    id: string;
    email: string;
    networkHash: string;
    /** One for each try at sending the mail. */
    linkHashes: string;
    delivery: Delivery;
    createdAt: number;
  };
  wrongCodes: { emailHash: string; networkHash: string; at: number };
  ads: {
    id: Generated<number>;
    sellerId: number;
    idempotencyKey: string | null;
    gameId: number;
    platformId: PlatformId;
    edition: string | null;
    condition: Condition;
    region: Region | null;
    hasManual: Flag | null;
    /** The catalogue's if it has one, and else the seller's. */
    ageRating: AgeRating | null;
    priceMode: PriceMode;
    price: number | null;
    minOffer: number | null;
    exchangeMode: ExchangeMode;
    exchangeGameId: number | null;
    /** Null for any platform. */
    exchangePlatformId: PlatformId | null;
    topUpAmount: number | null;
    topUpPayer: Party | null;
    inPerson: Flag;
    codEnabled: Flag;
    deliveryCost: number | null;
    description: string;
    photoIds: string;
    /** Null once the ad is deleted. */
    placeId: number | null;
    town: string;
    lat: number;
    lng: number;
    status: AdStatus;
    createdAt: number;
    updatedAt: number;
    /** Outlasts the status, which a sold ad loses when it is deleted or hidden. */
    soldAt: number | null;
    /** Outlasts the status too, so that deleting an ad that was taken down reopens no conversation. */
    hiddenAt: number | null;
    hiddenReason: string | null;
    /** The status, `expiredAt` and `photoIds` that a hidden ad gets back when it is restored. */
    hiddenFrom: AdStatus | null;
    hiddenExpiredAt: number | null;
    hiddenPhotoIds: string | null;
    /** Tells a repeat, and outlasts a deletion until the time to object is over. */
    hiddenFingerprint: string | null;
    /** It is down only because its seller is suspended. */
    isHiddenWithSeller: Generated<Flag>;
    /** Set while it is active. */
    expiresAt: number | null;
    /** Set while it is paused because its time ran out. */
    expiredAt: number | null;
    revision: number;
  };

  /** Sellers who are yet to be told of the ads that have expired since `openedAt`. */
  expiryNotices: { sellerId: number; openedAt: number; dueAt: number };
  photos: {
    id: string;
    ownerId: number;
    adId: number | null;
    /** Set once it is sent in a message. It is then served to the two parties alone. */
    conversationId: number | null;
    /** Served to moderators alone. */
    isHidden: Generated<Flag>;
    /** Null for a photo from 0.1.0. */
    contentHash: string | null;
    createdAt: number;
  };
  offers: {
    id: Generated<number>;
    conversationId: Generated<number>;
    /** The ad that its conversation is about. */
    adId: number;
    sellerId: number;
    buyerId: number;
    status: OfferStatus;
    type: OfferType;
    amount: number | null;
    topUpAmount: number | null;
    topUpPayer: Party | null;
    handover: Handover;
    deliveryCost: number | null;
    message: string;
    endedBecause: EndReason | null;
    /** Stays when the deal is called off. */
    acceptedAt: number | null;
    completedAt: number | null;
    proposedBy: Generated<Party>;
    parentOfferId: number | null;
    /** Made at a fixed price. */
    isPurchase: Generated<Flag>;
    createdAt: number;
    /** The ad whose sale, change or removal ended it. */
    endedByAdId: number | null;
    meetingAt: number | null;
    meetingPlace: string | null;
    meetingBy: Party | null;
    isMeetingAgreed: Generated<Flag>;
    isMeetingReminded: Generated<Flag>;
    /** When that side said that the handover has happened. */
    sellerConfirmedAt: number | null;
    buyerConfirmedAt: number | null;
    /** Of the latest step towards the handover. */
    steppedAt: number | null;
    /** The reminder after that step has gone out. */
    isStalled: Generated<Flag>;
    /** `planDeal` derives these three, for the badge and for the clock's next work. */
    isSellerDue: Generated<Flag>;
    isBuyerDue: Generated<Flag>;
    dueAt: number | null;
  };
  /** The copies in an offer, as they were described when it was made. */
  offerItems: {
    id: Generated<number>;
    offerId: number;
    owner: Party;
    /** Null for a buyer's copy that has no ad. */
    adId: number | null;
    gameId: number;
    platformId: PlatformId;
    condition: Condition;
    edition: string | null;
    region: Region | null;
    hasManual: Flag | null;
    price: number | null;
    deliveryCost: number | null;
    /** When a sale of this copy alone was completed. The price guide reads those. */
    countedAt: number | null;
  };
  /** The accepted offer that holds an ad. Its key keeps one copy out of two deals, and it outlasts the sale. */
  reservations: { adId: number; offerId: number };
  parcels: {
    offerId: number;
    recipientId: number;
    name: string;
    street: string;
    postcode: string;
    town: string;
    country: string;
    /** Set once it is sent. */
    carrier: Carrier | null;
    trackingNumber: string | null;
  };
  ratings: {
    id: Generated<number>;
    offerId: number;
    raterId: number;
    ratedId: number;
    positive: Flag;
    text: string;
    /** Of one member's ratings of another. */
    isLatest: Flag;
    /** By a moderator. */
    removedAt: number | null;
    /** It is the latest, it is not removed, and its author is not suspended. `recount` keeps it so. */
    isCounted: Generated<Flag>;
    createdAt: number;
  };
  conversations: {
    id: Generated<number>;
    adId: number;
    sellerId: number;
    buyerId: number;
    /** When its buyer began it. Null if it came from an offer. */
    askedAt: number | null;
    /** Null while it has no message. */
    lastMessageId: number | null;
    sellerUnread: Generated<number>;
    buyerUnread: Generated<number>;
    /** Of its latest message or offer, or answer to one. Null while it has none. */
    activeAt: number | null;
  };

  /** What has happened to a member, or been done by them. The badges, the live stream, push and mail read it. */
  activity: {
    id: Generated<number>;
    memberId: number;
    kind: ActivityKind;
    isMine: Flag;
    isSeen: Flag;
    /** The other side of the conversation. */
    otherId: number | null;
    conversationId: number | null;
    adId: number | null;
    offerId: number | null;
    messageId: number | null;
    reason: EndReason | null;
    price: number | null;
    createdAt: number;
    /** Null for a step, which lasts as long as its conversation, and for a message until it is seen. */
    keptUntil: number | null;
  };
  messages: {
    id: Generated<number>;
    conversationId: number;
    senderId: number;
    text: string;
    photoId: string | null;
    idempotencyKey: string | null;
    createdAt: number;
  };
  messageNotices: {
    conversationId: number;
    readerId: number;
    senderId: number;
    /** The sender's newest message, while the reader has neither read it nor been told of it. */
    untoldId: number | null;
    /** What `untoldId` was when the mail that is on its way was composed. */
    takenId: number | null;
    /** No mail tells of this conversation sooner. */
    dueAt: number;
    /** Set on one notice of each mail, so that a sender's mails to a reader can be counted. */
    mailedAt: number | null;
  };
  wishes: {
    id: Generated<number>;
    userId: number;
    gameId: number;
    platformId: PlatformId | null;
    maxPrice: number | null;
    maxKm: number | null;
    region: Region | null;
    boxedOnly: Generated<Flag>;
    /** Where `maxKm` counts from, if not from the member's place. */
    nearLat: number | null;
    nearLng: number | null;
    nearName: string | null;
    alertsOn: Flag;
    createdAt: number;
    /** Set by a trigger and never cleared. Of a member's items for one game, all but one at most have it. */
    isRepeat: Generated<Flag>;
  };
  /** Kept by triggers on `wishes`. Items for any platform are under the empty text. */
  wishCounts: { gameId: number; platformId: PlatformId | ''; wishes: number };
  searches: {
    id: Generated<number>;
    userId: number;
    /** JSON, as the API takes it. */
    terms: string;
    /** JSON: what its text was taken to mean when it was saved. */
    reading: string | null;
    seenAt: number;
    createdAt: number;
  };
  /** An ad can match only a search that has one of its keys, and whose latitudes it lies between. */
  searchKeys: { searchId: number; key: string; south: number; north: number };
  watches: {
    id: Generated<number>;
    userId: number;
    adId: number;
    /** The lowest that the member knows of. */
    price: number | null;
    createdAt: number;
  };
  alerts: {
    id: Generated<number>;
    userId: number;
    adId: number;
    /** The ad's at the time. */
    gameId: number;
    about: Alert['about'];
    /** The wish, search or watch. The row outlasts it, so that removing and adding it again brings no second mail. */
    itemId: number;
    status: Alert['status'];
    reason: SkipReason | null;
    /** Set while it waits for the morning's digest. */
    awaitsDigest: Flag;
    /** When the status was set. */
    at: number;
  };
  /** The reports on one subject, up to a decision. */
  cases: {
    id: Generated<number>;
    kind: ReportKind;
    subjectId: number;
    /** Who was reported. */
    memberId: number;
    /** The ad that was reported or talked about, if it is that member's. */
    adId: number | null;
    title: string | null;
    /** The id that the case goes by. Null only within the transaction that opens it. */
    firstReportId: number | null;
    reportCount: Generated<number>;
    status: CaseStatus;
    decision: Extract<ModerationAction, 'hide' | 'suspend' | 'dismiss'> | null;
    openedAt: number;
    decidedAt: number | null;
    /** When its evidence is to be erased. Null before the decision and after the erasure. */
    keptUntil: number | null;
  };
  reports: {
    id: Generated<number>;
    caseId: number;
    reporterId: number | null;
    /** A visitor's, unless their mailbox had had its mail for the day. */
    reporterEmail: string | null;
    /** Of the mail to a visitor. */
    visitorLanguage: Language | null;
    /** The same for every spelling of a visitor's address. */
    mailboxHash: string | null;
    source: Generated<ReportSource>;
    /** For a further note: its reporter's first report. Like an edit, it does not count, and names nobody itself. */
    followsId: number | null;
    /** The mail with the decision has been queued. */
    isAnswered: Generated<Flag>;
    reason: ReportReason;
    /** An automatic report, or an edit, has the code of what was found. */
    note: string;
    /** JSON. Null once erased. */
    evidence: string | null;
    createdAt: number;
  };
  /** Photos whose files are evidence, and so outlast their rows in `photos`. */
  heldPhotos: { photoId: string; caseId: number };
  blocks: { id: Generated<number>; blockerId: number; blockedId: number; createdAt: number };
  moderationLog: {
    id: Generated<number>;
    /** Null for the operator's commands. */
    moderatorId: number | null;
    action: ModerationAction;
    /** Whom it was done to. */
    memberId: number | null;
    adId: number | null;
    gameId: number | null;
    /** A requested title, which no game's row holds. */
    title: string | null;
    ratingId: number | null;
    reportId: number | null;
    reason: string;
    at: number;
  };
  recentActivity: {
    /** A keyed hash of who did what. */
    key: string;
    hits: number;
    endsAt: number;
  };
  jobs: {
    id: Generated<number>;
    name: string;
    lane: string;
    /** JSON. */
    payload: string;
    /** Jobs that share one run singly, in the order of their ids. */
    sequence: string | null;
    /** When it is due, or its lease ends. Null while it waits for an earlier job of its sequence. */
    runAt: number | null;
    attempts: number;
    createdAt: number;
  };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

export function splitList<Item extends string = string>(text: string): Item[] {
  return text === '' ? [] : (text.split(' ') as Item[]);
}

export function joinList(items: readonly string[]): string {
  return items.join(' ');
}

export function splitLines(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

export function joinLines(lines: readonly string[]): string {
  return lines.join('\n');
}

export function readMap<Map extends object>(text: string): Partial<Map> {
  return text === '' ? {} : JSON.parse(text);
}

/** Equal maps give equal texts. */
export function writeMap(map: object): string {
  const entries = Object.entries(map).sort(([one], [other]) => (one < other ? -1 : 1));
  return entries.length === 0 ? '' : JSON.stringify(Object.fromEntries(entries));
}

export type Db = Kysely<Tables>;
