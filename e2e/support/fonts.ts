import fs from 'node:fs';
import path from 'node:path';

const ROBOTO = path.dirname(require.resolve('@expo-google-fonts/roboto/package.json'));

/** Writes a Fontconfig file under which Roboto, Android's typeface, is the only font, and returns its path. */
export function writeFontConfig(folder: string): string {
  const weights = ['400Regular', '600SemiBold'].map(weight => `<dir>${path.join(ROBOTO, weight)}</dir>`);
  const file = path.join(folder, 'fonts.conf');
  fs.writeFileSync(file, `<fontconfig>${weights.join('')}<cachedir>${folder}</cachedir></fontconfig>`);
  return file;
}
