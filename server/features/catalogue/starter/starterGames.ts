import fs from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import type { GameRecord, Texts } from '#server/features/catalogue/record';
import { splitList } from '#server/infra/db/schema';
import { LANGUAGES } from '#src/utils/text/translator';

// games.tsv is model-written. A new folder numbers its rows in order, so new ones go at the end.

/** Raise it when the file or `titleKey` changes, so that existing folders follow at their next start. */
export const CATALOGUE_EDITION = 2;

/** The file starts with this many games that most players know. */
export const BEST_KNOWN = 218;
/** About as many ratings as IGDB has for such a game, and for the others. */
export const POPULARITY = { bestKnown: 500, other: 100 };

type Line = Record<string, string>;

/** What a new marketplace can list before any import. */
export function starterGames(): GameRecord[] {
  const text = fs.readFileSync(path.join(__dirname, 'games.tsv'), 'utf8');
  const { data } = Papa.parse<Line>(text, { header: true, delimiter: '\t', fastMode: true, skipEmptyLines: true });
  return data.map((line, index) => ({
    title: line.title,
    releaseYear: Number(line.year),
    platforms: splitList(line.platforms),
    otherNames: line.aliases.split('|').filter(Boolean),
    localTitles: Object.fromEntries(translations(line, 'title')),
    texts: textsOf(line),
    popularity: index < BEST_KNOWN ? POPULARITY.bestKnown : POPULARITY.other,
    isFirstYear: true,
  }));
}

/** From columns such as `title.de`. */
function translations(line: Line, column: string): [string, string][] {
  return LANGUAGES.map((language): [string, string] => [language, line[`${column}.${language}`]]).filter(
    ([, cell]) => cell,
  );
}

function textsOf(line: Line): Texts {
  const sentences = [['en', line.description], ...translations(line, 'description')];
  return Object.fromEntries(sentences.map(([language, text]) => [language, { text }]));
}
