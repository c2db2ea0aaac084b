import { hash } from 'node:crypto';
import { LEGAL_PAGE_IDS, type LegalPage, type LegalPageId } from '#src/utils/rules/core/legalViews';
import type { Language } from '#src/utils/text/catalogues';
import { LANGUAGES, translatorFor } from '#src/utils/text/translator';
import type { Settings } from '#server/settings';
import { builtInText } from './builtIn';
import { parseMarkdown } from './markdown';
import { findPageFiles, readPageFile } from './pageFiles';

export type LegalPages = Record<LegalPageId, Record<Language, LegalPage>>;

export function loadLegalPages(settings: Settings): LegalPages {
  const files = findPageFiles(settings);
  const pages = LEGAL_PAGE_IDS.map(id => {
    const own = files[id];
    const texts = LANGUAGES.map(language =>
      own ? readPageFile(own[language]) : builtInText(translatorFor(language), id, settings),
    );
    // One version for all languages, since a member can accept the terms in one and read them in another.
    const version = hash('sha256', [...new Set(texts)].join('\n')).slice(0, 12);
    const inLanguage = (language: Language, index: number): [Language, LegalPage] => [
      language,
      { version, blocks: parseMarkdown(translatorFor(language), texts[index]) },
    ];
    return [id, Object.fromEntries(LANGUAGES.map(inLanguage))];
  });
  return Object.fromEntries(pages);
}

/** What the operator should know of the pages when the server starts. */
export function legalNotes(settings: Settings): string[] {
  const { demo, operator, pagesDir } = settings;
  const files = findPageFiles(settings);
  const unset = Object.entries(operator).flatMap(([name, value]) => (value ? [] : `OPERATOR_${name.toUpperCase()}`));
  const sources = LEGAL_PAGE_IDS.map(
    id => `${id} ${files[id] ? `from ${[...new Set(Object.values(files[id]))].join(' and ')}` : 'built in'}`,
  );
  const usesBuiltIn = LEGAL_PAGE_IDS.some(id => !files[id]);
  return [
    ...(pagesDir ? [`Legal pages: ${sources.join(', ')}`] : []),
    ...(!demo && usesBuiltIn && unset.length > 0
      ? [`The legal pages cannot say in full who runs this marketplace. Set ${unset.join(', ')}`]
      : []),
  ];
}
