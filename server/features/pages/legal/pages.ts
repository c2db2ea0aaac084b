import { hash } from 'node:crypto';
import type { Settings } from '#server/settings';
import { LEGAL_PAGE_IDS, type LegalPage, type LegalPageId } from '#src/utils/rules/core/legalViews';
import { parseMarkdown } from './markdown';
import { findPageFiles, readPageFile } from './pageFiles';
import { imprintText } from './texts/imprint';
import { privacyText } from './texts/privacy';
import { termsText } from './texts/terms';

export type LegalPages = Record<LegalPageId, LegalPage>;

const BUILT_IN = { terms: termsText, privacy: privacyText, imprint: imprintText };

export function loadLegalPages(settings: Settings): LegalPages {
  const files = findPageFiles(settings.pagesDir);
  const pages = LEGAL_PAGE_IDS.map(id => {
    const file = files[id];
    const text = file ? readPageFile(file) : BUILT_IN[id](settings);
    return [id, { version: hash('sha256', text).slice(0, 12), blocks: parseMarkdown(text) }];
  });
  return Object.fromEntries(pages);
}

/** What the operator should know of the pages when the server starts. */
export function legalNotes({ demo, operator, pagesDir }: Settings): string[] {
  const files = findPageFiles(pagesDir);
  const unset = Object.entries(operator).flatMap(([name, value]) => (value ? [] : `OPERATOR_${name.toUpperCase()}`));
  const sources = LEGAL_PAGE_IDS.map(id => `${id} ${files[id] ? `from ${files[id]}` : 'built in'}`);
  const usesBuiltIn = LEGAL_PAGE_IDS.some(id => !files[id]);
  return [
    ...(pagesDir ? [`Legal pages: ${sources.join(', ')}`] : []),
    ...(!demo && usesBuiltIn && unset.length > 0
      ? [`The legal pages cannot say in full who runs this marketplace. Set ${unset.join(', ')}`]
      : []),
  ];
}
