import { PLATFORM_IDS, type PlatformId, PLATFORMS } from './platforms';

type Names = Partial<Record<PlatformId, string[]>>;

/** What players call a platform, beside its two names. */
const USUAL_NAMES: Names = {
  switch: ['NSW'],
  gamecube: ['GC', 'GCN', 'NGC'],
  snes: ['Super NES', 'Super Nintendo Entertainment System', 'Super Famicom'],
  nes: ['Famicom'],
  '3ds': ['New Nintendo 3DS', 'New 3DS', '2DS'],
  ds: ['NDS'],
  gbc: ['GBC', 'Game Boy Colour'],
  gameboy: ['GB'],
  ps1: ['PSX', 'PS one'],
  vita: ['PSV'],
  xboxseries: ['Xbox Series X', 'Xbox Series S', 'Xbox Series S/X', 'Series X', 'XSX'],
  xboxone: ['XOne', 'XB1'],
  xbox360: ['X360', '360'],
  xbox: ['Original Xbox', 'Xbox Classic', 'OG Xbox'],
  megadrive: ['Genesis'],
};

/** These name a platform in a list's platform column. In a search they are likelier the start of a title. */
const LIST_CODES: Names = {
  switch: ['NS'],
  gamecube: ['GCube'],
  snes: ['SFC'],
  nes: ['FC', 'Family Computer'],
  '3ds': ['N3DS'],
  ds: ['DSi'],
  xboxseries: ['XS', 'XBSX'],
  xboxone: ['XBO', 'X1'],
  xbox360: ['XB360'],
  xbox: ['XB'],
  dreamcast: ['DC'],
  saturn: ['SAT'],
  megadrive: ['GEN', 'MD', 'SMD', 'Mega Drive Genesis', 'Genesis Mega Drive'],
  mastersystem: ['SMS', 'Master System Mark III'],
  gamegear: ['GG'],
  other: ['Other'],
};

/** In a search, these mean any console of the family. */
const FAMILIES: Record<string, PlatformId[]> = {
  playstation: ['ps5', 'ps4', 'ps3', 'ps2', 'ps1', 'vita', 'psp'],
  xbox: ['xboxseries', 'xboxone', 'xbox360', 'xbox'],
  gameboy: ['gba', 'gbc', 'gameboy'],
  sega: ['dreamcast', 'saturn', 'megadrive', 'mastersystem', 'gamegear'],
  nintendo: PLATFORM_IDS.slice(0, PLATFORM_IDS.indexOf('gameboy') + 1),
};

function nameKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^(sony|microsoft|sega|nintendo(?!64))(?=.)/, '')
    .replace('playstation', 'ps');
}

function byName(namesOf: (id: PlatformId) => string[]): [string, PlatformId][] {
  return PLATFORM_IDS.flatMap(id => namesOf(id).map((name): [string, PlatformId] => [nameKey(name), id]));
}

const SPOKEN = byName(id => [PLATFORMS[id].name, PLATFORMS[id].short, ...(USUAL_NAMES[id] ?? [])]);
const IN_LISTS = new Map([...SPOKEN, ...byName(id => [id, ...(LIST_CODES[id] ?? [])])]);
const IN_SEARCHES = new Map<string, PlatformId[]>([
  ...SPOKEN.map(([key, id]): [string, PlatformId[]] => [key, [id]]),
  ...Object.entries(FAMILIES).map(([name, ids]): [string, PlatformId[]] => [nameKey(name), ids]),
]);

const REGION = /\b(pal|ntsc(-[uj])?|jp|jpn|japan|japanese|eu|eur|europe|uk|us|usa|na|asia|asian english)\b/gi;
const REMARK = /\([^()]*\)|\[[^[\]]*\]/g;

/** The platform that a list's cell names, also with a region, a remark in brackets or its maker before a dash. */
export function platformNamed(name: string): PlatformId | undefined {
  const known = (text: string): PlatformId | undefined => IN_LISTS.get(nameKey(text));
  const bare = (): string => name.replace(REMARK, '').replace(REGION, '');
  return known(name) ?? known(bare().replace(/^(nintendo|sony|microsoft|sega) - /i, ''));
}

/** The platforms that these words of a search mean. */
export function platformsCalled(words: string): PlatformId[] | undefined {
  return IN_SEARCHES.get(nameKey(words));
}

/** The one console that these words mean for a copy in hand. "Xbox" could be any, but nobody calls an Advance a Game Boy. */
export function consoleCalled(words: string): PlatformId | undefined {
  const named = platformsCalled(words);
  return named?.length === 1 || named === FAMILIES.gameboy ? named.at(-1) : undefined;
}
