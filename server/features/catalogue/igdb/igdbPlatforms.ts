import { PLATFORM_IDS, type PlatformId } from '#src/utils/rules/game/platforms';

/** IGDB counts the New 3DS, the Super Famicom and the Famicom as consoles of their own. */
const IGDB_IDS: Record<PlatformId, number[]> = {
  switch: [130],
  switch2: [508],
  wiiu: [41],
  wii: [5],
  gamecube: [21],
  n64: [4],
  snes: [19, 58],
  nes: [18, 99],
  '3ds': [37, 137],
  ds: [20],
  gba: [24],
  gbc: [22],
  gameboy: [33],
  ps5: [167],
  ps4: [48],
  ps3: [9],
  ps2: [8],
  ps1: [7],
  vita: [46],
  psp: [38],
  xboxseries: [169],
  xboxone: [49],
  xbox360: [12],
  xbox: [11],
  dreamcast: [23],
  saturn: [32],
  megadrive: [29],
  mastersystem: [64],
  gamegear: [35],
  other: [],
};

export const IGDB_PLATFORM_IDS = Object.values(IGDB_IDS).flat();

// Statuses of a release date. Most dates have none, which means an ordinary release.
const CANCELLED = 5;
/** The older console's copy runs there, as it is or with a patch. */
const NO_OWN_COPY: ReleaseDate['status'][] = [35, 36];

/** IGDB has one for each platform and region. */
interface ReleaseDate {
  platform?: number;
  status?: number;
}

export interface Ports {
  released: PlatformId[];
  /** Without those that only run an older copy: IGDB marks some so that also came in a box, and a list may know of that. */
  cancelled: PlatformId[];
}

/** A listed platform counts unless all of its dates say otherwise, since many old games have no dates. */
export function portsOf(listed: number[], dates: ReleaseDate[]): Ports {
  function statusesOn(igdbId: number): ReleaseDate['status'][] {
    const statuses = dates.filter(date => date.platform === igdbId).map(date => date.status);
    return statuses.length === 0 && listed.includes(igdbId) ? [undefined] : statuses;
  }

  const ports: Ports = { released: [], cancelled: [] };
  for (const platform of PLATFORM_IDS) {
    const statuses = IGDB_IDS[platform].flatMap(statusesOn);
    if (statuses.some(status => status !== CANCELLED && !NO_OWN_COPY.includes(status))) ports.released.push(platform);
    else if (statuses.length > 0 && statuses.every(status => status === CANCELLED)) ports.cancelled.push(platform);
  }
  return ports;
}
