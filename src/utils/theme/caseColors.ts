import type { PlatformId } from '#src/utils/rules/game/platforms';

/** The tab that names the platform on a drawn case. White text is readable on all of them. */
export const PLATFORM_COLORS: Record<PlatformId, string> = {
  switch: '#D3101E',
  switch2: '#C4122F',
  wiiu: '#08769C',
  wii: '#56707F',
  gamecube: '#5A48A8',
  n64: '#B3261E',
  snes: '#6A5C9E',
  nes: '#A8201A',
  '3ds': '#B5335A',
  ds: '#5B6470',
  gba: '#4F46A5',
  gbc: '#0F766E',
  gameboy: '#5F6B2E',
  ps5: '#1F62D6',
  ps4: '#0B4EB3',
  ps3: '#4A5A8C',
  ps2: '#2B43C4',
  ps1: '#5E6068',
  vita: '#1268B8',
  psp: '#55607A',
  xboxseries: '#107C10',
  xboxone: '#13791F',
  xbox360: '#3F7D12',
  xbox: '#2E7012',
  dreamcast: '#B4480B',
  saturn: '#3B4CA0',
  megadrive: '#1D4FA8',
  mastersystem: '#A32630',
  gamegear: '#7A2E8C',
  other: '#62666E',
};

export interface CasePalette {
  ground: string;
  shape: string;
  /** Readable on both. */
  ink: string;
}

/** Dark and pale, all around the colour wheel, as on a real shelf. */
export const CASE_PALETTES: CasePalette[] = [
  { ground: '#14284B', shape: '#2D5A9E', ink: '#FFE9B0' },
  { ground: '#0C3B3C', shape: '#17706B', ink: '#E4FFF4' },
  { ground: '#1E3A1E', shape: '#44702F', ink: '#F6F7CF' },
  { ground: '#33194F', shape: '#6A3D9A', ink: '#FFE3F3' },
  { ground: '#1B1C22', shape: '#4A4E5C', ink: '#FFD666' },
  { ground: '#4A1730', shape: '#92335A', ink: '#FFE8DC' },
  { ground: '#40291A', shape: '#8A5526', ink: '#FFF1D6' },
  { ground: '#0D4A73', shape: '#0A2A45', ink: '#CFF3FF' },
  { ground: '#2E2F86', shape: '#17184A', ink: '#C9F5E4' },
  { ground: '#F2C14E', shape: '#E59A2F', ink: '#33210A' },
  { ground: '#EFE5CF', shape: '#D6BE8F', ink: '#3B2A1A' },
  { ground: '#A9D8E8', shape: '#6FB4D6', ink: '#0F2C47' },
  { ground: '#BFDDB0', shape: '#86BD87', ink: '#15351F' },
  { ground: '#F4B9A0', shape: '#E88D72', ink: '#451A14' },
  { ground: '#CFC3EE', shape: '#A996DE', ink: '#271A52' },
  { ground: '#F08A4B', shape: '#F7B76D', ink: '#36160A' },
  { ground: '#D9DEE4', shape: '#A9B5C4', ink: '#1B2533' },
];
