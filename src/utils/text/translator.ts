import './pluralRules';
import { createInstance } from 'i18next';
import { BUNDLED, downloadPart, LANGUAGE_NAMES, type Language } from './catalogues';
import { isolate } from './isolate';
import type { Key, Params, ParamsOf } from './keys';
import { unfolded, type Phrase } from './phrase';

/** Words things in one language. */
export interface Translator {
  (said: Phrase): string;
  <K extends Key>(key: K, params: ParamsOf<K>): string;
  readonly language: Language;
}

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

const NAMESPACE = 'translation';

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  fallbackLng: false,
  pluralSeparator: '.',
  resources: Object.fromEntries(
    Object.entries(BUNDLED).map(([language, groups]) => [language, { [NAMESPACE]: groups }]),
  ),
  // The result is plain text, so a parameter can disturb only its direction.
  interpolation: { escape: isolate },
});
i18n.services.formatter?.add('money', (euros, language) => formatMoney(translatorFor(language as Language), euros));

function createTranslator(language: Language): Translator {
  function translate(said: Phrase | Key, given?: Params): string {
    const { code, params } = given ? { code: said as Key, params: given } : unfolded(said as Phrase);
    // Under `replace`, so that no parameter's name is taken for an option.
    return i18n.t(code, { lng: language, count: params.count as number | undefined, replace: params });
  }
  return Object.assign(translate, { language });
}

const TRANSLATORS = Object.fromEntries(LANGUAGES.map(language => [language, createTranslator(language)]));

export function translatorFor(language: Language): Translator {
  return TRANSLATORS[language];
}

export async function addPart(language: Language, part: string): Promise<void> {
  i18n.addResourceBundle(language, NAMESPACE, await downloadPart(language, part));
}

/** The first that we speak among tags such as `de-AT`. */
export function firstSpoken(tags: readonly string[]): Language | undefined {
  return tags.flatMap(tag => LANGUAGES.filter(language => language === tag.toLowerCase().split(/[-_]/)[0]))[0];
}

/** An amount as a form field holds it. Thousands are not grouped, so `parseMoney` reads it back unchanged. */
export function moneyText(t: Translator, euros: number | null): string {
  if (euros === null) return '';
  return Number.isInteger(euros) ? String(euros) : euros.toFixed(2).replace('.', t('format.decimalMark'));
}

export function formatMoney(t: Translator, euros: number): string {
  return t('format.money', { amount: moneyText(t, euros) });
}
