import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { Condition } from './adTerms';

// What a copy is, beyond its game and its condition.

export const REGIONS = ['pal', 'ntsc_u', 'ntsc_j'] as const;
export type Region = (typeof REGIONS)[number];

/** As collectors write them, in every language. */
export const REGION_NAMES: Record<Region, string> = { pal: 'PAL', ntsc_u: 'NTSC-U', ntsc_j: 'NTSC-J' };

/** Their games run on any region's console, and came without a manual. */
const MODERN: PlatformId[] = ['switch', 'switch2', 'ps5', 'ps4', 'vita', 'xboxseries', 'xboxone'];

export function regionMatters(platformId: PlatformId | null): boolean {
  return platformId !== null && platformId !== 'ps3' && !MODERN.includes(platformId);
}

export function manualMatters(platformId: PlatformId | null, condition: Condition | null): boolean {
  return platformId !== null && condition !== 'new_sealed' && ![...MODERN, 'wiiu', '3ds'].includes(platformId);
}

/** Copies of one grade can be compared by their prices. */
export const GRADES = ['loose', 'boxed', 'sealed'] as const;
export type Grade = (typeof GRADES)[number];

/** Most copies are boxed, so that stands for one whose condition is not said yet. */
export function gradeOf(condition: Condition | null): Grade {
  return condition === 'disc_only' ? 'loose' : condition === 'new_sealed' ? 'sealed' : 'boxed';
}

/** From this price on, buyers want to see the very copy. */
export const PHOTO_ADVISED_FROM_CENTS = 5_000;
