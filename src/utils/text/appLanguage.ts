// The language that the app is speaking. The server has none: each request and each mail brings its own.
import type { Language } from './catalogues';
import { START_PART, type PagePart } from './parts';
import { addPart, translatorFor, type Translator } from './translator';

const partsInUse = new Set<string>([START_PART]);
const listeners = new Set<() => void>();
let spoken: Language = 'en';
/** Differs from `spoken` while its sentences are on their way. */
let wanted: Language = spoken;

/** For code outside components, which have `useT`. */
export function appT(): Translator {
  return translatorFor(spoken);
}

export function onLanguageChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Changes the language once every screen that has been loaded has its sentences. */
export async function speak(language: Language): Promise<void> {
  wanted = language;
  await Promise.all([...partsInUse].map(part => addPart(language, part)));
  if (wanted !== language) return;
  spoken = language;
  listeners.forEach(listener => listener());
}

export async function loadPageText(part: PagePart): Promise<void> {
  partsInUse.add(part);
  await Promise.all([addPart(spoken, part), addPart(wanted, part)]);
}
