import { cleanLine } from '../../../src/utils/rules/text';
import { titleKey } from './record';

const MAX_NAMES = 40;
const MAX_NAME_LENGTH = 200;

export interface IgdbName {
  name?: string;
  /** A contributor's note on what kind of name it is, such as "German title" or "Acronym". */
  comment?: string;
}

// A working title was on no box, and is often another game's real one.
const NOT_A_NAME = /executable|working title|code ?name/i;
const FILE_OR_LINK = /\.(exe|bat|sh|app|apk|jar|swf|x86|x86_64)$|^https?:\/\//i;

function isName(name: string, comment: string): boolean {
  if (name.length > MAX_NAME_LENGTH || !/[\p{L}\p{N}]/u.test(name) || NOT_A_NAME.test(comment)) return false;
  // Some games are called like files, as Rockman.EXE is.
  return /title/i.test(comment) || !FILE_OR_LINK.test(name);
}

/** The candidates that a player might call the game by, each once and in their order. */
export function otherNamesOf(title: string, candidates: IgdbName[]): string[] {
  const seen = new Set([titleKey(title)]);
  const names: string[] = [];
  for (const candidate of candidates) {
    const name = cleanLine(candidate.name ?? '');
    if (!isName(name, candidate.comment ?? '') || seen.has(titleKey(name))) continue;
    seen.add(titleKey(name));
    names.push(name);
  }
  return names.slice(0, MAX_NAMES);
}
