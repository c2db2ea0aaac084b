// A full stop between two words is far more often a missing space than a link, so an ending that is also a word needs
// more evidence. Every repeat is bounded, which keeps the time linear in the text.
const SURE_ENDINGS = 'com|net|org|info|biz|xyz|icu|io|gg|cc|ly|ru|cn|tk|eu|uk|de|ch|nl|fr|pl|cz|dk';
const WORD_ENDINGS = 'shop|store|online|site|website|app|link|top|club|page|live|vip|click|deals|market|sale|dev|pro';

const ANNOUNCED = /\b(?:h[tx]{2}ps?|ftp) ?: ?\/\/|\bwww ?\. ?[\p{L}\d]|\b(?:\d{1,3}\.){3}\d{1,3}[/:]\w/iu;
const DOTTED = /(?<![\p{L}\d-])(?=([\p{L}\d][\p{L}\d-]{0,62})\.([a-z]{2,12})(?![\p{L}\d'’-])(\/[\w@+#?~])?)/giu;
const SPELLED_DOT = / ?[([{] ?(?:dot|punkt|\.) ?[)\]}] ?|。|(?: dot | \. ?)(?=(?:com|net|org)\b)/gi;

const isOneOf = (endings: string, ending: string): boolean => endings.split('|').includes(ending.toLowerCase());

/** Whether the text holds a web or e-mail address, also one that is spelled out as in "example (dot) com". */
export function hasLink(typed: string): boolean {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(SPELLED_DOT, '.');
  if (ANNOUNCED.test(text)) return true;
  return [...text.matchAll(DOTTED)].some(({ 1: name, 2: ending, 3: path, index }) => {
    if (text[index - 1] === '@' || ending.toLowerCase() === 'com') return true;
    // Initials and lists of codes, as in "M.de Vries" and "EN.FR.DE".
    const followsName = /\p{L}{3}\.$/u.test(text.slice(Math.max(0, index - 4), index));
    if (/^\p{L}{1,2}$/u.test(name) && path === undefined && !followsName) return false;
    // A capital after the stop begins a sentence, unless the whole is in capitals.
    if (ending !== ending.toLowerCase() && `${name}${ending}` !== `${name}${ending}`.toUpperCase()) return false;
    if (isOneOf(SURE_ENDINGS, ending)) return true;
    if (!isOneOf(WORD_ENDINGS, ending)) return ending.length === 2 && path !== undefined;
    const isLast = index + name.length + 1 + ending.length === text.trimEnd().length;
    return path !== undefined || name.includes('-') || isLast;
  });
}
