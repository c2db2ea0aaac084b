import type { Language } from '#src/utils/text/catalogues';
import { translatorFor, type Translator } from '#src/utils/text/translator';
import type { Context } from '#server/context';

export interface Reader {
  /** Null once the account is deleted. */
  email: string | null;
  t: Translator;
}

/** A member whom 0.2.0 stored has no language until their next visit. */
export function translatorForReader({ settings }: Context, language: Language | null | undefined): Translator {
  return translatorFor(language ?? settings.defaultLanguage);
}

export async function findReader(context: Context, memberId: number): Promise<Reader> {
  const { email, language } = await context.db
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return { email, t: translatorForReader(context, language) };
}
