import type { Translator } from '#src/utils/text/translator';

interface Platform {
  name: string;
  short: string;
  /** What its games come on. Unknown for other consoles. */
  medium: 'disc' | 'cartridge' | null;
}

/** By maker, and newest first within each. */
export const PLATFORMS = {
  switch: { name: 'Nintendo Switch', short: 'Switch', medium: 'cartridge' },
  switch2: { name: 'Nintendo Switch 2', short: 'Switch 2', medium: 'cartridge' },
  wiiu: { name: 'Wii U', short: 'Wii U', medium: 'disc' },
  wii: { name: 'Wii', short: 'Wii', medium: 'disc' },
  gamecube: { name: 'GameCube', short: 'GameCube', medium: 'disc' },
  n64: { name: 'Nintendo 64', short: 'N64', medium: 'cartridge' },
  snes: { name: 'Super Nintendo', short: 'SNES', medium: 'cartridge' },
  nes: { name: 'Nintendo Entertainment System', short: 'NES', medium: 'cartridge' },
  '3ds': { name: 'Nintendo 3DS', short: '3DS', medium: 'cartridge' },
  ds: { name: 'Nintendo DS', short: 'DS', medium: 'cartridge' },
  gba: { name: 'Game Boy Advance', short: 'GBA', medium: 'cartridge' },
  gbc: { name: 'Game Boy Color', short: 'Game Boy Color', medium: 'cartridge' },
  gameboy: { name: 'Game Boy', short: 'Game Boy', medium: 'cartridge' },
  ps5: { name: 'PlayStation 5', short: 'PS5', medium: 'disc' },
  ps4: { name: 'PlayStation 4', short: 'PS4', medium: 'disc' },
  ps3: { name: 'PlayStation 3', short: 'PS3', medium: 'disc' },
  ps2: { name: 'PlayStation 2', short: 'PS2', medium: 'disc' },
  ps1: { name: 'PlayStation', short: 'PS1', medium: 'disc' },
  vita: { name: 'PlayStation Vita', short: 'Vita', medium: 'cartridge' },
  psp: { name: 'PlayStation Portable', short: 'PSP', medium: 'disc' },
  xboxseries: { name: 'Xbox Series X|S', short: 'Xbox Series', medium: 'disc' },
  xboxone: { name: 'Xbox One', short: 'Xbox One', medium: 'disc' },
  xbox360: { name: 'Xbox 360', short: 'Xbox 360', medium: 'disc' },
  xbox: { name: 'Xbox', short: 'Xbox', medium: 'disc' },
  dreamcast: { name: 'Sega Dreamcast', short: 'Dreamcast', medium: 'disc' },
  saturn: { name: 'Sega Saturn', short: 'Saturn', medium: 'disc' },
  megadrive: { name: 'Sega Mega Drive', short: 'Mega Drive', medium: 'cartridge' },
  mastersystem: { name: 'Sega Master System', short: 'Master System', medium: 'cartridge' },
  gamegear: { name: 'Sega Game Gear', short: 'Game Gear', medium: 'cartridge' },
  other: { name: 'Other console', short: 'Other console', medium: null },
} as const satisfies Record<string, Platform>;

export type PlatformId = keyof typeof PLATFORMS;
export const PLATFORM_IDS = Object.keys(PLATFORMS) as PlatformId[];

const MOST_TRADED: PlatformId[] = [
  'switch',
  'ps5',
  'ps4',
  'xboxseries',
  'xboxone',
  'switch2',
  'ps3',
  'xbox360',
  'wii',
  '3ds',
];
export const PLATFORMS_BY_DEMAND = [...new Set([...MOST_TRADED, ...PLATFORM_IDS])];

export function platformName(t: Translator, id: PlatformId, length: 'short' | 'name' = 'short'): string {
  return id === 'other' ? t('game.otherConsole') : PLATFORMS[id][length];
}

export function titleOn(t: Translator, title: string, platformId?: PlatformId | null): string {
  return platformId ? t('game.titleOn', { title, platform: platformName(t, platformId) }) : title;
}

/** The first of the likely platforms that a game is on, or else its only one. */
export function platformMeant(
  platforms: PlatformId[],
  ...likely: (PlatformId | null | undefined)[]
): PlatformId | null {
  return likely.find(id => id && platforms.includes(id)) ?? (platforms.length === 1 ? platforms[0] : null);
}

/** Those that show before “More platforms”. */
export const USUAL_PLATFORMS = PLATFORMS_BY_DEMAND.slice(0, 10);
