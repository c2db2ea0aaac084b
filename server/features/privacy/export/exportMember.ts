import { Readable } from 'node:stream';
import type { Context } from '#server/context';
import { readProfile } from '#server/features/members/profile';
import { readable } from './readable';
import { SAFETY_SECTIONS } from './safetySections';
import type { Section } from './section';
import { SIGN_IN_SECTIONS } from './signInSections';
import { TRADE_SECTIONS } from './tradeSections';

const SECTIONS: Record<string, Section> = { ...TRADE_SECTIONS, ...SAFETY_SECTIONS, ...SIGN_IN_SECTIONS };

function readAccount({ db }: Context, memberId: number): Promise<object> {
  return db
    .selectFrom('users')
    .leftJoin('places', 'places.id', 'users.placeId')
    .select(['users.id', 'email', 'contactEmail', 'displayName', 'placeId', 'country', 'postcode', 'town'])
    .select(['createdAt', 'emailAlerts', 'deals', 'goodRatings', 'badRatings', 'isSample', 'isModerator'])
    .select(['suspendedAt', 'suspensionReason', 'termsVersion', 'termsAcceptedAt', 'language', 'isLanguageChosen'])
    .select(['pushDeals', 'pushWishes', 'swapsSeenAt'])
    .where('users.id', '=', memberId)
    .executeTakeFirstOrThrow();
}

function indented(value: object, depth: number): string {
  return JSON.stringify(readable(value), null, 2).replaceAll('\n', `\n${'  '.repeat(depth)}`);
}

async function* jsonText(context: Context, member: Parameters<Section>[1]): AsyncIterable<string> {
  const head = indented(
    { about: context.t('answer.aboutExport', { site: context.settings.siteName }), exportedAt: context.now() },
    0,
  ).replace(/\n}$/, '');
  yield `${head},\n  "profile": ${indented(await readAccount(context, member.id), 1)}`;
  for (const [name, section] of Object.entries(SECTIONS)) {
    yield `,\n  "${name}": [`;
    let count = 0;
    for await (const rows of section(context, member)) {
      if (rows.length > 0) yield rows.map(row => `${count++ > 0 ? ',' : ''}\n    ${indented(row, 2)}`).join('');
      await context.pause();
    }
    yield count > 0 ? '\n  ]' : ']';
  }
  yield '\n}\n';
}

/**
 * One JSON object, read from the database only as fast as the client takes it. It holds no transaction, so a slow
 * client stalls nobody. After a failure it stays unclosed, and so cannot pass for the whole.
 */
export async function exportMember(context: Context, memberId: number): Promise<Readable> {
  const { email } = await readProfile(context, memberId);
  return Readable.from(jsonText(context, { id: memberId, email }), { objectMode: false });
}
