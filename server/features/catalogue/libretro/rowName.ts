import { cleanLine } from '#src/utils/rules/core/text';

// Reads a name such as "Legend of Zelda, The - Twilight Princess (Europe) (En,Fr,De)".

export interface RowName {
  title: string;
  regions: string[];
  /** Empty where the name leaves them to the region. */
  languages: string[];
}

const NOT_SOLD_IN_A_BOX = new RegExp(
  [
    /\b(?:beta|proto|demo|sample|promo|kiosk|debug|hack|pirate|unl|aftermarket|homebrew|program|test|trial|preview)\b/,
    /\b(?:bonus|dlc|update|add-on|manual|virtual console|switch online|lodgenet|eshop|psn|digital|netcard|evercade)\b/,
    /taiken|tentou|omake|\bjam\b|^\[/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'i',
);
const NOT_A_GAME = new RegExp(
  [
    /^\[bios\]|\b(?:demos?|sampler|kiosk|distribution|taikenban|tentou|tenpo-you|idu|freeloader|gameshark|code ?breaker|xploder)\b/,
    /\b(?:preview|bonus|press|promotion(?:al)?|install(?:ation)?|transfer|movie|download|test|trailer|beta|trial|check|special|setup|experience) (?:dis[ck]|dvd|cd|kit|version|edition|program|cartridge)\b/,
    /\b(?:magazine?|revista|rivista)\b.*\d|e-catalog|endcap|installer|\bdlc$|action replay|game boy advance video|web browser|dream ?(?:key|passport|on\b)|add-on|\bthe trial$|\bupdate$/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'i',
);

const TAG = /\(([^()]*)\)|(\[[^[\]]*\])/g;
const LANGUAGE_LIST = /^[A-Z][a-z](?:-\w+)?(?:[,+][A-Z][a-z](?:-\w+)?)*$/;
const MOVED_ARTICLE = /^(.+), (The|An?|Der|Die|Das|Les?|La|L'|El|Los|Las|Il|I|Gli|Lo|De|Het|Os?)$/;

/** Null for what is no game in a box. A file's name can have remarks that the row's own lacks. */
export function readRowName(name: string, fileName: string = ''): RowName | null {
  const start = name.search(/\s[([]/);
  const written = cleanLine(start < 0 ? name : name.slice(0, start));
  const tagsIn = (text: string): string[] => [...text.matchAll(TAG)].map(([, round, square]) => round ?? square);
  const tags = tagsIn(start < 0 ? '' : name.slice(start));
  if (!written || NOT_A_GAME.test(written) || [...tags, ...tagsIn(fileName)].some(tag => NOT_SOLD_IN_A_BOX.test(tag)))
    return null;

  // "A ~ B" gives two names of one release.
  const [first, ...rest] = written
    .split(' ~ ')[0]
    .split(' - ')
    .map(part =>
      part.replace(
        MOVED_ARTICLE,
        (_all, words: string, article: string) => `${article}${article.endsWith("'") ? '' : ' '}${words}`,
      ),
    );
  return {
    title: rest.length > 0 ? `${first}: ${rest.join(' – ')}` : first,
    regions: tags[0]?.split(', ') ?? [],
    languages: tags.find(tag => LANGUAGE_LIST.test(tag))?.split(/[,+]/) ?? [],
  };
}
