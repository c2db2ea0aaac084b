import type { PlatformId } from '#src/utils/rules/game/platforms';

export interface Console {
  platformId: PlatformId;
  /** What its files and its folder of pictures are called. */
  name: string;
  folder: 'no-intro' | 'redump';
  /** Finds the part of a serial number that all regions of a game share, on consoles that have one. */
  gameCode?: RegExp;
}

/** The last of the four letters is the region. */
const NINTENDO = /^(?:(?:DL-DOL|RVL|NUS|AGB|CGB|NTR|TWL|(?:CTR|KTR|WUP)-[A-Z])-)?([A-Z][A-Z\d]{2})[A-Z](?:-|$)/;
const XBOX = /^(\w\w-\d{3,4})\b/;

const cartridges = (platformId: PlatformId, name: string, gameCode?: RegExp): Console => ({
  platformId,
  name,
  folder: 'no-intro',
  gameCode,
});
const discs = (platformId: PlatformId, name: string, gameCode?: RegExp): Console => ({
  platformId,
  name,
  folder: 'redump',
  gameCode,
});

/** The newest first, since without years it is the newest consoles that share most games. */
export const CONSOLES: Console[] = [
  discs('wiiu', 'Nintendo - Wii U', NINTENDO),
  cartridges('vita', 'Sony - PlayStation Vita'),
  cartridges('3ds', 'Nintendo - Nintendo 3DS', NINTENDO),
  discs('xbox360', 'Microsoft - Xbox 360', XBOX),
  discs('ps3', 'Sony - PlayStation 3'),
  discs('wii', 'Nintendo - Wii', NINTENDO),
  cartridges('ds', 'Nintendo - Nintendo DS', NINTENDO),
  discs('psp', 'Sony - PlayStation Portable'),
  discs('gamecube', 'Nintendo - GameCube', NINTENDO),
  discs('xbox', 'Microsoft - Xbox', XBOX),
  cartridges('gba', 'Nintendo - Game Boy Advance', NINTENDO),
  discs('ps2', 'Sony - PlayStation 2'),
  discs('dreamcast', 'Sega - Dreamcast'),
  cartridges('gbc', 'Nintendo - Game Boy Color', NINTENDO),
  cartridges('n64', 'Nintendo - Nintendo 64', NINTENDO),
  discs('ps1', 'Sony - PlayStation'),
  discs('saturn', 'Sega - Saturn'),
  cartridges('snes', 'Nintendo - Super Nintendo Entertainment System'),
  cartridges('gamegear', 'Sega - Game Gear'),
  cartridges('gameboy', 'Nintendo - Game Boy'),
  cartridges('megadrive', 'Sega - Mega Drive - Genesis'),
  cartridges('mastersystem', 'Sega - Master System - Mark III'),
  cartridges('nes', 'Nintendo - Nintendo Entertainment System'),
];
