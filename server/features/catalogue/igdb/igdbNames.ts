import { withOtherNames } from '#server/features/catalogue/otherNames';
import { splitLines } from '#server/infra/db/schema';

export interface IgdbName {
  name?: string;
  /** A contributor's note on what kind of name it is, such as "German title" or "Acronym". */
  comment?: string;
}

// A working title was on no box, and is often another game's real one.
const NOT_A_NAME = /executable|working title|code ?name/i;
const FILE_OR_LINK = /\.(exe|bat|sh|app|apk|jar|swf|x86|x86_64)$|^https?:\/\//i;

function isName({ name = '', comment = '' }: IgdbName): boolean {
  if (!/[\p{L}\p{N}]/u.test(name) || NOT_A_NAME.test(comment)) return false;
  // Some games are called like files, as Rockman.EXE is.
  return /title/i.test(comment) || !FILE_OR_LINK.test(name.trim());
}

/** The candidates that a player might call the game by, each once and in their order. */
export function otherNamesOf(title: string, candidates: IgdbName[]): string[] {
  const names = candidates.filter(isName).flatMap(candidate => candidate.name ?? []);
  return splitLines(withOtherNames(title, '', names));
}
