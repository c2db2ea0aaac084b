import type { ProfileInput } from '#src/utils/rules/member/accountInput';
import type { User } from '#src/utils/rules/member/accountViews';
import type { Context } from '#server/context';
import { placeById, resolvePlace } from '#server/features/places/lookup';
import { inPassing } from '#server/infra/db/inPassing';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { invalid, Refusal } from '#server/infra/errors';
import { suspended } from '#server/infra/http/access';
import { objectionToName } from './displayNames';

export async function readProfile({ db, settings }: Context, userId: number): Promise<User> {
  const user = await db
    .selectFrom('users')
    .leftJoin('places', 'places.id', 'users.placeId')
    .select([
      'email',
      'contactEmail',
      'displayName',
      'placeId',
      'country',
      'postcode',
      'town',
      'createdAt',
      'emailAlerts',
    ])
    .select([
      'isModerator',
      'suspendedAt',
      'suspensionReason',
      'language',
      'isLanguageChosen',
      'pushDeals',
      'pushWishes',
    ])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  // The account can be deleted between the check of a request's token and its work.
  if (!user?.email || !user.contactEmail) throw new Refusal(401, 'refusal.signIn');
  return {
    ...user,
    id: String(userId),
    email: user.email,
    contactEmail: user.contactEmail,
    placeId: user.placeId === null ? null : String(user.placeId),

    emailAlerts: user.emailAlerts === 1,
    pushDeals: user.pushDeals === 1,
    pushWishes: user.pushWishes === 1,
    alertsAnswered: user.emailAlerts !== null,
    language: user.language ?? settings.defaultLanguage,
    isLanguageChosen: user.isLanguageChosen === 1,
    role: user.isModerator ? 'moderator' : 'member',
    suspension:
      user.suspendedAt === null
        ? null
        : { reason: user.suspensionReason ?? '', since: new Date(user.suspendedAt).toISOString() },
    createdAt: new Date(user.createdAt).toISOString(),
  };
}

/** A member who has no language yet gets that of this request. */
export async function adoptLanguage({ db, t }: Transaction, userId: number): Promise<void> {
  await db
    .updateTable('users')
    .set({ language: t.language })
    .where('id', '=', userId)
    .where('language', 'is', null)
    .execute();
}

/** The same, for a session that 0.2.0 began. */
export async function readOwnProfile(context: Context, userId: number): Promise<User> {
  const { language } = await context.db
    .selectFrom('users')
    .select('language')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!language) await inPassing(inTransaction(context, transaction => adoptLanguage(transaction, userId)));
  return readProfile(context, userId);
}

export async function requireName(context: Context, userId: number): Promise<User> {
  const user = await readProfile(context, userId);
  // Checked again here, in the change's transaction, since a suspension can come after the token's check.
  if (user.suspension) throw suspended();
  if (!user.displayName) throw invalid({ displayName: 'refusal.needsName' });
  return user;
}

/** A member needs a name and a place before a first ad or offer. Returns the place's id. */
export async function requireProfile(context: Context, userId: number): Promise<number> {
  const { placeId } = await requireName(context, userId);
  if (!placeId) throw invalid({ placeId: 'refusal.needsPlace' });
  return Number(placeId);
}

/** Others see none of these, so a suspended member can change them. */
const PREFERENCES = ['emailAlerts', 'pushDeals', 'pushWishes', 'language'];

const flag = (isOn?: boolean): number | undefined => (isOn === undefined ? undefined : Number(isOn));

export function updateProfile(outer: Context, userId: number, input: ProfileInput): Promise<User> {
  return inTransaction(outer, async context => {
    const current = await readProfile(context, userId);
    if (current.suspension && Object.keys(input).some(field => !PREFERENCES.includes(field))) throw suspended();
    const objection =
      input.displayName &&
      input.displayName !== current.displayName &&
      objectionToName(input.displayName, context.settings.siteName);
    if (objection) throw invalid({ displayName: objection });
    if (input.contactEmail && ![current.email, current.contactEmail].includes(input.contactEmail))
      throw invalid({ contactEmail: 'refusal.unconfirmedAddress' });
    const changes = {
      displayName: input.displayName,
      contactEmail: input.contactEmail,
      emailAlerts: flag(input.emailAlerts),
      pushDeals: flag(input.pushDeals),
      pushWishes: flag(input.pushWishes),
      ...(input.language && { language: input.language, isLanguageChosen: 1 }),
      placeId: await chosenPlace(context, input, current),
    };
    if (Object.values(changes).every(value => value === undefined)) return current;
    await context.db.updateTable('users').set(changes).where('id', '=', userId).execute();
    return readProfile(context, userId);
  });
}

async function chosenPlace({ db }: Context, input: ProfileInput, current: User): Promise<number | undefined> {
  if (input.placeId) return (await placeById(db, input.placeId)).id;
  const country = input.country ?? undefined;
  if (input.postcode)
    return (await resolvePlace(db, 'postcode', input.postcode, { country, usualCountry: current.country })).id;
  if (input.town) return (await resolvePlace(db, 'town', input.town, { country })).id;
  if (country && country !== current.country) throw invalid({ postcode: 'refusal.countryAlone' });
  return undefined;
}
