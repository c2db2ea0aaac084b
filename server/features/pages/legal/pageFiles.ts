// The operator's own pages, in PAGES_DIR.
import fs from 'node:fs';
import path from 'node:path';
import { LEGAL_PAGE_IDS, type LegalPageId } from '#src/utils/rules/core/legalViews';
import type { Language } from '#src/utils/text/catalogues';
import { LANGUAGES } from '#src/utils/text/translator';
import { codeOf, UserError } from '#server/infra/errors';
import type { Settings } from '#server/settings';

const MAX_BYTES = 1024 * 1024;

function refuse(problem: string): never {
  throw new UserError(`PAGES_DIR: ${problem}`);
}

function readOrRefuse<Result>(file: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    return refuse(`${file} ${codeOf(error) === 'ENOENT' ? 'does not exist' : `cannot be read (${codeOf(error)})`}`);
  }
}

/** UTF-16 shows in its byte-order mark, or in the empty half of a first Latin letter. */
function encodingOf([first, second]: Buffer): string {
  if (first === 0xff || second === 0) return 'utf-16le';
  return first === 0xfe || first === 0 ? 'utf-16be' : 'utf-8';
}

function decode(file: string, bytes: Buffer): string {
  try {
    return new TextDecoder(encodingOf(bytes), { fatal: true }).decode(bytes);
  } catch {
    return refuse(`${file} is not Unicode text. Save it as UTF-8`);
  }
}

export function readPageFile(file: string): string {
  if (readOrRefuse(file, () => fs.statSync(file)).size > MAX_BYTES) refuse(`${file} is over the limit of 1 MB`);
  const bytes = readOrRefuse(file, () => fs.readFileSync(file));
  return decode(file, bytes).replace(/\r\n?/g, '\n').trimEnd() || refuse(`${file} is empty`);
}

/** By page and language. A page that the operator has written in any language is never shown built in. */
export type PageFiles = Partial<Record<LegalPageId, Record<Language, string>>>;

export function findPageFiles({ pagesDir: folder, defaultLanguage }: Settings): PageFiles {
  if (folder === null) return {};
  if (!readOrRefuse(folder, () => fs.statSync(folder)).isDirectory()) refuse(`${folder} is a file, not a folder`);

  const names = readOrRefuse(folder, () => fs.readdirSync(folder));
  const named = (stem: string): string | undefined => {
    // Notepad and TextEdit add “.txt” unasked.
    const found = names.filter(name => new RegExp(`^${stem}\\.(md|markdown)(\\.txt)?$`, 'i').test(name));
    if (found.length > 1) refuse(`${folder} has both ${found.join(' and ')}. Keep one`);
    return found[0];
  };
  const files = LEGAL_PAGE_IDS.flatMap(id => {
    const inLanguage = (language: Language): string | undefined => named(`${id}[._-]${language}`);
    const general = named(id) ?? [defaultLanguage, ...LANGUAGES].map(inLanguage).find(Boolean);
    if (!general) return [];
    return [
      [
        id,
        Object.fromEntries(LANGUAGES.map(language => [language, path.join(folder, inLanguage(language) ?? general)])),
      ],
    ];
  });
  if (files.length === 0) refuse(`${folder} has none of ${LEGAL_PAGE_IDS.map(id => `${id}.md`).join(', ')}`);
  return Object.fromEntries(files);
}
