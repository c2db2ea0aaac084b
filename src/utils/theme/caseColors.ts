import type { PlatformId } from '../rules/platforms';

/** The band and the face of each platform's game case. White text is readable on all of them. */
export const CASE_COLORS: Record<PlatformId, [band: string, face: string]> = {
  switch: ['#D3101E', '#6E0F1B'],
  switch2: ['#C4122F', '#4D0A18'],
  wiiu: ['#08769C', '#0B3F55'],
  wii: ['#56707F', '#28404D'],
  gamecube: ['#5A48A8', '#2D2263'],
  n64: ['#B3261E', '#262B57'],
  snes: ['#6A5C9E', '#37343F'],
  nes: ['#A8201A', '#2E2E33'],
  '3ds': ['#B5335A', '#4A1A30'],
  ds: ['#5B6470', '#2B3038'],
  ps5: ['#1F62D6', '#12306B'],
  ps4: ['#0B4EB3', '#0A2454'],
  ps3: ['#4A5A8C', '#232B47'],
  ps2: ['#2B43C4', '#161C45'],
  ps1: ['#5E6068', '#24252B'],
  vita: ['#1268B8', '#123558'],
  psp: ['#55607A', '#232837'],
  xboxseries: ['#107C10', '#10301A'],
  xboxone: ['#13791F', '#0D4217'],
  xbox360: ['#3F7D12', '#24450F'],
  xbox: ['#2E7012', '#14200F'],
};
