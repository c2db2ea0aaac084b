import type { Context } from '#server/context';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import type { Translator } from '#src/utils/text/translator';

/** Ends a sentence such as “Write to …”. */
export function operatorAddress(t: Translator, { settings, publicUrl }: Context): string {
  return settings.operator.email ?? t('mail.imprintAddress', { link: publicUrl() + PAGE_PATHS.Imprint });
}
