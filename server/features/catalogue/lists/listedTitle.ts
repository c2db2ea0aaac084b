// Undoes what lists do to titles.
import { cleanLine } from '#src/utils/rules/core/text';
import { platformNamed } from '#src/utils/rules/game/platformNames';

export interface ListedTitle {
  title: string;
  otherNames: string[];
  /** From "Doom (1993)", which says which game it is better than a port's year does. */
  year?: number;
}

const FOOTNOTE = /(?<=\S) ?\[(?:note \d+|\d+|[a-z]{1,2}|citation needed)\]/g;

// A region's code was a superscript, so it is mostly glued to the name.
const CODE = '(?:JP|PAL|NA|EU|AUS?|UK|KO|GER|FRA|SPA|ITA)';
const MORE_CODES = `(?:[,/] ?${CODE})*$`;
const GLUED_REGION = new RegExp(`(?:(?<=[\\p{Ll}\\d!?)'~]|II)${CODE}|(?<=\\p{Ll}.*\\p{Lu})JP)${MORE_CODES}`, 'u');
const SPACED_REGION = new RegExp(`(?<=\\p{Ll}.*[^:]) (?:JP|PAL|EU|NTSC(?:-[UJ])?)${MORE_CODES}`, 'u');
const ANY_REGION = new RegExp(` ?(?:${CODE}|Asia)${MORE_CODES}`);

const LAST_BRACKETS = /^(.+?)(?: -)? ?[([]([^()[\]]+)[)\]]$/;
const YEAR_REMARK = /^(19[7-9]\d|20[0-3]\d)(?: video game)?$/;
const EMPTY_REMARK =
  /^(?:video game|(?:tentative|working) title|includes .*|rev \w+|v\d[\d.]*|dis[ck] \d|(?:(?:europe|usa|japan|world|asia|australia|pal|ntsc(?:-[uj])?|jp|eu|us|uk|na|en|fr|de|es|it|nl|pt|sv|ja)(?:, ?|$))+)$/i;

export function readListedTitle(cell: string): ListedTitle {
  const [first, ...others] = regionalNames(cleanLine(cell.normalize().replace(FOOTNOTE, '')));
  const listed = withoutRemarks({ title: first, otherNames: others });
  return { ...listed, title: listed.title.replace(/^(.+?), (The|A|An)(?=$|: | [-–] )/, '$2 $1') };
}

/** A dash or a bullet is also punctuation, as in Disney•Pixar. It parts names only when both, or a region's code, say so. */
function regionalNames(text: string): string[] {
  const isBulleted = text.includes(' - •') || (text.includes('•') && ANY_REGION.test(text));
  const dashed = text.split(' - ');
  const isDashed = dashed.slice(1).some(name => GLUED_REGION.test(name));
  const [first, ...others] = isBulleted ? text.split(/(?: -)? ?• ?/) : isDashed ? dashed : [text];
  const title = first.replace(GLUED_REGION, '').replace(SPACED_REGION, '');
  return title ? [title, ...others.map(name => name.replace(ANY_REGION, ''))] : [text];
}

/** Brackets that may tell products apart, such as an edition's, stay. */
function withoutRemarks(listed: ListedTitle): ListedTitle {
  const [, title, remark] = LAST_BRACKETS.exec(listed.title) ?? [];
  if (!remark) return listed;
  const year = YEAR_REMARK.exec(remark)?.[1];
  if (year) return withoutRemarks({ ...listed, title, year: Number(year) });
  // "(360)" or "(DC)" could be anything.
  const isPlatform = /\p{Ll}|^\p{Lu}+\d/u.test(remark) && platformNamed(remark);
  if (isPlatform || EMPTY_REMARK.test(remark)) return withoutRemarks({ ...listed, title });
  const isContents = remark.split(', ').length > 2;
  return isContents ? withoutRemarks({ ...listed, title, otherNames: [...listed.otherNames, remark] }) : listed;
}
