// A browser downloads a catalogue in parts: one to start with, and one with each screen.
import type { Catalogue } from './keys';

export type PagePart = Extract<keyof Catalogue, `${string}Page`>;

export const START_PART = 'start';

const SERVER_GROUPS = ['refusal', 'answer', 'mail', 'preview', 'legal', 'permission'];

/** The part that holds a group of sentences. Null for a group that no browser needs. */
export function partOf(group: string): string | null {
  if (SERVER_GROUPS.includes(group)) return null;
  return group.endsWith('Page') ? group : START_PART;
}
