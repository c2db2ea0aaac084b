import { names, parts } from 'virtual:catalogues';

export const BUNDLED = {};

export const LANGUAGE_NAMES = names;

export async function downloadPart(language: string, part: string): Promise<object> {
  return (await parts[language][part]()).default;
}
