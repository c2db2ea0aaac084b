import { platformsCalled } from '#src/utils/rules/game/platformNames';
import { PLATFORM_IDS, type PlatformId, USUAL_PLATFORMS } from '#src/utils/rules/game/platforms';

const FAMILIES = ['Nintendo', 'PlayStation', 'Xbox', 'Sega'].map(name => ({ name, ids: platformsCalled(name) ?? [] }));

/** Every platform once, under the name that a player would look for. The rest have none. */
export const PLATFORM_GROUPS = [
  ...FAMILIES,
  { name: '', ids: PLATFORM_IDS.filter(id => !FAMILIES.some(({ ids }) => ids.includes(id))) },
];

/** The most traded platforms, after any chosen one that is not among them. */
export function shortlistWith(chosen: PlatformId[]): PlatformId[] {
  return [...chosen.filter(id => !USUAL_PLATFORMS.includes(id)), ...USUAL_PLATFORMS];
}
