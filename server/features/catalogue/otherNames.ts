import { joinLines, splitLines } from '#server/infra/db/schema';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanLine, visibleLength } from '#src/utils/rules/core/text';
import { titleKey } from './record';

export const MAX_OTHER_NAMES = 40;

/** A game's stored other names, followed by those new ones that say something new, as far as there is room. */
export function withOtherNames(title: string, stored: string, names: string[]): string {
  const fresh = names.filter(name => name !== title).map(cleanLine);
  if (fresh.length === 0) return stored;
  const kept = splitLines(stored);
  const keys = new Set([title, ...kept].map(titleKey));
  for (const name of fresh) {
    if (kept.length >= MAX_OTHER_NAMES) break;
    if (visibleLength(name) === 0 || name.length > LIMITS.titleLength || keys.has(titleKey(name))) continue;
    keys.add(titleKey(name));
    kept.push(name);
  }
  return joinLines(kept);
}
