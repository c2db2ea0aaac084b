/** By maker, and newest first within each. */
export const PLATFORMS = {
  switch: { name: 'Nintendo Switch', short: 'Switch' },
  switch2: { name: 'Nintendo Switch 2', short: 'Switch 2' },
  wiiu: { name: 'Wii U', short: 'Wii U' },
  wii: { name: 'Wii', short: 'Wii' },
  gamecube: { name: 'GameCube', short: 'GameCube' },
  n64: { name: 'Nintendo 64', short: 'N64' },
  snes: { name: 'Super Nintendo', short: 'SNES' },
  nes: { name: 'Nintendo Entertainment System', short: 'NES' },
  '3ds': { name: 'Nintendo 3DS', short: '3DS' },
  ds: { name: 'Nintendo DS', short: 'DS' },
  ps5: { name: 'PlayStation 5', short: 'PS5' },
  ps4: { name: 'PlayStation 4', short: 'PS4' },
  ps3: { name: 'PlayStation 3', short: 'PS3' },
  ps2: { name: 'PlayStation 2', short: 'PS2' },
  ps1: { name: 'PlayStation', short: 'PS1' },
  vita: { name: 'PlayStation Vita', short: 'Vita' },
  psp: { name: 'PlayStation Portable', short: 'PSP' },
  xboxseries: { name: 'Xbox Series X|S', short: 'Xbox Series' },
  xboxone: { name: 'Xbox One', short: 'Xbox One' },
  xbox360: { name: 'Xbox 360', short: 'Xbox 360' },
  xbox: { name: 'Xbox', short: 'Xbox' },
} as const;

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

export function platformName(id: PlatformId): string {
  return PLATFORMS[id].short;
}

export const WRONG_PLATFORM = 'Choose a platform that this game came out on';
